import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useColors } from '@/design/theme';
import { useApp, useLive } from './app';

/** Waiting this long spares the photos of rows that a fast scroll only passes. */
const PASSING_MS = 30;

/** A photo's thumbnail or the whole of it, from memory, for as long as it is on screen. */
export function usePhotoUri(id: string, size: 'thumbnail' | 'whole'): string | undefined {
  const { journal, device } = useApp();
  const [shown, setShown] = useState<{ id: string; uri: string }>();
  // Only a photo that sync has yet to fetch is watched, so a list costs no query a row.
  const [absent, setAbsent] = useState<string>();
  const hasArrived = !!useLive(absent === id ? journal.photos.isPresent(id) : null);
  useEffect(() => {
    let release: (() => void) | null = () => {};
    async function load() {
      const jpeg = await (size === 'whole'
        ? journal.photos.read(id)
        : journal.photos.thumbnail(id));
      if (!release) return;
      if (!jpeg.ok) return setAbsent(id);
      const image = device.showJpeg(jpeg.value.bytes);
      release = image.release;
      setShown({ id, uri: image.uri });
    }
    const timer = setTimeout(() => load().catch(console.error), PASSING_MS);
    return () => {
      clearTimeout(timer);
      release?.();
      release = null;
      setShown(undefined);
    };
  }, [id, size, journal, device, hasArrived]);
  return shown?.id === id ? shown.uri : undefined;
}

export function Thumbnail({ id, style }: { id: string; style: ViewStyle }) {
  const uri = usePhotoUri(id, 'thumbnail');
  return (
    <View
      testID="thumbnail"
      aria-hidden
      style={[style, styles.frame, { backgroundColor: useColors().line }]}
    >
      {/* The image view's own caches would outlive a lock. */}
      {uri && <Image source={uri} alt="" cachePolicy="none" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });

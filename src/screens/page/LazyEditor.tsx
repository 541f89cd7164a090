import { once } from 'es-toolkit';
import { useEffect, useState, type ComponentType } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLayout } from '@/design/layout';
import { useColors } from '@/design/theme';
import { LABELS, type EditorLook } from '@/editor/bridge';
import type { EditorProps } from '@/editor/Editor';
import { useWords } from '@/i18n';
import { useApp } from '../common/app';

let loaded: ComponentType<EditorProps> | undefined;
const fetchEditor = once(async () => (loaded = (await import('@/editor/Editor')).default));

/** Fetches the editor's code ahead of the first tap. */
export const warmEditor = () => void fetchEditor().catch(console.error);

const WEBVIEW = {
  style: { flex: 1 },
  scrollEnabled: false,
  bounces: false,
  contentInsetAdjustmentBehavior: 'never',
  hideKeyboardAccessoryView: true,
  keyboardDisplayRequiresUserAction: false,
} as const;

/** The editor in the app's colours and language, with its photos supplied from memory. */
export function LazyEditor(props: Omit<EditorProps, 'look' | 'loadPhoto'>) {
  const { journal, device } = useApp();
  const { t, language } = useWords();
  const [Editor, setEditor] = useState(() => loaded);
  const [releases] = useState<(() => void)[]>([]);
  const look: EditorLook = {
    colors: useColors(),
    language,
    fontScale: useWindowDimensions().fontScale,
    margin: useLayout().margin,
    labels: Object.fromEntries(LABELS.map((key) => [key, t(key)])) as EditorLook['labels'],
  };

  useEffect(() => {
    fetchEditor().then(
      (component) => setEditor(() => component),
      // Thrown while rendering, it reaches the error screen.
      (error: unknown) =>
        setEditor(() => {
          throw error;
        }),
    );
    return () => releases.forEach((release) => release());
  }, [releases]);

  async function loadPhoto(id: string) {
    const photo = await journal.photos.read(id);
    if (!photo.ok) return null;
    const { uri, release } = device.showJpeg(photo.value.bytes);
    releases.push(release);
    return { uri, width: photo.value.width, height: photo.value.height };
  }

  return (
    <View style={styles.fill}>
      {Editor && <Editor {...props} look={look} loadPhoto={loadPhoto} dom={WEBVIEW} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

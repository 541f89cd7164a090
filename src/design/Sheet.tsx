import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  type HostInstance,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '@/i18n';
import { IconButton } from './Button';
import { focusInside, KeyboardAvoidingView } from './host';
import { useLayout } from './layout';
import { Text } from './Text';
import { MOTION_MS, space, useColors } from './theme';

interface Props {
  title: string;
  /** Without it, only the sheet's own buttons close it. */
  onClose?(): void;
  /** It holds typed text, which a stray tap beside it must not throw away. */
  isForm?: boolean;
  children: ReactNode;
}

/** Rises from the bottom on a phone, and stands in the middle on a tablet. */
export function Sheet({ title, onClose, isForm, children }: Props) {
  const colors = useColors();
  const { t } = useWords();
  const { tablet } = useLayout();
  const insets = useSafeAreaInsets();
  const shown = useEntrance();
  const dialog = useRef<HostInstance>(null);
  useEffect(() => focusInside(dialog.current), []);
  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [24, 0] });
  const close = onClose && (() => onClose());

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.layer, tablet && styles.middle, { paddingTop: insets.top + space.xl }]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim, opacity: shown }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={styles.fill}
          onPress={isForm ? undefined : close}
        />
      </Animated.View>
      <Animated.View
        style={[
          styles.sheet,
          tablet && styles.card,
          { backgroundColor: colors.page, transform: [{ translateY }] },
        ]}
      >
        <View
          ref={dialog}
          role="dialog"
          aria-modal
          aria-label={title}
          tabIndex={-1}
          onAccessibilityEscape={close}
          style={styles.dialog}
        >
          <View style={styles.head}>
            <Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            {close && <IconButton icon="x" tone="muted" label={t('close')} onPress={close} />}
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: (tablet ? 0 : insets.bottom) + 20 },
            ]}
          >
            {children}
          </ScrollView>
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

function useEntrance() {
  const [shown] = useState(() => new Animated.Value(0));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((still) => {
      const useNativeDriver = Platform.OS !== 'web';
      Animated.timing(shown, {
        toValue: 1,
        duration: still ? 0 : MOTION_MS,
        useNativeDriver,
      }).start();
    });
  }, [shown]);
  return shown;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  middle: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
  },
  card: { maxWidth: 440, borderRadius: 20, marginBottom: space.xl },
  dialog: { flexShrink: 1, outlineWidth: 0, outlineStyle: 'solid' },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingLeft: 20,
    paddingRight: space.s,
    paddingTop: space.xs,
  },
  title: { flex: 1, paddingVertical: space.m },
  content: { paddingHorizontal: 20, gap: space.m },
});

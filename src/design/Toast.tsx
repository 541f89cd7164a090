import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoidingView } from './host';
import { useStore, type Store } from './store';
import { Text } from './Text';
import { space, TARGET, useColors } from './theme';
import { Touch } from './Touch';

export interface ToastMessage {
  text: string;
  action?: { label: string; run(): void };
}

const SHOWN_MS = 7000;

export function Toast({ store }: { store: Store<ToastMessage | null> }) {
  const message = useStore(store);
  const { ink, page } = useColors();
  // Above the floating button and the editor's toolbar.
  const marginBottom = useSafeAreaInsets().bottom + 88;

  useEffect(() => {
    if (!message) return undefined;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => store.set(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message, store]);

  if (!message) return null;
  const { text, action } = message;
  function act() {
    store.set(null);
    action?.run();
  }
  return (
    <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.layer}>
      <View role="status" style={[styles.toast, { backgroundColor: ink, marginBottom }]}>
        <Text variant="excerpt" style={[styles.text, { color: page }]}>
          {text}
        </Text>
        {action && (
          <Touch filled onPress={act} style={styles.action}>
            <Text variant="rowTitle" style={{ color: page }}>
              {action.label}
            </Text>
          </Touch>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.l,
  },
  toast: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', borderRadius: 12 },
  text: { flexShrink: 1, maxWidth: 480, paddingHorizontal: space.l, paddingVertical: space.m },
  action: { minHeight: TARGET, justifyContent: 'center', paddingHorizontal: space.l },
});

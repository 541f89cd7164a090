import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '@/i18n';
import { useLayout } from './layout';
import { Text } from './Text';
import { space, useColors } from './theme';

/** A line across a screen about its state, with any buttons at its end. */
export function Banner({
  title,
  body,
  children,
}: {
  title?: string;
  body: string;
  children?: ReactNode;
}) {
  const { line } = useColors();
  return (
    <View
      role="alert"
      style={[styles.banner, { backgroundColor: line, marginHorizontal: useLayout().margin }]}
    >
      <View style={styles.words}>
        {title ? <Text variant="rowTitle">{title}</Text> : null}
        <Text variant="excerpt">{body}</Text>
      </View>
      {children}
    </View>
  );
}

export function Progress({ label, done, total }: { label: string; done: number; total: number }) {
  const { line, ribbon } = useColors();
  const { t } = useWords();
  const percent = total > 0 ? Math.min(100, Math.floor((100 * done) / total)) : 0;
  return (
    <View role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.progress}>
      <Text variant="caption" tone="muted">
        {`${label} · ${total <= 100 ? t('progress', { done, total }) : `${percent}%`}`}
      </Text>
      <View style={[styles.track, { backgroundColor: line }]}>
        <View style={[styles.track, { backgroundColor: ribbon, width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: space.xs,
    paddingLeft: space.l,
    borderRadius: 12,
  },
  words: { flex: 1, paddingVertical: space.m, paddingRight: space.m },
  progress: { gap: space.xs, paddingVertical: space.s },
  track: { height: 4, borderRadius: 2 },
});

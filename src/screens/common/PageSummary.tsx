import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PageRow } from '@/core';
import { Icon, type IconName } from '@/design/Icon';
import { Text, type Props as TextProps } from '@/design/Text';
import { space, type Tone } from '@/design/theme';
import { useWords } from '@/i18n';
import { titleOf } from './titles';

/** One line of text, with a small icon before it. */
export function Marked({
  icon,
  iconTone,
  ...props
}: TextProps & { icon?: IconName | false; iconTone?: Tone }) {
  return (
    <View style={styles.line}>
      {icon && <Icon name={icon} size={14} tone={iconTone ?? props.tone} />}
      <Text numberOfLines={1} {...props} style={styles.shrink} />
    </View>
  );
}

interface Props {
  page: Pick<PageRow, 'title' | 'excerpt' | 'locked'> & { pinned?: boolean };
  lines?: number;
  /** Take the place of the plain title and first line. */
  title?: ReactNode;
  excerpt?: ReactNode;
}

/** A page's title and first line. Of a locked page, the title alone. */
export function PageSummary({ page, lines = 1, title, excerpt }: Props) {
  const { t } = useWords();
  return (
    <>
      <Marked variant="rowTitle" icon={page.pinned && 'pin'} iconTone="ribbon">
        {title ?? titleOf(t, 'page', page)}
      </Marked>
      {(page.locked || page.excerpt !== '') && (
        <Marked variant="excerpt" tone="muted" icon={page.locked && 'lock'} numberOfLines={lines}>
          {page.locked ? t('locked') : (excerpt ?? page.excerpt)}
        </Marked>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
  shrink: { flexShrink: 1 },
});

import { useRef } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Book, Bookmark } from '@/core';
import { IconButton } from '@/design/Button';
import { Icon } from '@/design/Icon';
import { useLayout } from '@/design/layout';
import { Text } from '@/design/Text';
import { space, TARGET, useColors } from '@/design/theme';
import { Touch } from '@/design/Touch';
import { useWords } from '@/i18n';
import { useApp } from '../common/app';
import { titleOf } from '../common/titles';
import { useShelfActions } from '../common/useShelfActions';

const TAIL = 8;

/** A book's bookmarks, hanging from its top edge like ribbons. */
export function RibbonTabs({
  book,
  bookmarks,
  current,
}: {
  book: Book;
  bookmarks: Bookmark[];
  current: Bookmark;
}) {
  const { places } = useApp();
  const { t } = useWords();
  const colors = useColors();
  const actions = useShelfActions();
  const scroller = useRef<ScrollViewInstance>(null);
  const title = titleOf(t, 'bookmark', current);

  function tab(bookmark: Bookmark) {
    const isCurrent = bookmark === current;
    const ground = isCurrent ? book.color : colors.line;
    return (
      <Touch
        // The current one is laid out anew, which is when it scrolls into view.
        key={`${bookmark.id} ${isCurrent}`}
        filled
        role="tab"
        aria-selected={isCurrent}
        onPress={() => places.enter(book.id, bookmark.id)}
        onLayout={({ nativeEvent }) =>
          isCurrent && scroller.current?.scrollTo({ x: nativeEvent.layout.x - 96, animated: false })
        }
      >
        <View
          style={[styles.tab, { backgroundColor: ground, paddingBottom: isCurrent ? 14 : space.s }]}
        >
          {bookmark.pinned && (
            <Icon name="pin" size={13} color={isCurrent ? 'white' : colors.ribbon} />
          )}
          <Text
            variant="excerpt"
            numberOfLines={1}
            style={[styles.title, isCurrent && styles.current]}
          >
            {titleOf(t, 'bookmark', bookmark)}
          </Text>
        </View>
        <View aria-hidden style={styles.tail}>
          <Svg
            style={StyleSheet.absoluteFill}
            width="100%"
            height={TAIL}
            viewBox="0 0 2 8"
            preserveAspectRatio="none"
          >
            <Path d="M0 0h2v8L1 1 0 8z" fill={ground} />
          </Svg>
        </View>
      </Touch>
    );
  }

  return (
    <View style={[styles.edge, { borderColor: book.color, marginHorizontal: useLayout().margin }]}>
      <ScrollView ref={scroller} horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" style={styles.tabs}>
          {bookmarks.map(tab)}
        </View>
        <IconButton
          icon="plus"
          tone="muted"
          label={t('addBookmark')}
          onPress={() => actions.addBookmark(book.id)}
        />
      </ScrollView>
      <IconButton
        icon="chevronDown"
        tone="muted"
        label={t('moreFor', { title })}
        onPress={() => actions.menuOf('bookmark', bookmarks, bookmarks.indexOf(current), [], true)}
        style={styles.menu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { flexDirection: 'row', borderTopWidth: 3, marginBottom: space.xs },
  tabs: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: 64,
    maxWidth: 200,
    minHeight: TARGET - TAIL,
    paddingHorizontal: space.l,
    paddingTop: 10,
  },
  title: { flexShrink: 1 },
  current: { color: 'white' },
  tail: { height: TAIL, marginTop: -1 },
  menu: { marginRight: -space.m },
});

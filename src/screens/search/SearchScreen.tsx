import { debounce } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { LIMITS } from '@/core';
import { KeyboardAvoidingView } from '@/design/host';
import { Icon } from '@/design/Icon';
import { useLayout } from '@/design/layout';
import { Progress } from '@/design/Notice';
import { EmptyState, Screen, TopBar } from '@/design/Screen';
import { Text } from '@/design/Text';
import { space, TARGET, TYPE, useColors } from '@/design/theme';
import { useWords } from '@/i18n';
import { useJournal, useLive } from '../common/app';
import { HitList } from '../common/HitList';
import { BackButton } from '../common/navigation';
import { Filters, type Narrowing } from './Filters';

const DEBOUNCE_MS = 200;
const FIRST_HITS = 50;

export function SearchScreen() {
  const { search } = useJournal();
  const { t } = useWords();
  const colors = useColors();
  const paddingHorizontal = useLayout().margin;
  const [asked, setAsked] = useState<Narrowing & { query: string; limit: number }>({
    query: '',
    limit: FIRST_HITS,
  });
  const [type] = useState(() =>
    debounce(
      (query: string) => setAsked((old) => ({ ...old, query, limit: FIRST_HITS })),
      DEBOUNCE_MS,
    ),
  );
  useEffect(() => type.cancel, [type]);

  // The last answer stays until the next has come, so that results never flicker away.
  const answer = useLive(search.results(asked, useIsFocused()));
  const [shown, setShown] = useState<{ answer: typeof answer; asked: typeof asked }>({
    answer,
    asked,
  });
  if (answer && answer !== shown.answer) setShown({ answer, asked });
  const hits = shown.answer?.ok ? shown.answer.value : undefined;
  const { query, bookId, year, limit } = shown.asked;
  const isRecent = query.trim() === '';

  const field = (
    <>
      <BackButton />
      <View style={[styles.field, { backgroundColor: colors.line }]}>
        <Icon name="search" size={18} tone="muted" />
        {/* It has no `value`: writing into it during IME composition would double the text. */}
        <TextInput
          autoFocus
          role="searchbox"
          aria-label={t('search')}
          placeholder={t('search')}
          placeholderTextColor={colors.muted}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="search"
          clearButtonMode="while-editing"
          onChangeText={type}
          style={[styles.input, { color: colors.ink }]}
        />
      </View>
    </>
  );

  return (
    <Screen>
      <TopBar start={field} />
      <View style={{ paddingHorizontal }}>
        <Filters
          narrowing={asked}
          onChange={(next) => setAsked({ ...asked, ...next, limit: FIRST_HITS })}
        />
        {!answer && <Indexing />}
        {isRecent && !!hits?.length && (
          <Text role="heading" variant="caption" tone="muted">
            {t('recentPages')}
          </Text>
        )}
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {shown.answer?.ok === false && (
          <EmptyState icon="search" title={t('queryLimit', { max: LIMITS.query })} />
        )}
        {hits?.length === 0 && (
          <EmptyState
            icon="search"
            title={t(isRecent ? 'noPages' : 'noMatch')}
            body={isRecent ? undefined : t('noMatchBody')}
          />
        )}
        {!!hits?.length && (
          <HitList
            key={JSON.stringify([query, bookId, year])}
            hits={hits}
            find={query}
            onEndReached={() =>
              answer && hits.length === limit && setAsked({ ...asked, limit: 2 * limit })
            }
          />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

/** Shown only while an answer waits for many pages to be indexed. */
function Indexing() {
  const { t } = useWords();
  const left = useLive(useJournal().search.backlog()) ?? 0;
  const [total, setTotal] = useState(0);
  if (left > total) setTotal(left);
  return total > 200 && <Progress label={t('indexing')} done={total - left} total={total} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.m,
    marginRight: 14,
    borderRadius: 12,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: space.s,
    fontSize: TYPE.body.size,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isDiskFull } from '@/core';
import { Banner } from '@/design/Notice';
import { useStore } from '@/design/store';
import { useWords } from '@/i18n';
import { useApp } from '../common/app';

/** Stays on every screen until the text is saved. */
export function NotSaved() {
  const { t } = useWords();
  const failure = useStore(useApp().drafts.failure);
  const top = useSafeAreaInsets().top + 52;
  if (!failure) return null;
  return (
    <View pointerEvents="none" style={[styles.over, { top }]}>
      <Banner
        title={t('notSaved')}
        body={t(isDiskFull(failure) ? 'notSavedFull' : 'notSavedOther')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ over: { position: 'absolute', left: 0, right: 0 } });

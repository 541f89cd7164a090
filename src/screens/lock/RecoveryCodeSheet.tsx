import { StyleSheet } from 'react-native';
import { Button } from '@/design/Button';
import { Sheet } from '@/design/Sheet';
import { Text } from '@/design/Text';
import { space, useColors } from '@/design/theme';
import { useWords } from '@/i18n';

export function RecoveryCodeSheet({ code, onClose }: { code: string; onClose(): void }) {
  const { t } = useWords();
  return (
    <Sheet title={t('recoveryCode')}>
      <Text
        testID="recoveryCode"
        selectable
        variant="rowTitle"
        style={[styles.code, { backgroundColor: useColors().desk }]}
      >
        {code}
      </Text>
      <Text variant="excerpt">{t('recoveryNote')}</Text>
      <Button filled label={t('wroteItDown')} onPress={() => onClose()} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: { padding: space.l, borderRadius: 12, textAlign: 'center', fontVariant: ['tabular-nums'] },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Sandbox } from '@/core/ports';
import { Row, Section } from '@/design/Section';
import { space } from '@/design/theme';
import { useWords } from '@/i18n';
import { useJournal, useLive } from '../common/app';
import { useDialogs } from '../common/dialogs';
import { Offer } from './Offer';

const ANSWERS = ['purchased', 'cancelled', 'failed', 'pending', 'unreachable'] as const;

export function PlanCard() {
  const { plan } = useJournal();
  const { t } = useWords();
  const status = useLive(plan.status());
  return (
    <Section note={t('planNote')}>
      <View style={styles.offer}>
        <Offer status={status} />
      </View>
      {plan.sandbox && <SandboxRow sandbox={plan.sandbox} canRefund={!!status?.purchasedAt} />}
    </Section>
  );
}

/** Says that the store is a pretend one, and sets what it answers. */
function SandboxRow({ sandbox, canRefund }: { sandbox: Sandbox; canRefund: boolean }) {
  const { t } = useWords();
  const { menu } = useDialogs();
  const [current, setCurrent] = useState(sandbox.answer);
  const items = ANSWERS.map((answer) => ({
    label: t(`answer-${answer}`),
    chosen: answer === current,
    run() {
      sandbox.setAnswer(answer);
      setCurrent(answer);
    },
  }));
  const refund = { label: t('refundPurchase'), destructive: true, run: sandbox.refund };
  return (
    <Row
      label={t('pretendStore')}
      value={t(`answer-${current}`)}
      onPress={() => menu(t('pretendStoreNote'), [...items, canRefund && refund])}
    />
  );
}

const styles = StyleSheet.create({ offer: { padding: space.l, paddingBottom: space.xs } });

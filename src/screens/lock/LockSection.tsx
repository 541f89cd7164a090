import { Row, Section, SwitchRow } from '@/design/Section';
import { useWords } from '@/i18n';
import { useJournal, useLive } from '../common/app';
import { useDialogs } from '../common/dialogs';
import { useAct } from '../common/useAct';
import { useJob } from '../common/useJob';
import { usePasswords } from './usePasswords';

export function LockSection() {
  const { lock } = useJournal();
  const { t } = useWords();
  const { toast } = useDialogs();
  const { ask, create, reset } = usePasswords();
  const runJob = useJob();
  const act = useAct();
  const status = useLive(lock.status());
  const announce = (changed: boolean) => changed && toast(t('passwordChanged'));

  const change = () =>
    ask({
      title: t('changePassword'),
      action: t('save'),
      proof: 'currentPassword',
      asksNew: true,
      submit: ({ proof, next }) => lock.changePassword(proof, next),
    });

  const remove = () =>
    ask({
      title: t('removePassword'),
      note: t('removePasswordNote'),
      action: t('remove'),
      proof: 'currentPassword',
      submit: ({ proof }) => runJob(t('unlocking'), (job) => lock.removePassword(proof, job)),
    });

  const toggleDevice = () =>
    status?.deviceUnlock === 'on'
      ? act(lock.turnOffDeviceUnlock)
      : ask({
          title: t('deviceUnlock'),
          action: t('continue'),
          proof: 'password',
          submit: ({ proof }) => lock.turnOnDeviceUnlock(proof),
        });

  if (!status?.keyId) {
    return (
      <Section title={t('lock')}>
        <Row label={t('createPassword')} disabled={!status} onPress={create} />
      </Section>
    );
  }
  return (
    <Section title={t('lock')}>
      <Row label={t('changePassword')} onPress={() => change().then(announce)} />
      {status.deviceUnlock !== 'unavailable' && (
        <SwitchRow
          label={t('deviceUnlock')}
          on={status.deviceUnlock === 'on'}
          onPress={toggleDevice}
        />
      )}
      <Row label={t('resetPassword')} onPress={() => reset().then(announce)} />
      <Row label={t('removePassword')} onPress={remove} />
    </Section>
  );
}

import { isDiskFull, type Refusal } from '@/core';
import { useWords, type MessageKey } from '@/i18n';
import { usePasswords } from '../lock/usePasswords';
import { useDialogs } from './dialogs';

const REFUSALS: Record<string, MessageKey> = {
  missing: 'missing',
  damaged: 'damaged',
  'no-space': 'diskFull',
};

type Accepted<T> = Exclude<T, Refusal<string>>;

const isRefusal = (value: unknown): value is Refusal<string> =>
  (value as Refusal<string> | undefined)?.ok === false;

/** Runs an action of the core. If it is refused or fails, the writer is told, and it gives null. */
export function useAct() {
  const { t } = useWords();
  const dialogs = useDialogs();
  const passwords = usePasswords();

  return async function act<T>(work: () => Promise<T>): Promise<Accepted<T> | null> {
    try {
      const result = await work();
      if (!isRefusal(result)) return result as Accepted<T>;
      if (result.reason === 'cancelled') return null;
      if (result.reason === 'locked') return (await passwords.unlock()) ? await act(work) : null;
      dialogs.toast(t(REFUSALS[result.reason] ?? 'errorTitle'));
    } catch (error) {
      if (isDiskFull(error)) dialogs.toast(t('diskFull'));
      else {
        console.error(error);
        dialogs.toast(`${t('errorTitle')} · ${String(error)}`);
      }
    }
    return null;
  };
}

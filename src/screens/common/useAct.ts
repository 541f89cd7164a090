import { isDiskFull, type Refusal } from '@/core';
import { useWords, type MessageKey } from '@/i18n';
import { usePasswords } from '../lock/usePasswords';
import { usePaywall } from '../plan/usePaywall';
import { useDialogs } from './dialogs';

const REFUSALS: Record<string, MessageKey> = {
  missing: 'missing',
  damaged: 'damaged',
  'too-long-to-print': 'tooLongToPrint',
  'nothing-to-take': 'noPages',
  'no-space': 'diskFull',
};

type Accepted<T> = Exclude<T, Refusal<string>>;

/** The free way past a plan's limit, for an action that restores from the trash. */
interface PagesOnly {
  isPossible(): Promise<boolean>;
  run(): Promise<void>;
}

const isRefusal = (value: unknown): value is Refusal<string> =>
  (value as Refusal<string> | undefined)?.ok === false;

/** Runs an action of the core. If it is refused or fails, the writer is told, and it gives null. */
export function useAct() {
  const { t } = useWords();
  const dialogs = useDialogs();
  const passwords = usePasswords();
  const paywall = usePaywall();

  return async function act<T>(
    work: () => Promise<T>,
    pagesOnly?: PagesOnly,
  ): Promise<Accepted<T> | null> {
    try {
      const result = await work();
      if (!isRefusal(result)) return result as Accepted<T>;
      if (result.reason === 'cancelled') return null;
      if (result.reason === 'locked') return (await passwords.unlock()) ? await act(work) : null;
      if (result.reason === 'book-limit' || result.reason === 'bookmark-limit') {
        const way = await paywall(result.reason, (await pagesOnly?.isPossible()) ?? false);
        if (way === 'pages-only') await pagesOnly?.run();
        return way === 'unlimited' ? await act(work) : null;
      }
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

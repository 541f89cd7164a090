import type { Bookmark } from '@/core';
import { useWords } from '@/i18n';
import { useJournal } from './app';
import { BookmarkPicker } from './BookmarkPicker';
import { useDialogs } from './dialogs';
import { titleOf } from './titles';
import { useAct } from './useAct';

/** Restores from the trash. Where the plan has no room, the pages can still come back alone. */
export function useRestore() {
  const { trash } = useJournal();
  const { t } = useWords();
  const dialogs = useDialogs();
  const act = useAct();

  async function restorePages(ids: string[]) {
    const bookmark = await dialogs.open<Bookmark>((close) => (
      <BookmarkPicker title={t('pagesOnly')} onClose={close} />
    ));
    const restored = bookmark && (await act(() => trash.restoreInto(ids, bookmark.id)));
    if (!restored) return;
    const pages = t('pages', { count: restored.value });
    dialogs.toast(t('pagesRestored', { title: titleOf(t, 'bookmark', bookmark), pages }));
  }

  return (ids: string[]) =>
    act(() => trash.restore(ids), {
      isPossible: () => trash.holdsPages(ids),
      run: () => restorePages(ids),
    });
}

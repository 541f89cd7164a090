import type { Page } from '@/core';
import { useWords } from '@/i18n';
import { useLockItems } from '../lock/useLockItems';
import { useApp } from '../shared/app';
import { useDialogs } from '../shared/dialogs';
import { titleOf } from '../shared/titles';
import { useItemActions } from '../shared/useItemActions';

export function usePageMenu(page: Page, leave: () => void) {
  const { drafts } = useApp();
  const { t } = useWords();
  const { menu } = useDialogs();
  const actions = useItemActions();
  const locks = useLockItems();

  async function remove() {
    // A save that came after the deletion would bring the page back.
    if (!(await drafts.flush())) return;
    leave();
    await actions.remove([page.id]);
  }

  return () => {
    void drafts.flush();
    return menu(titleOf(t, 'page', page), [
      actions.pinItem(page),
      locks.itemFor(page),
      actions.moveItem(page.id),
      actions.deleteItem(remove),
    ]);
  };
}

import { useWords } from '@/i18n';
import { useApp } from '../shared/app';
import { useDialogs } from '../shared/dialogs';
import { useAct } from '../shared/useAct';
import { useJob } from '../shared/useJob';

export function useExport() {
  const { journal, device, drafts } = useApp();
  const { t } = useWords();
  const { menu, toast } = useDialogs();
  const runJob = useJob();
  const act = useAct();

  async function exportWith(handOn: (path: string, mime: string) => Promise<void>) {
    await drafts.flush();
    const exported = await act(() => runJob(t('exporting'), journal.backup.exportToCache));
    if (!exported) return;
    const { path, photosLeftOut } = exported.value;
    // A share sheet does not say whether anything was saved, so neither does the app.
    await act(() => handOn(path, 'application/json'));
    if (photosLeftOut > 0) toast(t('photosLeftOut', { count: photosLeftOut }));
  }

  const { shareCached, saveCachedToFolder } = device;
  if (!saveCachedToFolder) return () => exportWith(shareCached);
  return () =>
    menu(t('exportLibrary'), [
      { label: t('saveToFolder'), icon: 'folderInput', run: () => exportWith(saveCachedToFolder) },
      { label: t('share'), icon: 'share', run: () => exportWith(shareCached) },
    ]);
}

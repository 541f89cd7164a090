import type { App } from '../shared/app';
import { addPhotos } from './addPhotos';

/** Android may end the app while its camera or picker is open. The photos then reach their page now. */
export async function recoverPhotos({ device, drafts }: App) {
  const picked = await device.photoPicker.recover();
  if (!picked) return undefined;
  const { draft, release } = drafts.hold(picked.pageId);
  try {
    const loaded = await draft.load();
    if (!loaded.ok) return loaded;
    const { error } = await addPhotos(draft, picked.images);
    await draft.flush();
    if (error) throw error;
    await picked.release();
    return undefined;
  } finally {
    release();
  }
}

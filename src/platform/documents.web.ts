import type { Documents } from '@/screens/device';
import { withSystemScreen } from './systemScreens';
import { blobSource, download } from './web/blob';
import { chooseFiles } from './web/chooseFiles';
import { fileAt } from './web/opfs';

export const documents: Documents = {
  async shareCached(path) {
    const file = await fileAt(`cache/${path}`);
    download(file, file.name);
  },

  async pickFile() {
    const [file] = await withSystemScreen(() => chooseFiles({}));
    return file
      ? { name: file.name, open: async () => blobSource(file), release: async () => {} }
      : null;
  },
};

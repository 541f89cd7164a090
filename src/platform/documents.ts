import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Dimensions, Platform } from 'react-native';
import type { Source } from '@/core/ports';
import type { Documents } from '@/screens/device';
import { cachedFile, openFile, removeIfThere } from './files';
import { withSystemScreen } from './systemScreens';

const onAndroid = Platform.OS === 'android';

async function saveCachedToFolder(path: string): Promise<void> {
  // The picker rejects when it is cancelled.
  const folder = await withSystemScreen(() => Directory.pickDirectoryAsync()).catch(() => null);
  if (folder) await cachedFile(path).copy(folder, { overwrite: true });
}

export const documents: Documents = {
  shareCached(path, mimeType) {
    // An iPad shows the sheet as a popover, which must point at something.
    const anchor = { x: Dimensions.get('window').width - 48, y: 48, width: 1, height: 1 };
    return withSystemScreen(() => shareAsync(cachedFile(path).uri, { mimeType, anchor }));
  },

  // Android's share sheet may offer no way to save on the device.
  ...(onAndroid && { saveCachedToFolder }),

  async print(html) {
    // iOS rejects when the dialog is closed without printing.
    await withSystemScreen(() => printAsync({ html })).catch((error: { code?: string }) => {
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
  },

  async pickFile() {
    // On Android the picker's own copy would be made on the main thread; iOS always makes one.
    const { assets } = await withSystemScreen(() =>
      getDocumentAsync({ copyToCacheDirectory: false }),
    );
    if (!assets?.[0]) return null;
    const picked = new File(assets[0].uri);
    const copy = onAndroid ? new File(Paths.cache, 'DocumentPicker', crypto.randomUUID()) : picked;
    let source: Source | undefined;
    return {
      name: assets[0].name,
      async open() {
        // A document provider's file may not allow seeking.
        if (onAndroid) {
          new Directory(Paths.cache, 'DocumentPicker').create({ idempotent: true });
          await picked.copy(copy);
        }
        return (source = openFile(copy));
      },
      async release() {
        await source?.close();
        removeIfThere(copy);
      },
    };
  },
};

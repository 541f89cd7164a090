import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Dimensions, Linking } from 'react-native';
import type { Device } from '@/screens/device';
import { codec } from './codec';
import { photoPicker } from './photoPicker';
import { hideFromSwitcher } from './switcher';
import { isSystemScreenOpen, withSystemScreen } from './systemScreens';

export function shareFile(file: File, mimeType: string): Promise<void> {
  // An iPad shows the sheet as a popover, which must point at something.
  const anchor = { x: Dimensions.get('window').width - 48, y: 48, width: 1, height: 1 };
  return withSystemScreen(() => shareAsync(file.uri, { mimeType, anchor }));
}

export const device: Device = {
  photoPicker,
  isSystemScreenOpen,
  showJpeg: (bytes) => ({ uri: `data:image/jpeg;base64,${codec.toBase64(bytes)}`, release() {} }),
  fromBase64: codec.fromBase64,

  async share({ name, mime, bytes }) {
    // The receiver may go on reading after the sheet closes, so a lock or the next launch removes it.
    const file = new File(Paths.cache, 'library', 'shared', name);
    file.create({ intermediates: true, overwrite: true });
    await file.write(bytes);
    await shareFile(file, mime);
  },

  openSettings: () => void Linking.openSettings(),
  hideFromSwitcher,
};

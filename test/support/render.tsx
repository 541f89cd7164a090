import { renderRouter } from 'expo-router/testing-library';
import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { start } from '@/start';
import { builders } from './journal';

configure({ asyncUtilTimeout: 15_000 });

/** Works on the phone's library while the app is not running. */
export async function onPhone<T>(work: (library: any) => Promise<T>): Promise<T> {
  const { journal } = await start({ onWaiting() {} });
  return work({ ...journal, ...builders(journal) }).finally(journal.close);
}

/** The real routes, on the phones' adapters. */
export async function launch(initialUrl = '/', [width, height] = [390, 844]) {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
  // The router's helper would freeze time, but SQLite, files and images here take real time.
  await renderRouter('src/app', { initialUrl });
  await act(
    async () =>
      void jest.useFakeTimers({
        advanceTimers: true,
        doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
      }),
  );
}

export const tap = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

import type { Journal, PageRow } from '@/core';
import { createStore, type Store } from '@/design/store';

export const WINDOW = 24;

/** A window that no row shows is watched this much longer, since scrolling soon returns to it. */
const LINGER_MS = 2000;

export type Windows = ReturnType<typeof createWindows>;

/** A bookmark's rows, loaded and kept up to date only around what is on screen. */
export function createWindows(journal: Journal, bookmarkId: string) {
  const open = new Map<number, { rows: Store<PageRow[]>; users: number; stop(): void }>();
  const numberOf = (position: number) => Math.floor(position / WINDOW);

  function subscribe(number: number, listener: () => void) {
    if (!open.has(number)) {
      const rows = createStore<PageRow[]>([]);
      const query = journal.pages.rows(bookmarkId, number * WINDOW, WINDOW);
      open.set(number, { rows, users: 0, stop: journal.watch(query, rows.set, console.error) });
    }
    const window = open.get(number)!;
    const unsubscribe = window.rows.subscribe(listener);
    window.users += 1;
    return () => {
      unsubscribe();
      setTimeout(() => {
        if (--window.users > 0) return;
        window.stop();
        open.delete(number);
      }, LINGER_MS);
    };
  }

  const rowAt = (position: number) => open.get(numberOf(position))?.rows.get()[position % WINDOW];
  return { numberOf, subscribe, rowAt };
}

import { createContext, useContext, useEffect, useEffectEvent, useState } from 'react';
import type { Journal, LiveQuery } from '@/core';
import type { Device } from '../device';
import type { Drafts } from '../page/drafts';
import type { Places } from './places';

export interface App {
  journal: Journal;
  device: Device;
  places: Places;
  drafts: Drafts;
}

export const AppContext = createContext<App>(null!);
export const useApp = () => useContext(AppContext);
export const useJournal = () => useApp().journal;

/** The answer to a query, kept up to date. Undefined until it has come, or without a query. */
export function useLive<T>(query: LiveQuery<T> | null | undefined): T | undefined {
  const journal = useJournal();
  const [state, setState] = useState<{ key: string; value?: T; error?: unknown }>();
  const watch = useEffectEvent(() => {
    if (!query) return undefined;
    const { key } = query;
    return journal.watch(
      query,
      (value) => setState({ key, value }),
      (error) => setState({ key, error }),
    );
  });
  useEffect(() => watch(), [query?.key]);

  if (!state || state.key !== query?.key) return undefined;
  if ('error' in state) throw state.error;
  return state.value;
}

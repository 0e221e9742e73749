import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage } from '@/services/types';

interface PersistenceOptions {
  storage: KeyValueStorage;
  key: string;
  version: number;
}

/** Resolves once the stored state has loaded over `defaultState`. */
export async function createPersistedStore<State extends object>(
  defaultState: State,
  { storage, key, version }: PersistenceOptions,
): Promise<StoreApi<State>> {
  const store = createStore<State>()(
    persist(() => defaultState, {
      name: key,
      version,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}

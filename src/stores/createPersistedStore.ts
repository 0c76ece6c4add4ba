import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';

import type { KeyValueStorage } from '@/services/storage';

export type PersistedStore<State> = UseBoundStore<
  Mutate<StoreApi<State>, [['zustand/persist', State]]>
>;

// Stores are created at import time, before the entry point has supplied the real storage.
const detachedStorage = { getItem: () => null, setItem: () => {}, removeItem: () => {} };

/**
 * Creates a store whose whole state is stored under `options.name` once `hydrateStore` has run.
 * A change to the state's shape needs a higher `options.version` and an `options.migrate`.
 */
export function createPersistedStore<State>(
  options: Pick<PersistOptions<State>, 'name' | 'version' | 'migrate'>,
  initialState: State,
): PersistedStore<State> {
  return create(
    persist<State, [], [], State>(() => initialState, {
      ...options,
      storage: createJSONStorage(() => detachedStorage),
      skipHydration: true,
    }),
  );
}

export async function hydrateStore<State>(
  store: PersistedStore<State>,
  storage: KeyValueStorage,
): Promise<void> {
  store.persist.setOptions({ storage: createJSONStorage(() => storage) });
  await store.persist.rehydrate();
}

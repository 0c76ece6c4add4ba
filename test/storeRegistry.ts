import type { StoreApi } from 'zustand';

const stores = new Set<StoreApi<unknown>>();

export function registerStore(store: StoreApi<unknown>) {
  stores.add(store);
  return store;
}

/** Returns every zustand store to its initial state, without writing to its storage. */
export function resetStores(excludedStores: unknown[] = []) {
  for (const store of [...stores].filter((store) => !excludedStores.includes(store))) {
    store.persist?.setOptions({ storage: { getItem: () => null, setItem() {}, removeItem() {} } });
    store.setState(store.getInitialState(), true);
  }
}

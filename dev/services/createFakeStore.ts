import { create, type StoreApi, type UseBoundStore } from 'zustand';

declare global {
  /** State that an end-to-end test sets before the page loads, by store name. */
  var initialFakeStates: Record<string, object> | undefined;
  /** The stores of the fakes by name, for end-to-end tests. */
  var fakeStores: Record<string, { getState(): object; setState(state: object): void }> | undefined;
}

/** Creates the state of a fake, which the dev panel and the tests read and change. */
export function createFakeStore<State extends object>(
  name: string,
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>(() => ({ ...initialState, ...globalThis.initialFakeStates?.[name] }));
  globalThis.fakeStores = { ...globalThis.fakeStores, [name]: store };
  return store;
}

import { createPersistedStore } from './createPersistedStore';

export const useRecentSearchesStore = createPersistedStore(
  { name: 'recent-searches', version: 1 },
  {},
);

import { createPersistedStore } from './createPersistedStore';

const MAX_RECENT_COUNT = 8;

export const useRecentSearchesStore = createPersistedStore<{ queries: string[] }>(
  { name: 'recent-searches', version: 1 },
  { queries: [] },
);

function listOtherQueries(query: string): string[] {
  const { queries } = useRecentSearchesStore.getState();
  return queries.filter((other) => other.toLowerCase() !== query.toLowerCase());
}

export function addRecentSearch(query: string): void {
  const queries = [query, ...listOtherQueries(query)].slice(0, MAX_RECENT_COUNT);
  useRecentSearchesStore.setState({ queries });
}

export function removeRecentSearch(query: string): void {
  useRecentSearchesStore.setState({ queries: listOtherQueries(query) });
}

export function clearRecentSearches(): void {
  useRecentSearchesStore.setState({ queries: [] });
}

import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData, QueryClient } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '@/services/storage';

import { CACHE_MAX_AGE_MS } from './queryClient';

type StoredQuery = DehydratedState['queries'][number];

const STORAGE_KEY = 'query-cache';
/** Increase when a response changes shape, so that older caches are discarded. */
const CACHE_VERSION = 1;
// Android cannot read a value above about 2 MB, and one character takes up to 3 bytes.
const MAX_CACHE_LENGTH = 600_000;
const MAX_STORED_PAGE_COUNT = 3;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function truncatePages(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  if (!isInfiniteData(data)) {
    return query;
  }
  const truncatedData = {
    pages: data.pages.slice(0, MAX_STORED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_STORED_PAGE_COUNT),
  };
  return { ...query, state: { ...query.state, data: truncatedData } };
}

// A failed refetch leaves the earlier data in place. The error holds the request's Bearer token.
function removeError(query: StoredQuery): StoredQuery {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Serialises the most recently fetched queries that fit into MAX_CACHE_LENGTH. */
export function serializeCache(cache: PersistedClient): string {
  const newestFirst = cache.clientState.queries
    .map((query) => truncatePages(removeError(query)))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  const queries: StoredQuery[] = [];
  let totalLength = 0;
  for (const query of newestFirst) {
    const queryLength = JSON.stringify(query).length;
    if (totalLength + queryLength <= MAX_CACHE_LENGTH) {
      queries.push(query);
      totalLength += queryLength;
    }
  }
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

/**
 * Restores the stored cache if it belongs to `userId` (undefined for a guest), discards it
 * otherwise, and stores later changes. Returns the unsubscribe function and the restoration.
 */
export function persistCache(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  userId: string | undefined,
): [() => void, Promise<void>] {
  return persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage,
      key: STORAGE_KEY,
      serialize: serializeCache,
    }),
    buster: `${CACHE_VERSION}:${userId ?? 'guest'}`,
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isTransient,
    },
  });
}

import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData, QueryClient } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '@/services/storage';

import type { EventDetail } from './generated';
import { CACHE_MAX_AGE_MS } from './queryClient';

type StoredQuery = DehydratedState['queries'][number];

const STORAGE_KEY = 'query-cache';
/** Increase when a response changes shape, so that older caches are discarded. */
const CACHE_VERSION = 1;
// Android cannot read a value above about 2 MB, and one character takes up to 3 bytes.
const MAX_CACHE_LENGTH = 600_000;
const MAX_STORED_PAGE_COUNT = 3;
const ESSENTIAL_OPERATIONS = new Set<unknown>(['getMe', 'listSavedEvents']);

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

/** True for a query that a member needs to reach a saved event at a venue without a signal. */
function isEssential({ queryKey, state }: StoredQuery): boolean {
  const [{ _id: operation }] = queryKey as [{ _id?: string }];
  return operation === 'getEvent'
    ? (state.data as EventDetail).viewer?.isSaved === true
    : ESSENTIAL_OPERATIONS.has(operation);
}

function comparePriority(first: StoredQuery, second: StoredQuery): number {
  return (
    Number(isEssential(second)) - Number(isEssential(first)) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

/** Serialises the queries that fit into MAX_CACHE_LENGTH: essential ones, then the newest. */
export function serializeCache(cache: PersistedClient): string {
  const candidates = cache.clientState.queries
    .map((query) => truncatePages(removeError(query)))
    .sort(comparePriority);

  const queries: StoredQuery[] = [];
  let totalLength = 0;
  for (const query of candidates) {
    const queryLength = JSON.stringify(query).length;
    if (totalLength + queryLength <= MAX_CACHE_LENGTH) {
      queries.push(query);
      totalLength += queryLength;
    }
  }
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

export interface CachePersistence {
  restoration: Promise<void>;
  stop: () => void;
  /** Stops, and removes the stored cache along with any write that is still throttled. */
  discard: () => void;
}

/**
 * Restores the stored cache if it belongs to `userId` (undefined for a guest), discards it
 * otherwise, and stores later changes.
 */
export function persistCache(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  userId: string | undefined,
): CachePersistence {
  const persister = createAsyncStoragePersister({
    storage,
    key: STORAGE_KEY,
    serialize: serializeCache,
  });
  const [stop, restoration] = persistQueryClient({
    queryClient,
    persister,
    buster: `${CACHE_VERSION}:${userId ?? 'guest'}`,
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isTransient,
    },
  });

  return {
    restoration,
    stop,
    discard() {
      stop();
      void persister.removeClient();
    },
  };
}

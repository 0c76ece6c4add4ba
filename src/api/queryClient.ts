import { MutationCache, QueryClient } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** The caller shows the error itself, so no toast appears. */
      hasInlineError?: boolean;
      /** The request changes nothing, so cached queries stay valid. */
      isReadOnly?: boolean;
    };
    queryMeta: {
      /** Keeps the query out of the persisted cache. */
      isTransient?: boolean;
    };
  }
}

export const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 30_000;

export function createQueryClient(onMutationError: (error: unknown) => void): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // 'always' makes a request fail instead of pausing, so every screen reaches a final state.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_MAX_AGE_MS,
      },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      // Any write can change points, counts and lists. Only the focused screen refetches at once.
      onSuccess: (_data, _variables, _context, mutation) => {
        if (!mutation.meta?.isReadOnly) {
          void queryClient.invalidateQueries();
        }
      },
      onError: (error, _variables, _context, mutation) => {
        if (!mutation.meta?.hasInlineError) {
          onMutationError(error);
        }
      },
    }),
  });
  return queryClient;
}

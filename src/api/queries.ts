import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

interface Page {
  items: unknown[];
  nextCursor: string | null;
}

/** `useQuery` that fetches only while its screen is focused. Native tabs mount every tab at launch. */
export function useScreenQuery<Response, Failure, Data, Key extends QueryKey>(
  options: UseQueryOptions<Response, Failure, Data, Key>,
): UseQueryResult<Data, Failure> {
  const isFocused = useIsFocused();
  return useQuery({ ...options, enabled: isFocused && options.enabled });
}

/** `useScreenQuery` for a cursor-paged list. `options` is a generated `...InfiniteOptions`. */
export function usePagedQuery<Response extends Page, Failure, Key extends QueryKey, PageParam>(
  options: Pick<
    UseInfiniteQueryOptions<Response, Failure, InfiniteData<Response>, Key, PageParam>,
    'queryKey' | 'queryFn' | 'enabled' | 'meta' | 'placeholderData' | 'staleTime' | 'gcTime'
  >,
): UseInfiniteQueryResult<InfiniteData<Response>, Failure> {
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    ...options,
    enabled: isFocused && options.enabled,
    // The generated query function sends a string as `cursor`, and an object as extra parameters.
    initialPageParam: {} as PageParam,
    getNextPageParam: (page) => page.nextCursor as PageParam,
  });
}

export function getPageItems<Item>(data: InfiniteData<{ items: Item[] }> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

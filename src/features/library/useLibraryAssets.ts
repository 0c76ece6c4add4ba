import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/services';
import type { LibraryAsset } from '@/services/mediaLibrary';

const PAGE_SIZE = 150;

/** Pages through the phone's library, newest first, and follows its changes. */
export function useLibraryAssets(
  canRead: boolean,
): UseInfiniteQueryResult<InfiniteData<LibraryAsset[]>> {
  const { mediaLibrary } = useServices();
  const assetsQuery = useInfiniteQuery({
    queryKey: ['library-assets'],
    queryFn: ({ pageParam }) => mediaLibrary.listAssets({ offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length < PAGE_SIZE ? null : offset + PAGE_SIZE,
    enabled: canRead,
    gcTime: 0,
    meta: { isTransient: true },
  });
  const { refetch } = assetsQuery;
  useEffect(
    () => (canRead ? mediaLibrary.subscribe(() => void refetch()) : undefined),
    [canRead, mediaLibrary, refetch],
  );
  return assetsQuery;
}

import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

import {
  listArtistMedia,
  listConcurrentMedia,
  listEventMedia,
  listGalleryItemsInfiniteOptions,
  type GalleryFilter,
  type GalleryItem,
  type PublicMediaItem,
} from '@/api/generated';
import { usePagedQuery } from '@/api/queries';
import { useSession } from '@/stores/sessionStore';

const PAGE_SIZE = 60;

export interface GallerySource {
  list: 'gallery';
  filter?: GalleryFilter;
  eventId?: string;
}

export interface PublicSource {
  list: 'event' | 'artist' | 'concurrent';
  /** The ID of the event, of the artist, or of the item whose moment is listed. */
  id: string;
}

/** Names a list of items. A grid and the viewer that it opens share the list's cached pages. */
export type MediaSource = GallerySource | PublicSource;

interface MediaPage<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type MediaQuery<Item> = UseInfiniteQueryResult<InfiniteData<MediaPage<Item>>, unknown>;

export function useGalleryMedia({ filter, eventId }: GallerySource): MediaQuery<GalleryItem> {
  const session = useSession();
  return usePagedQuery({
    ...listGalleryItemsInfiniteOptions({ query: { filter, eventId, limit: PAGE_SIZE } }),
    enabled: session !== null,
  });
}

async function fetchPublicPage(
  { list, id }: PublicSource,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<MediaPage<PublicMediaItem>> {
  const options = { query: { cursor, limit: PAGE_SIZE }, signal, throwOnError: true } as const;
  switch (list) {
    case 'event':
      return (await listEventMedia({ ...options, path: { event_id: id } })).data;
    case 'artist':
      return (await listArtistMedia({ ...options, path: { artist_id: id } })).data;
    case 'concurrent':
      return (await listConcurrentMedia({ ...options, path: { media_id: id } })).data;
  }
}

export function usePublicMedia(source: PublicSource): MediaQuery<PublicMediaItem> {
  return usePagedQuery({
    queryKey: ['publicMedia', source.list, source.id],
    queryFn: ({ pageParam, signal }) =>
      fetchPublicPage(source, typeof pageParam === 'string' ? pageParam : undefined, signal),
  });
}

/** Requests the next page, unless there is none or a request is running or has failed. */
export function fetchNextMediaPage(query: MediaQuery<unknown>): void {
  if (query.hasNextPage && !query.isFetching && !query.isError) {
    void query.fetchNextPage();
  }
}

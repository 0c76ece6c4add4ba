import {
  listCatalogueEntriesOptions,
  listSuggestedEventsOptions,
  searchEventsOptions,
  type EventCard,
} from '@/api/generated';
import { useScreenQuery } from '@/api/queries';

interface EventChoices {
  data: EventCard[] | undefined;
  error: unknown;
  refetch: () => unknown;
}

/**
 * The events to offer for an item: the server's suggestions, or the matches of `searchQuery`.
 * The member's Catalogue comes first, because a private show is not in the archive's search.
 */
export function useEventChoices(mediaId: string, searchQuery: string): EventChoices {
  const isSearching = searchQuery !== '';
  const searchSettings = { enabled: isSearching, meta: { isTransient: true } };
  const suggestions = useScreenQuery({
    ...listSuggestedEventsOptions({ path: { media_id: mediaId } }),
    meta: { isTransient: true },
  });
  const catalogue = useScreenQuery({
    ...listCatalogueEntriesOptions({ query: { q: searchQuery } }),
    ...searchSettings,
  });
  const archive = useScreenQuery({
    ...searchEventsOptions({ query: { q: searchQuery } }),
    ...searchSettings,
  });

  if (!isSearching) {
    return {
      data: suggestions.data?.items,
      error: suggestions.error,
      refetch: suggestions.refetch,
    };
  }
  const events = catalogue.data &&
    archive.data && [...catalogue.data.items.map((entry) => entry.event), ...archive.data.items];
  return {
    data: events && [...new Map(events.map((event) => [event.id, event])).values()],
    error: catalogue.error ?? archive.error,
    refetch: () => Promise.all([catalogue.refetch(), archive.refetch()]),
  };
}

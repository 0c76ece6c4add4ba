import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getEventOptions, listSavedEventsInfiniteOptions } from '@/api/generated';
import { usePagedQuery } from '@/api/queries';
import { useSession } from '@/stores/sessionStore';

const MAX_DETAIL_AGE_MS = 24 * 60 * 60 * 1000;

/** Every write invalidates the whole cache, so this goes by age and not by staleness. */
function prefetchSavedEvent(queryClient: QueryClient, eventId: string): void {
  const options = getEventOptions({ path: { event_id: eventId } });
  const state = queryClient.getQueryState(options.queryKey);
  if (!state?.data?.viewer?.isSaved || Date.now() - state.dataUpdatedAt > MAX_DETAIL_AGE_MS) {
    void queryClient.prefetchQuery(options);
  }
}

/** Keeps the member's next saved events in the cache, so that they open without a signal. */
export function useOfflineSavedEvents(): void {
  const queryClient = useQueryClient();
  const isSignedIn = useSession() !== null;
  const { data, dataUpdatedAt } = usePagedQuery({
    ...listSavedEventsInfiniteOptions({ query: { segment: 'upcoming' } }),
    enabled: isSignedIn,
  });
  const events = data?.pages[0]?.items;

  // `dataUpdatedAt` repeats a failed prefetch when the list is fetched again unchanged.
  useEffect(() => {
    events?.forEach((event) => prefetchSavedEvent(queryClient, event.id));
  }, [events, dataUpdatedAt, queryClient]);
}

import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getEventOptions, type EventCard } from '@/api/generated';

const PREFETCH_STALE_TIME_MS = 24 * 60 * 60 * 1000;

/** Puts the details of `events` in the cache, so that they open at a venue without a signal. */
export function usePrefetchedEvents(events: readonly EventCard[] | undefined): void {
  const queryClient = useQueryClient();

  useEffect(() => {
    for (const event of events ?? []) {
      void queryClient.prefetchQuery({
        ...getEventOptions({ path: { event_id: event.id } }),
        staleTime: PREFETCH_STALE_TIME_MS,
      });
    }
  }, [events, queryClient]);
}

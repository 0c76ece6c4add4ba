import type { UseQueryResult } from '@tanstack/react-query';

import { getEventOptions, type EventDetail } from '@/api/generated';
import { useScreenQuery } from '@/api/queries';

type EventToEdit = Pick<UseQueryResult<EventDetail, unknown>, 'data' | 'error' | 'refetch'>;

/** Withholds a cached event until it is fetched again, so that a save undoes no newer edit. */
export function useEventToEdit(eventId: string): EventToEdit {
  const { data, error, refetch, isFetchedAfterMount } = useScreenQuery({
    ...getEventOptions({ path: { event_id: eventId } }),
    staleTime: 0,
  });
  return { data: isFetchedAfterMount ? data : undefined, error, refetch };
}

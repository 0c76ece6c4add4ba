import { useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import debounce from 'lodash.debounce';
import { useEffect, useEffectEvent, useRef } from 'react';

import { getEventQueryKey, type EventDetail } from '@/api/generated';
import { realtimeClient } from '@/api/realtimeClient';

const MIN_MEDIA_REFETCH_INTERVAL_MS = 3000;

/**
 * Keeps the cached event's counts current while the screen is focused. `onMediaChange` runs when
 * the public media changed, or may have changed while the screen was covered or the connection down.
 */
export function useLiveEvent(eventId: string, onMediaChange: () => void): void {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const handleMediaChange = useEffectEvent(onMediaChange);
  const subscribedEventId = useRef<string | null>(null);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    const queryKey = getEventQueryKey({ path: { event_id: eventId } });
    // A different interval on each phone spreads the refetches of a crowd.
    const intervalMs = MIN_MEDIA_REFETCH_INTERVAL_MS * (1 + Math.random());
    const reportMediaChange = debounce(() => handleMediaChange(), intervalMs, {
      leading: true,
      maxWait: intervalMs,
    });

    const unsubscribe = realtimeClient.subscribeToEvent(eventId, (message) => {
      switch (message.type) {
        case 'event_counts': {
          const { checkinCount, mediaCount } = message;
          queryClient.setQueryData<EventDetail>(
            queryKey,
            (event) => event && { ...event, checkinCount, mediaCount },
          );
          break;
        }
        case 'event_media_changed':
          reportMediaChange();
          break;
        case 'subscribed':
          if (subscribedEventId.current === eventId) {
            void queryClient.invalidateQueries({ queryKey });
            reportMediaChange();
          }
          subscribedEventId.current = eventId;
          break;
      }
    });

    return () => {
      unsubscribe();
      reportMediaChange.cancel();
    };
  }, [eventId, isFocused, queryClient]);
}

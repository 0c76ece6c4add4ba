import { saveEvent, unsaveEvent } from '@/api/generated';

import { useOptimisticToggle } from './useOptimisticToggle';

export function useSavedEvent(eventId: string, isSaved: boolean): [boolean, () => void] {
  const request = { path: { event_id: eventId } };

  return useOptimisticToggle({
    key: `save:${eventId}`,
    serverValue: isSaved,
    sendValue: (shouldSave) => (shouldSave ? saveEvent(request) : unsaveEvent(request)),
  });
}

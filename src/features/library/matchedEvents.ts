import { excludeVenue, getEvent, undoEventMatch, type MediaEvent } from '@/api/generated';
import { getImportPreferences, updateImportPreferences } from '@/stores/importPreferencesStore';
import { useUploadQueueStore } from '@/stores/uploadQueueStore';

import type { ImportContext } from './importContext';
import { cancelUploads } from './uploads/uploadQueue';

// Keeps the stored preferences small. Older matches are changed from the gallery.
const MAX_MATCHED_EVENT_COUNT = 500;

export function recordMatchedEvent(userId: string, event: MediaEvent): void {
  const { matchedEvents } = getImportPreferences(userId);
  if (!matchedEvents.some(({ id }) => id === event.id)) {
    updateImportPreferences(userId, {
      matchedEvents: [event, ...matchedEvents].slice(0, MAX_MATCHED_EVENT_COUNT),
    });
  }
}

/** Stops the event's queued uploads, which would match it again, and unmatches the stored ones. */
export async function undoMatch(context: ImportContext, eventId: string): Promise<void> {
  const { uploads } = useUploadQueueStore.getState();
  await cancelUploads(
    context,
    uploads.filter(({ event }) => event?.id === eventId && !event.isManual),
  );
  await undoEventMatch({ path: { event_id: eventId } });

  const { matchedEvents } = getImportPreferences(context.userId);
  updateImportPreferences(context.userId, {
    matchedEvents: matchedEvents.filter(({ id }) => id !== eventId),
  });
}

export async function undoMatchAndExcludeVenue(
  context: ImportContext,
  eventId: string,
): Promise<void> {
  const { data: event } = await getEvent({ path: { event_id: eventId } });
  if (event.venue) {
    await excludeVenue({ path: { venue_id: event.venue.id } });
  }
  await undoMatch(context, eventId);
}

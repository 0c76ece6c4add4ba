import { z } from 'zod';

import type { EventDetail, EventRequest, VenueSummary } from '@/api/generated';
import { i18n } from '@/i18n';
import type { Position } from '@/utils/geo';

import { formatLocalDate, formatLocalTime } from './localTime';

export const MAX_NAME_LENGTH = 300;
const DAY_MS = 24 * 60 * 60 * 1000;

/** `id` is null for an artist that the archive lacks. */
export interface LineUpEntry {
  id: string | null;
  name: string;
  disambiguation: string | null;
}

/** Dates are `YYYY-MM-DD` and times `HH:mm`, local to the venue. Both are empty until chosen. */
const fieldsSchema = z.object({
  type: z.enum(['concert', 'festival']),
  title: z.string().trim(),
  artists: z.array(z.custom<LineUpEntry>()),
  /** With `new` and `corrected`, `venueName` and `position` describe the venue. */
  venueMode: z.enum(['existing', 'new', 'corrected']),
  existingVenue: z.custom<VenueSummary>().nullable(),
  venueName: z.string().trim(),
  position: z.custom<Position>().nullable(),
  startDate: z.string(),
  startTime: z.string(),
  endDate: z.string(),
  endTime: z.string(),
});

export type EventFormValues = z.infer<typeof fieldsSchema>;

export const eventFormSchema = fieldsSchema.superRefine((values, context) => {
  function checkField(name: keyof EventFormValues, isValid: boolean, message: string): void {
    if (!isValid) {
      context.addIssue({ code: 'custom', path: [name], message });
    }
  }

  const { type, title, startDate, startTime, endDate, endTime } = values;
  checkField('artists', values.artists.length > 0, i18n.t('proposals.lineUp.required'));
  checkField('title', type === 'concert' || title !== '', i18n.t('proposals.form.titleRequired'));
  if (values.venueMode === 'existing') {
    checkField('existingVenue', values.existingVenue !== null, i18n.t('proposals.venue.required'));
  } else {
    checkField('venueName', values.venueName !== '', i18n.t('proposals.venue.nameRequired'));
    checkField('position', values.position !== null, i18n.t('proposals.venue.positionRequired'));
  }
  checkField('startDate', startDate !== '', i18n.t('proposals.schedule.dateRequired'));
  checkField(
    'startTime',
    startTime !== '' || endTime === '',
    i18n.t('proposals.schedule.startTimeRequired'),
  );
  checkField(
    'endDate',
    endDate === '' || endDate >= startDate,
    i18n.t('proposals.schedule.endDateBeforeStart'),
  );
});

export const emptyEventValues: EventFormValues = {
  type: 'concert',
  title: '',
  artists: [],
  venueMode: 'existing',
  existingVenue: null,
  venueName: '',
  position: null,
  startDate: '',
  startTime: '',
  endDate: '',
  endTime: '',
};

export function getVenuePosition(venue: VenueSummary | null): Position | null {
  if (!venue || venue.lat === null || venue.lng === null) {
    return null;
  }
  return { lat: venue.lat, lng: venue.lng };
}

function convertVenue({ status, venue }: EventDetail): Partial<EventFormValues> {
  if (status !== 'private') {
    return { existingVenue: venue };
  }
  // A private show's venue is only what its owner typed, so it still has to be placed.
  return venue?.name
    ? { venueMode: 'new', venueName: venue.name, position: getVenuePosition(venue) }
    : {};
}

export function convertEventToValues(event: EventDetail): EventFormValues {
  const { type, timeZone, isStartEstimated, isEndEstimated } = event;
  const startsAt = Date.parse(event.startsAt);
  const endsAt = Date.parse(event.endsAt);
  const hasEndDate = type === 'festival' || endsAt - startsAt >= DAY_MS;
  // An estimated end is the midnight that follows the last day.
  const lastInstant = isEndEstimated ? endsAt - 1 : endsAt;

  return {
    ...emptyEventValues,
    ...convertVenue(event),
    type,
    title: type === 'concert' && event.title === event.artists[0]?.name ? '' : event.title,
    artists: event.artists.map(({ id, name, disambiguation }) => ({ id, name, disambiguation })),
    startDate: formatLocalDate(startsAt, timeZone),
    startTime: isStartEstimated ? '' : formatLocalTime(startsAt, timeZone),
    endDate: hasEndDate ? formatLocalDate(lastInstant, timeZone) : '',
    endTime: isEndEstimated ? '' : formatLocalTime(endsAt, timeZone),
  };
}

function buildVenue(values: EventFormValues): EventRequest['venue'] {
  if (values.venueMode === 'existing' && values.existingVenue) {
    return { id: values.existingVenue.id };
  }
  if (values.venueMode !== 'existing' && values.position) {
    return { name: values.venueName, lat: values.position.lat, lng: values.position.lng };
  }
  throw new Error(`values with venueMode=${values.venueMode} did not pass eventFormSchema`);
}

export function buildEventRequest(values: EventFormValues): EventRequest {
  return {
    type: values.type,
    title: values.title,
    artists: values.artists.map(({ id, name }) => (id === null ? { name } : { id })),
    venue: buildVenue(values),
    startDate: values.startDate,
    startTime: values.startTime || null,
    endDate: values.endDate || null,
    endTime: values.endTime || null,
  };
}

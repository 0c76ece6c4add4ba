import {
  buildEventRequest,
  convertEventToValues,
  eventFormSchema,
  type EventFormValues,
} from '@/features/proposals/eventFormValues';
import { createEvent, createVenue } from '@test/fixtures/events';

const tokyoConcert = createEvent({
  startsAt: '2023-12-31T15:30:00Z',
  endsAt: '2023-12-31T18:00:00Z',
  timeZone: 'Asia/Tokyo',
});

it('fills the date and times in the zone of the venue', () => {
  expect(buildEventRequest(convertEventToValues(tokyoConcert))).toMatchObject({
    startDate: '2024-01-01',
    startTime: '00:30',
    endDate: null,
    endTime: '03:00',
  });
});

it('keeps the last day of a festival and leaves its estimated times empty', () => {
  const festival = createEvent({
    type: 'festival',
    startsAt: '2026-07-03T10:00:00Z',
    endsAt: '2026-07-05T22:00:00Z',
    isStartEstimated: true,
    isEndEstimated: true,
  });

  expect(buildEventRequest(convertEventToValues(festival))).toMatchObject({
    startDate: '2026-07-03',
    startTime: null,
    endDate: '2026-07-05',
    endTime: null,
  });
});

it('makes the venue of a private show a new one that has to be placed', () => {
  const venue = createVenue({ name: 'Lido', lat: null, lng: null });

  const values = convertEventToValues(createEvent({ status: 'private', venue }));

  expect(values).toMatchObject({ venueMode: 'new', venueName: 'Lido', position: null });
});

it.each<[Partial<EventFormValues>, string]>([
  [{ artists: [] }, 'artists'],
  [{ type: 'festival', title: ' ' }, 'title'],
  [{ existingVenue: null }, 'existingVenue'],
  [{ venueMode: 'new', venueName: 'Lido' }, 'position'],
  [{ venueMode: 'new', position: { lat: 1, lng: 1 } }, 'venueName'],
  [{ startDate: '' }, 'startDate'],
  [{ startTime: '' }, 'startTime'],
  [{ endDate: '2023-12-31' }, 'endDate'],
])('refuses %j at the field %s', (changes, expectedField) => {
  const result = eventFormSchema.safeParse({ ...convertEventToValues(tokyoConcert), ...changes });

  expect(result.error?.issues.map((issue) => issue.path)).toEqual([[expectedField]]);
});

import type { GeofenceCandidate } from '@/api/generated';
import {
  buildGeofenceWindow,
  findContainingEvent,
  type GeofenceWindow,
} from '@/features/library/scan/geofenceMatcher';
import type { ScannedAsset } from '@/features/library/scan/scanIndex';
import { TimeWindowIndex } from '@/features/library/scan/timeWindows';
import { createCandidate, createScannedAsset, VENUE_POSITION } from '@test/fixtures/library';

const METERS_PER_DEGREE = 111_195.08;
const { geofence } = createCandidate();

function offsetPosition(distanceM: number) {
  return { ...VENUE_POSITION, lat: VENUE_POSITION.lat + distanceM / METERS_PER_DEGREE };
}

function findEventId(overrides: Partial<ScannedAsset>, candidates = [createCandidate()]) {
  const windows = new TimeWindowIndex<GeofenceWindow>();
  candidates.forEach((candidate) => windows.add(buildGeofenceWindow(candidate)));
  return findContainingEvent(createScannedAsset(overrides), windows)?.eventId;
}

it.each([
  [499, 'event-1'],
  [501, undefined],
])('matches a photo %i m from the venue to %s', (distanceM, expected) => {
  expect(findEventId({ position: offsetPosition(distanceM) })).toBe(expected);
});

it.each([
  ['2024-07-13T15:59:59Z', undefined],
  ['2024-07-13T16:00:00Z', 'event-1'],
  ['2024-07-13T23:00:00Z', 'event-1'],
  ['2024-07-13T23:00:01Z', undefined],
])('matches a photo taken at %s to %s', (time, expected) => {
  expect(findEventId({ takenAt: Date.parse(time) })).toBe(expected);
});

it('matches a photo on the third day of a festival', () => {
  const festival = createCandidate({ geofence: { ...geofence, closesAt: '2024-07-16T02:00:00Z' } });

  expect(findEventId({ takenAt: Date.parse('2024-07-15T12:00:00Z') }, [festival])).toBe('event-1');
});

it('matches across the antimeridian', () => {
  const candidate = createCandidate({ geofence: { ...geofence, lat: -16.8, lng: 179.999 } });

  expect(findEventId({ position: { lat: -16.8, lng: -179.999 } }, [candidate])).toBe('event-1');
});

it('never matches a photo without a position', () => {
  expect(findEventId({ position: null })).toBeUndefined();
});

const fartherGeofence = { ...geofence, ...offsetPosition(300) };

it.each<[string, Partial<GeofenceCandidate>, Partial<GeofenceCandidate>]>([
  ['a check-in to a save', { hasCheckin: true }, { isSaved: true }],
  ['a save to the nearer venue', { isSaved: true, geofence: fartherGeofence }, {}],
  [
    'the nearer venue to the nearer start',
    {},
    { geofence: fartherGeofence, startsAt: '2024-07-13T19:30:00Z' },
  ],
  ['the nearer start at one venue', { startsAt: '2024-07-13T19:30:00Z' }, {}],
])('prefers %s', (_description, preferred, other) => {
  const candidates = [
    createCandidate(other),
    createCandidate({ ...preferred, eventId: 'preferred' }),
  ];

  expect(findEventId({}, candidates)).toBe('preferred');
});

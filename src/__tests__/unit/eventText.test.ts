import {
  formatEventDate,
  formatEventSchedule,
  formatEventTitle,
  formatSupportingArtists,
  isEventLive,
} from '@/features/events/eventText';
import { createArtist, createEvent } from '@test/fixtures/events';

const NOW = Date.parse('2027-01-11T12:00:00Z');
const concert = createEvent({ startsAt: '2027-01-15T19:00:00Z', endsAt: '2027-01-15T22:30:00Z' });

describe('formatEventDate', () => {
  it.each([
    ['2027-01-11T19:00:00Z', 'Tonight · 20:00'],
    ['2027-01-11T13:00:00Z', 'Today · 14:00'],
    ['2027-01-12T19:00:00Z', 'Tomorrow · 20:00'],
    ['2027-01-15T19:00:00Z', 'Fri 15 Jan · 20:00'],
    ['2026-12-12T19:00:00Z', '12 Dec 2026'],
  ])('formats a start at %s as %s', (startsAt, expected) => {
    expect(formatEventDate(createEvent({ startsAt, endsAt: startsAt }), NOW)).toBe(expected);
  });

  it('uses the date at the venue', () => {
    const event = createEvent({
      startsAt: '2023-12-31T15:30:00Z',
      endsAt: '2023-12-31T18:00:00Z',
      timeZone: 'Asia/Tokyo',
    });

    expect(formatEventDate(event, NOW)).toBe('1 Jan 2024');
  });

  it('ends a festival that runs until midnight on the day before', () => {
    const festival = createEvent({
      startsAt: '2027-01-22T11:00:00Z',
      endsAt: '2027-01-24T23:00:00Z',
    });

    expect(formatEventDate(festival, NOW)).toBe('22 Jan – 24 Jan');
  });
});

describe('formatEventSchedule', () => {
  it('shows the start and end', () => {
    expect(formatEventSchedule(concert)).toMatch(/15 Jan 2027 · 20:00–23:30$/);
  });

  it('omits an estimated end', () => {
    expect(formatEventSchedule({ ...concert, isEndEstimated: true })).toMatch(/2027 · 20:00$/);
  });

  it('omits an estimated start', () => {
    expect(formatEventSchedule({ ...concert, isStartEstimated: true })).toMatch(/15 Jan 2027$/);
  });
});

describe('formatEventTitle', () => {
  it.each([
    ['concert', 'Small Hours Tour', 'Velvet Static: Small Hours Tour'],
    ['concert', 'VELVET STATIC at Astra', 'VELVET STATIC at Astra'],
    ['festival', 'Harbour Days', 'Harbour Days'],
  ])('formats the %s %s as %s', (type, title, expected) => {
    expect(formatEventTitle(createEvent({ type, title, artists: [createArtist()] }))).toBe(
      expected,
    );
  });
});

describe('isEventLive', () => {
  const duringConcert = Date.parse('2027-01-15T20:00:00Z');

  it('is true between the start and the end', () => {
    expect(isEventLive(concert, duringConcert)).toBe(true);
  });

  it('is false for a cancelled event', () => {
    expect(isEventLive({ ...concert, status: 'cancelled' }, duringConcert)).toBe(false);
  });
});

describe('formatSupportingArtists', () => {
  it.each([
    [['Velvet Static'], 1, null],
    [['Velvet Static', 'MØ'], 2, 'with MØ'],
    [['Velvet Static', 'MØ', 'U2'], 3, 'with MØ and U2'],
    [['Velvet Static', 'MØ', 'U2'], 120, 'with MØ, U2 and 117 more'],
  ])('formats %j of %i artists as %s', (names, artistCount, expected) => {
    const artists = names.map((name) => createArtist({ name }));

    expect(formatSupportingArtists(createEvent({ artists, artistCount }))).toBe(expected);
  });
});

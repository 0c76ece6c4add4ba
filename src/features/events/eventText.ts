import type { EventCard, VenueSummary } from '@/api/generated';
import { i18n } from '@/i18n';
import { formatInstant } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

export type EventTimes = Pick<
  EventCard,
  'startsAt' | 'endsAt' | 'timeZone' | 'isStartEstimated' | 'isEndEstimated'
>;

const DAY_MS = 24 * 60 * 60 * 1000;
const EVENING_START_HOUR = 17;

export function hasEventEnded(event: EventTimes, now: number): boolean {
  return now > Date.parse(event.endsAt);
}

export function isEventLive(event: EventTimes & Pick<EventCard, 'status'>, now: number): boolean {
  return (
    event.status !== 'cancelled' && now >= Date.parse(event.startsAt) && !hasEventEnded(event, now)
  );
}

function isSamePeriod(event: EventTimes, instant: number, period: 'date' | 'year'): boolean {
  return (
    formatInstant(event.startsAt, period, event.timeZone) ===
    formatInstant(instant, period, event.timeZone)
  );
}

function spansSeveralDays(event: EventTimes): boolean {
  return Date.parse(event.endsAt) - Date.parse(event.startsAt) > DAY_MS;
}

function formatDayRange(event: EventTimes, includesYear: boolean): string {
  // An end at midnight belongs to the day before it.
  const lastInstant = Date.parse(event.endsAt) - 1;
  const firstDay = formatInstant(event.startsAt, 'dayMonth', event.timeZone);
  const lastDay = formatInstant(lastInstant, includesYear ? 'date' : 'dayMonth', event.timeZone);
  return `${firstDay} – ${lastDay}`;
}

function formatUpcomingDay(event: EventTimes, now: number): string {
  if (isSamePeriod(event, now, 'date')) {
    const startHour = Number(formatInstant(event.startsAt, 'hour24', event.timeZone));
    return i18n.t(startHour >= EVENING_START_HOUR ? 'events.tonight' : 'events.today');
  }
  if (isSamePeriod(event, now + DAY_MS, 'date')) {
    return i18n.t('events.tomorrow');
  }
  const format = isSamePeriod(event, now, 'year') ? 'weekdayDayMonth' : 'weekdayDate';
  return formatInstant(event.startsAt, format, event.timeZone);
}

function formatStartTime(event: EventTimes): string | null {
  return event.isStartEstimated ? null : formatInstant(event.startsAt, 'time', event.timeZone);
}

/** The short date of a row, in the venue's time: "Tonight · 20:00" or "12 Dec 2026". */
export function formatEventDate(event: EventTimes, now: number): string {
  const hasEnded = hasEventEnded(event, now);
  if (spansSeveralDays(event)) {
    return formatDayRange(event, hasEnded || !isSamePeriod(event, now, 'year'));
  }
  if (hasEnded) {
    return formatInstant(event.startsAt, 'date', event.timeZone);
  }
  return joinDetails([formatUpcomingDay(event, now), formatStartTime(event)]);
}

/** The full date and times, in the venue's time. Estimated times are left out. */
export function formatEventSchedule(event: EventTimes): string {
  const startTime = formatStartTime(event);
  if (spansSeveralDays(event)) {
    return joinDetails([formatDayRange(event, true), startTime]);
  }
  const endTime = event.isEndEstimated ? null : formatInstant(event.endsAt, 'time', event.timeZone);
  const times = startTime && endTime ? `${startTime}–${endTime}` : startTime;
  return joinDetails([formatInstant(event.startsAt, 'weekdayDate', event.timeZone), times]);
}

/** The title, preceded by a concert's headliner if it is only a tour's name. */
export function formatEventTitle({
  title,
  type,
  artists,
}: Pick<EventCard, 'title' | 'type' | 'artists'>): string {
  const [headliner] = artists;
  if (
    type === 'festival' ||
    !headliner ||
    title.toLowerCase().includes(headliner.name.toLowerCase())
  ) {
    return title;
  }
  return `${headliner.name}: ${title}`;
}

export function formatVenue(venue: Pick<VenueSummary, 'name' | 'city'> | null): string {
  return joinDetails([venue?.name, venue?.city]);
}

/** Names the artists that the title does not name: "with Juno Park and Glass Harbour". */
export function formatSupportingArtists(
  event: Pick<EventCard, 'title' | 'artists' | 'artistCount'>,
): string | null {
  const names = event.artists
    .map((artist) => artist.name)
    .filter((name) => !event.title.includes(name));
  const totalCount = names.length + event.artistCount - event.artists.length;
  const [first, second] = names;

  if (first === undefined) {
    return null;
  }
  if (second === undefined) {
    return i18n.t('events.supportedBy.one', { first });
  }
  if (totalCount === 2) {
    return i18n.t('events.supportedBy.two', { first, second });
  }
  return i18n.t('events.supportedBy.many', { first, second, count: totalCount - 2 });
}

import type { EventCard } from '@/api/generated';
import { formatVenue } from '@/features/events/eventText';
import { i18n } from '@/i18n';
import type { Reminder } from '@/services/reminders';
import { formatInstant } from '@/utils/dates';

const LEAD_TIME_MS = 2 * 60 * 60 * 1000;

function buildReminder(event: EventCard): Reminder {
  const { title } = event;
  const time = formatInstant(event.startsAt, 'time', event.timeZone);
  return {
    eventId: event.id,
    title: event.isStartEstimated
      ? i18n.t('notifications.reminders.titleWithoutTime', { title })
      : i18n.t('notifications.reminders.title', { title, time }),
    body: i18n.t('notifications.reminders.body', { venue: formatVenue(event.venue) }),
    timestamp: Date.parse(event.startsAt) - LEAD_TIME_MS,
  };
}

/** Returns a reminder for each event that is still on and whose reminder time is after `now`. */
export function buildReminders(events: EventCard[], now: number): Reminder[] {
  return events
    .filter((event) => event.status !== 'cancelled')
    .map(buildReminder)
    .filter((reminder) => reminder.timestamp > now);
}

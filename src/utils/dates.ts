import { formattingLocale } from './locale';

const has12HourClock = new Intl.DateTimeFormat(formattingLocale, {
  hour: 'numeric',
}).resolvedOptions().hour12;
// A 24-hour clock pads the hour ("07:00") and a 12-hour clock does not ("7:00 AM").
const TIME_FORMAT = { hour: has12HourClock ? 'numeric' : '2-digit', minute: '2-digit' } as const;

const DATE_FORMATS = {
  time: TIME_FORMAT,
  hour24: { hour: '2-digit', hourCycle: 'h23' },
  day: { day: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDate: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  longDate: { day: 'numeric', month: 'long', year: 'numeric' },
  dateTime: { day: 'numeric', month: 'short', year: 'numeric', ...TIME_FORMAT },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  month: { month: 'long' },
  narrowMonth: { month: 'narrow' },
  monthYear: { month: 'long', year: 'numeric' },
  year: { year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateFormat = keyof typeof DATE_FORMATS;

// Constructing a formatter is slow on Hermes, and lists format a date per row.
const formatters = new Map<string, Intl.DateTimeFormat>();

/**
 * Formats an instant in `timeZone`, or in the device's zone without one. Event times take the
 * event's zone, and a `YYYY-MM-DD` string takes `UTC`.
 */
export function formatInstant(
  instant: string | number,
  format: DateFormat,
  timeZone?: string,
): string {
  const key = `${format}:${timeZone}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(formattingLocale, { ...DATE_FORMATS[format], timeZone });
    formatters.set(key, formatter);
  }
  return formatter.format(new Date(instant));
}

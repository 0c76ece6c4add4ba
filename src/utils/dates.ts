import { formattingLocale } from './locale';

const DATE_FORMATS = {
  time: { hour: 'numeric', minute: '2-digit' },
  hour24: { hour: '2-digit', hourCycle: 'h23' },
  day: { day: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDate: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  longDate: { day: 'numeric', month: 'long', year: 'numeric' },
  dateTime: { day: 'numeric', month: 'short', year: 'numeric', hour: 'numeric', minute: '2-digit' },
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

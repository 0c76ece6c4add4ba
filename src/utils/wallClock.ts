import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

export type WallClockMode = 'date' | 'time';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' } as const;
// No time zone changed its clocks on this day, so every time of day exists on it.
const REFERENCE_DATE = new Date(2001, 0, 10);

/** Converts `YYYY-MM-DD` or `HH:mm` to a `Date` that shows those values in the device's zone. */
export function parseWallClock(text: string, mode: WallClockMode): Date {
  return parse(text, PATTERNS[mode], REFERENCE_DATE);
}

export function formatWallClock(date: Date, mode: WallClockMode): string {
  return format(date, PATTERNS[mode]);
}

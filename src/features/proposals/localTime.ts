import { parse } from 'date-fns/parse';

import { formatWallClock } from '@/utils/wallClock';

// The locales are fixed, because the results are parsed and sent, not shown.

/** Returns `YYYY-MM-DD` in `timeZone`. */
export function formatLocalDate(instant: number, timeZone: string): string {
  const text = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
  }).format(instant);
  return formatWallClock(parse(text, 'M/d/yyyy', instant), 'date');
}

/** Returns `HH:mm` in `timeZone`. */
export function formatLocalTime(instant: number, timeZone: string): string {
  return new Intl.DateTimeFormat('en-GB', {
    timeZone,
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  }).format(instant);
}

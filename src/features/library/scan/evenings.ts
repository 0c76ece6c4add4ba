import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { ScannedAsset } from './scanIndex';
import { getEpochDay } from './timeWindows';

const DEGREES_PER_HOUR = 15;
// A day runs from 04:00 to 04:00, so that an encore after midnight stays with its evening.
const DAY_START_MS = 4 * millisecondsInHour;
const EVENING_START_MS = 17 * millisecondsInHour;

/**
 * The phone has no table of time zones by position. Solar time is within about two hours of the
 * clock, which is enough to tell an evening; without a position the phone's own zone stands in.
 */
function estimateUtcOffsetMs({ position, takenAt }: ScannedAsset): number {
  if (position) {
    return (position.lng / DEGREES_PER_HOUR) * millisecondsInHour;
  }
  return -new Date(takenAt).getTimezoneOffset() * millisecondsInMinute;
}

export function estimateEvening(asset: ScannedAsset): { epochDay: number; isEvening: boolean } {
  const localTimeMs = asset.takenAt + estimateUtcOffsetMs(asset);
  const epochDay = getEpochDay(localTimeMs - DAY_START_MS);
  return { epochDay, isEvening: localTimeMs - epochDay * millisecondsInDay >= EVENING_START_MS };
}

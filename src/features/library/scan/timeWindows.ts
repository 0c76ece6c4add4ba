import { millisecondsInDay } from 'date-fns/constants';

import { appendToGroup } from '@/utils/collections';

/** Epoch milliseconds. Both ends are inclusive. */
export interface TimeWindow {
  startMs: number;
  endMs: number;
}

/** Returns the number of whole UTC days since the epoch. */
export function getEpochDay(timeMs: number): number {
  return Math.floor(timeMs / millisecondsInDay);
}

/** Formats an epoch day as `YYYY-MM-DD`. */
export function formatEpochDay(epochDay: number): string {
  return new Date(epochDay * millisecondsInDay).toISOString().slice(0, 10);
}

/** Finds the windows that contain an instant without comparing it with all of them. */
export class TimeWindowIndex<Entry extends TimeWindow> {
  private readonly entriesByDay = new Map<number, Entry[]>();

  add(entry: Entry): void {
    for (let day = getEpochDay(entry.startMs); day <= getEpochDay(entry.endMs); day += 1) {
      appendToGroup(this.entriesByDay, day, entry);
    }
  }

  findContaining(timeMs: number): Entry[] {
    const entries = this.entriesByDay.get(getEpochDay(timeMs)) ?? [];
    return entries.filter((entry) => entry.startMs <= timeMs && timeMs <= entry.endMs);
  }
}

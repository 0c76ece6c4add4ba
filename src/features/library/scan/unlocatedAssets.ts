import { listAttendedEventWindows, type AttendedEventWindow } from '@/api/generated';
import { appendToGroup } from '@/utils/collections';

import { buildGeofenceWindow, type EventMatch } from './geofenceMatcher';
import type { ScannedAsset } from './scanIndex';
import { TimeWindowIndex, type TimeWindow } from './timeWindows';

export type EventSummary = Pick<
  AttendedEventWindow,
  'eventId' | 'title' | 'startsAt' | 'timeZone' | 'venueName' | 'city'
>;

/** Assets without a position that were taken during a show that the member attended. */
export interface UnlocatedAssetGroup {
  event: EventSummary;
  /** False while the only evidence of attendance is a match that awaits review. */
  isAttended: boolean;
  assets: ScannedAsset[];
}

interface EventWindow extends TimeWindow {
  event: EventSummary;
  isAttended: boolean;
}

/** The request says nothing about the library: the comparison happens on the phone. */
export async function fetchAttendedEvents(signal: AbortSignal): Promise<AttendedEventWindow[]> {
  const events: AttendedEventWindow[] = [];
  let cursor: string | undefined;
  do {
    const { data } = await listAttendedEventWindows({ query: { cursor }, signal });
    events.push(...data.items);
    cursor = data.nextCursor ?? undefined;
  } while (cursor);
  return events;
}

function selectNearestWindow(windows: EventWindow[], takenAt: number): EventWindow | undefined {
  const measureStartOffset = ({ event }: EventWindow): number =>
    Math.abs(Date.parse(event.startsAt) - takenAt);
  return windows.sort((first, second) => measureStartOffset(first) - measureStartOffset(second))[0];
}

export function groupUnlocatedAssets(
  assets: ScannedAsset[],
  attendedEvents: AttendedEventWindow[],
  matches: EventMatch[],
): UnlocatedAssetGroup[] {
  const windows = new TimeWindowIndex<EventWindow>();
  for (const event of attendedEvents) {
    const startMs = Date.parse(event.windowStartsAt);
    windows.add({ event, isAttended: true, startMs, endMs: Date.parse(event.windowEndsAt) });
  }
  const attendedEventIds = new Set(attendedEvents.map((event) => event.eventId));
  for (const { event } of matches) {
    if (!attendedEventIds.has(event.eventId)) {
      windows.add({ ...buildGeofenceWindow(event), isAttended: false });
    }
  }

  const assetsByWindow = new Map<EventWindow, ScannedAsset[]>();
  for (const asset of assets.filter(({ position }) => position === null)) {
    const window = selectNearestWindow(windows.findContaining(asset.takenAt), asset.takenAt);
    if (window) {
      appendToGroup(assetsByWindow, window, asset);
    }
  }
  return [...assetsByWindow].map(([{ event, isAttended }, groupAssets]) => ({
    event,
    isAttended,
    assets: groupAssets,
  }));
}

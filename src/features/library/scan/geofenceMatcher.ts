import { lookupGeofences, type GeofenceCandidate, type LookupCell } from '@/api/generated';
import { appendToGroup, splitIntoChunks } from '@/utils/collections';
import { calculateDistanceM } from '@/utils/geo';

import type { ScannedAsset } from './scanIndex';
import { formatEpochDay, getEpochDay, TimeWindowIndex, type TimeWindow } from './timeWindows';

const CELLS_PER_DEGREE = 4;
const MAX_CELLS_PER_REQUEST = 5000;

/** A show and the assets inside its geofence. */
export interface EventMatch {
  event: GeofenceCandidate;
  assets: ScannedAsset[];
}

export interface GeofenceWindow extends TimeWindow {
  event: GeofenceCandidate;
}

export function buildGeofenceWindow(event: GeofenceCandidate): GeofenceWindow {
  const { opensAt, closesAt } = event.geofence;
  return { event, startMs: Date.parse(opensAt), endMs: Date.parse(closesAt) };
}

/**
 * Returns the event whose geofence contains `asset`. The server makes the final choice among
 * several; the same order of preference here lets the review list predict it.
 */
export function findContainingEvent(
  asset: ScannedAsset,
  windows: TimeWindowIndex<GeofenceWindow>,
): GeofenceCandidate | undefined {
  const { position, takenAt } = asset;
  if (!position) {
    return undefined;
  }
  const measureStartOffset = (event: GeofenceCandidate): number =>
    Math.abs(Date.parse(event.startsAt) - takenAt);

  const candidates = windows
    .findContaining(takenAt)
    .map(({ event }) => ({ event, distanceM: calculateDistanceM(position, event.geofence) }))
    .filter(({ event, distanceM }) => distanceM <= event.geofence.radiusM)
    .sort(
      (first, second) =>
        Number(second.event.hasCheckin) - Number(first.event.hasCheckin) ||
        Number(second.event.isSaved) - Number(first.event.isSaved) ||
        first.distanceM - second.distanceM ||
        measureStartOffset(first.event) - measureStartOffset(second.event),
    );
  return candidates[0]?.event;
}

/**
 * Matches assets to shows on the phone. All that it sends is each distinct pair of UTC date and
 * 0.25-degree cell, once.
 */
export class GeofenceMatcher {
  readonly unmatchedAssets: ScannedAsset[] = [];
  private readonly requestedCellKeys = new Set<string>();
  private readonly eventsById = new Map<string, GeofenceCandidate>();
  private readonly windows = new TimeWindowIndex<GeofenceWindow>();
  private readonly assetsByEvent = new Map<GeofenceCandidate, ScannedAsset[]>();

  async addAssets(assets: ScannedAsset[], signal: AbortSignal): Promise<void> {
    for (const cells of splitIntoChunks(this.collectNewCells(assets), MAX_CELLS_PER_REQUEST)) {
      const { data } = await lookupGeofences({ body: { cells }, signal });
      data.items.forEach((event) => this.addEvent(event));
    }
    for (const asset of assets) {
      const event = findContainingEvent(asset, this.windows);
      if (event) {
        appendToGroup(this.assetsByEvent, event, asset);
      } else {
        this.unmatchedAssets.push(asset);
      }
    }
  }

  /** Returns the matches so far, in the order in which they were found. */
  getMatches(): EventMatch[] {
    return [...this.assetsByEvent].map(([event, assets]) => ({ event, assets: [...assets] }));
  }

  private addEvent(event: GeofenceCandidate): void {
    if (!this.eventsById.has(event.eventId)) {
      this.eventsById.set(event.eventId, event);
      this.windows.add(buildGeofenceWindow(event));
    }
  }

  private collectNewCells(assets: ScannedAsset[]): LookupCell[] {
    const cells: LookupCell[] = [];
    for (const { position, takenAt } of assets) {
      if (!position) {
        continue;
      }
      const epochDay = getEpochDay(takenAt);
      const latIndex = Math.floor(position.lat * CELLS_PER_DEGREE);
      const lngIndex = Math.floor(position.lng * CELLS_PER_DEGREE);
      const cellKey = `${epochDay} ${latIndex} ${lngIndex}`;
      if (!this.requestedCellKeys.has(cellKey)) {
        this.requestedCellKeys.add(cellKey);
        cells.push({ date: formatEpochDay(epochDay), latIndex, lngIndex });
      }
    }
    return cells;
  }
}

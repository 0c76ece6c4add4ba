import { appendToGroup } from '@/utils/collections';
import type { Position } from '@/utils/geo';

import { estimateEvening } from './evenings';
import type { ScannedAsset } from './scanIndex';

// A cell is about 110 m high, and a location is a cell with its eight neighbours.
const CELLS_PER_DEGREE = 1000;
const CELLS_PER_ROW = 360 * CELLS_PER_DEGREE;
const NEIGHBOR_OFFSETS = [-CELLS_PER_ROW, 0, CELLS_PER_ROW].flatMap((row) => [
  row - 1,
  row,
  row + 1,
]);

// A favourite venue recurs too, but only in the evening and weeks apart.
const MIN_DAYTIME_DAY_COUNT = 5;
const MIN_FREQUENT_DAY_COUNT = 6;
const FREQUENT_PERIOD_DAYS = 60;

function getCellKey({ lat, lng }: Position): number {
  return Math.floor(lat * CELLS_PER_DEGREE) * CELLS_PER_ROW + Math.floor(lng * CELLS_PER_DEGREE);
}

function hasFrequentVisits(days: Set<number>): boolean {
  const sortedDays = [...days].sort((first, second) => first - second);
  return sortedDays.some((day, index) => {
    const laterDay = sortedDays[index + MIN_FREQUENT_DAY_COUNT - 1];
    return laterDay !== undefined && laterDay - day <= FREQUENT_PERIOD_DAYS;
  });
}

function isVisitedLikeHome(assets: ScannedAsset[]): boolean {
  const days = new Set<number>();
  const daytimeDays = new Set<number>();
  for (const asset of assets) {
    const { epochDay, isEvening } = estimateEvening(asset);
    days.add(epochDay);
    if (!isEvening) {
      daytimeDays.add(epochDay);
    }
  }
  return daytimeDays.size >= MIN_DAYTIME_DAY_COUNT || hasFrequentVisits(days);
}

/** Returns a test for positions that recur in `assets` the way a home or a workplace does. */
export function createRecurringLocationCheck(
  assets: ScannedAsset[],
): (position: Position) => boolean {
  const assetsByCell = new Map<number, ScannedAsset[]>();
  for (const asset of assets) {
    if (asset.position) {
      appendToGroup(assetsByCell, getCellKey(asset.position), asset);
    }
  }

  // Most candidates are at the same few homes, which have the most assets.
  const resultsByCell = new Map<number, boolean>();
  return (position) => {
    const cellKey = getCellKey(position);
    let isRecurring = resultsByCell.get(cellKey);
    if (isRecurring === undefined) {
      isRecurring = isVisitedLikeHome(
        NEIGHBOR_OFFSETS.flatMap((offset) => assetsByCell.get(cellKey + offset) ?? []),
      );
      resultsByCell.set(cellKey, isRecurring);
    }
    return isRecurring;
  };
}

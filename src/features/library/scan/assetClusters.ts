import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { appendToGroup } from '@/utils/collections';
import { calculateDistanceM, type Position } from '@/utils/geo';

import { estimateEvening } from './evenings';
import { createRecurringLocationCheck } from './recurringLocations';
import type { ScannedAsset } from './scanIndex';
import { formatEpochDay } from './timeWindows';

const MAX_DISTANCE_M = 300;
const MAX_GAP_MS = 2 * millisecondsInHour;
// A burst of one subject takes seconds; a show goes on for longer.
const MIN_DURATION_MS = 20 * millisecondsInMinute;
const MIN_ASSET_COUNT = 5;
// Without a position an evening at home cannot be ruled out, so more evidence is needed.
const MIN_UNLOCATED_ASSET_COUNT = 10;

/** Evening assets from one location that may be a show. `assets` are oldest first. */
export interface AssetCluster {
  id: string;
  /** The local date on which the evening began, as `YYYY-MM-DD`. */
  date: string;
  position: Position | null;
  assets: ScannedAsset[];
}

interface AssetSequence {
  position: Position | null;
  startMs: number;
  endMs: number;
  assets: ScannedAsset[];
}

function canExtendSequence(sequence: AssetSequence, asset: ScannedAsset): boolean {
  if (asset.takenAt - sequence.endMs > MAX_GAP_MS) {
    return false;
  }
  if (!sequence.position || !asset.position) {
    return true;
  }
  return calculateDistanceM(sequence.position, asset.position) <= MAX_DISTANCE_M;
}

/** Splits one evening's assets wherever the member moved or stopped taking pictures. */
function splitIntoSequences(assets: ScannedAsset[]): AssetSequence[] {
  const sequences: AssetSequence[] = [];
  for (const asset of [...assets].sort((first, second) => first.takenAt - second.takenAt)) {
    const { position, takenAt } = asset;
    const sequence = sequences.at(-1);
    if (sequence && canExtendSequence(sequence, asset)) {
      sequence.position ??= position;
      sequence.endMs = takenAt;
      sequence.assets.push(asset);
    } else {
      sequences.push({ position, startMs: takenAt, endMs: takenAt, assets: [asset] });
    }
  }
  return sequences;
}

function isLongEnough({ position, startMs, endMs, assets }: AssetSequence): boolean {
  const minAssetCount = position ? MIN_ASSET_COUNT : MIN_UNLOCATED_ASSET_COUNT;
  return assets.length >= minAssetCount && endMs - startMs >= MIN_DURATION_MS;
}

/**
 * Clusters the evening assets among `candidates`, newest first. `libraryAssets` is the whole
 * library, which shows the locations that recur like a home.
 */
export function findAssetClusters(
  candidates: ScannedAsset[],
  libraryAssets: ScannedAsset[],
): AssetCluster[] {
  const assetsByDay = new Map<number, ScannedAsset[]>();
  for (const asset of candidates) {
    const { epochDay, isEvening } = estimateEvening(asset);
    if (isEvening) {
      appendToGroup(assetsByDay, epochDay, asset);
    }
  }

  const isRecurringLocation = createRecurringLocationCheck(libraryAssets);
  const clusters: AssetCluster[] = [];
  for (const [epochDay, eveningAssets] of assetsByDay) {
    const sequences = splitIntoSequences(eveningAssets).filter(isLongEnough);
    for (const { position, startMs, assets } of sequences) {
      if (!position || !isRecurringLocation(position)) {
        clusters.push({ id: String(startMs), date: formatEpochDay(epochDay), position, assets });
      }
    }
  }
  return clusters.sort((first, second) => second.date.localeCompare(first.date));
}

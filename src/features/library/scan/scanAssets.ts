import type { ScanServices } from '@/features/library/importContext';
import { splitIntoChunks } from '@/utils/collections';

import { GeofenceMatcher, type EventMatch } from './geofenceMatcher';
import {
  getScanIndex,
  readIndexEntries,
  type DatedAsset,
  type ScanIndexEntry,
  type ScannedAsset,
} from './scanIndex';

const READ_BATCH_SIZE = 50;
/** Shows appear in about this many steps, whatever the size of the library. */
const LOOKUP_STEP_COUNT = 16;

export interface ScanOptions {
  signal: AbortSignal;
  canReadPositions: boolean;
  onProgress?: (checkedCount: number, totalCount: number) => void;
  onMatches?: (matches: EventMatch[]) => void;
}

export interface AssetScan {
  scannedAssets: ScannedAsset[];
  matches: EventMatch[];
  unmatchedAssets: ScannedAsset[];
}

export type ScanIndexMap = ReadonlyMap<string, ScanIndexEntry>;

export async function loadScanIndex(services: ScanServices): Promise<ScanIndexMap> {
  const entries = await getScanIndex(services.recordStore).list();
  return new Map(entries.map((entry) => [entry.id, entry]));
}

function addPosition(asset: DatedAsset, position: ScannedAsset['position']): ScannedAsset {
  return { ...asset, position };
}

/** Splits `assets` into those whose position is known and those that need a native read. */
function applyScanIndex(
  assets: DatedAsset[],
  scanIndex: ScanIndexMap,
  canReadPositions: boolean,
): { knownAssets: ScannedAsset[]; unreadAssets: DatedAsset[] } {
  const knownAssets: ScannedAsset[] = [];
  const unreadAssets: DatedAsset[] = [];
  for (const asset of assets) {
    const entry = scanIndex.get(asset.id);
    if (entry?.modifiedAt === asset.modifiedAt) {
      knownAssets.push(addPosition(asset, entry.position));
    } else if (canReadPositions) {
      unreadAssets.push(asset);
    } else {
      // The index does not record this, so the asset is read once the permission is granted.
      knownAssets.push(addPosition(asset, null));
    }
  }
  return { knownAssets, unreadAssets };
}

async function readAndIndexAssets(
  services: ScanServices,
  assets: DatedAsset[],
): Promise<ScannedAsset[]> {
  const entries = await readIndexEntries(services.mediaLibrary, assets);
  await getScanIndex(services.recordStore).put(entries);
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  return assets.flatMap((asset) => {
    const entry = entriesById.get(asset.id);
    return entry ? [addPosition(asset, entry.position)] : [];
  });
}

/**
 * Finds the assets that lie inside a geofence. Every position read is stored in the scan index at
 * once, so a scan that was aborted or killed continues where it stopped.
 */
export async function scanAssets(
  services: ScanServices,
  assets: DatedAsset[],
  scanIndex: ScanIndexMap,
  { signal, canReadPositions, onProgress, onMatches }: ScanOptions,
): Promise<AssetScan> {
  const { knownAssets, unreadAssets } = applyScanIndex(assets, scanIndex, canReadPositions);
  const matcher = new GeofenceMatcher();
  const scannedBatches = [knownAssets];
  let checkedCount = knownAssets.length;

  onProgress?.(checkedCount, assets.length);
  await matcher.addAssets(knownAssets, signal);
  onMatches?.(matcher.getMatches());

  const stepSize = Math.max(Math.ceil(unreadAssets.length / LOOKUP_STEP_COUNT), READ_BATCH_SIZE);
  for (const stepAssets of splitIntoChunks(unreadAssets, stepSize)) {
    const readAssets: ScannedAsset[] = [];
    for (const batch of splitIntoChunks(stepAssets, READ_BATCH_SIZE)) {
      signal.throwIfAborted();
      readAssets.push(...(await readAndIndexAssets(services, batch)));
      checkedCount += batch.length;
      onProgress?.(checkedCount, assets.length);
    }
    await matcher.addAssets(readAssets, signal);
    onMatches?.(matcher.getMatches());
    scannedBatches.push(readAssets);
  }

  return {
    scannedAssets: scannedBatches.flat(),
    matches: matcher.getMatches(),
    unmatchedAssets: matcher.unmatchedAssets,
  };
}

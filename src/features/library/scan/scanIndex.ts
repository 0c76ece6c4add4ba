import type { ScanServices } from '@/features/library/importContext';
import type { LibraryAsset } from '@/services/mediaLibrary';
import type { RecordCollection, RecordStore } from '@/services/recordStore';
import type { Position } from '@/utils/geo';

const LIST_PAGE_SIZE = 5000;
const MIN_TAKEN_AT = Date.UTC(1900, 0);
const MAX_TAKEN_AT = Date.UTC(2100, 0);

/** An asset with a capture time, which is the least that a match needs. */
export interface DatedAsset extends LibraryAsset {
  takenAt: number;
}

export interface ScannedAsset extends DatedAsset {
  position: Position | null;
}

/** A position costs one native call, so it is read once per version of an asset. */
export interface ScanIndexEntry {
  id: string;
  modifiedAt: number | null;
  position: Position | null;
}

/** The index describes the phone's library, so every account on the phone shares it. */
export function getScanIndex(recordStore: RecordStore): RecordCollection<ScanIndexEntry> {
  return recordStore.getCollection('scan-index');
}

/** Lists every asset that has a capture time, newest first. */
export async function listDatedAssets(
  mediaLibrary: ScanServices['mediaLibrary'],
): Promise<DatedAsset[]> {
  // A photo taken between two pages shifts the offsets and repeats an asset.
  const assetsById = new Map<string, DatedAsset>();
  for (let offset = 0; ; offset += LIST_PAGE_SIZE) {
    const page = await mediaLibrary.listAssets({ offset, limit: LIST_PAGE_SIZE });
    for (const asset of page.filter(hasCaptureTime)) {
      assetsById.set(asset.id, asset);
    }
    if (page.length < LIST_PAGE_SIZE) {
      return [...assetsById.values()];
    }
  }
}

/** False also for a corrupt time, which would make the server refuse a whole batch of dates. */
export function hasCaptureTime(asset: LibraryAsset): asset is DatedAsset {
  return asset.takenAt !== null && asset.takenAt >= MIN_TAKEN_AT && asset.takenAt < MAX_TAKEN_AT;
}

/** Returns null for NaN, for values out of range and for (0, 0), which means "no fix". */
async function readPosition(
  mediaLibrary: ScanServices['mediaLibrary'],
  asset: LibraryAsset,
): Promise<Position | null> {
  const position = await mediaLibrary.getPosition(asset);
  if (!position || (position.lat === 0 && position.lng === 0)) {
    return null;
  }
  return Math.abs(position.lat) <= 90 && Math.abs(position.lng) <= 180 ? position : null;
}

/** Leaves out an asset that cannot be read, such as a deleted one, so the next scan retries it. */
export async function readIndexEntries(
  mediaLibrary: ScanServices['mediaLibrary'],
  assets: LibraryAsset[],
): Promise<ScanIndexEntry[]> {
  const results = await Promise.allSettled(
    assets.map(async (asset) => ({
      id: asset.id,
      modifiedAt: asset.modifiedAt,
      position: await readPosition(mediaLibrary, asset),
    })),
  );
  return results.filter((result) => result.status === 'fulfilled').map((result) => result.value);
}

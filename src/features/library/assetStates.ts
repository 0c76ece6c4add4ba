import type { LibraryAsset } from '@/services/mediaLibrary';
import type { RecordCollection } from '@/services/recordStore';

import type { ScanContext } from './importContext';

/**
 * What one account has done with a library asset:
 * - `seen`: auto-archive has checked it, or it predates auto-archive.
 * - `skipped`: the member declined it. Only a geofence match in a manual scan offers it again.
 * - `imported`: it entered the upload queue.
 */
export interface AssetState {
  id: string;
  modifiedAt: number | null;
  status: 'seen' | 'skipped' | 'imported';
}

export type AssetStateMap = ReadonlyMap<string, AssetState>;

export function getAssetStateCollection({
  services,
  userId,
}: ScanContext): RecordCollection<AssetState> {
  return services.recordStore.getCollection(`asset-states:${userId}`);
}

export async function loadAssetStates(context: ScanContext): Promise<AssetStateMap> {
  const states = await getAssetStateCollection(context).list();
  return new Map(states.map((state) => [state.id, state]));
}

export function saveAssetStates(
  context: ScanContext,
  assets: Pick<LibraryAsset, 'id' | 'modifiedAt'>[],
  status: AssetState['status'],
): Promise<void> {
  const states = assets.map(({ id, modifiedAt }) => ({ id, modifiedAt, status }));
  return getAssetStateCollection(context).put(states);
}

/** False again after an edit, because the asset can then have new bytes. */
export function isImported(asset: LibraryAsset, states: AssetStateMap): boolean {
  const state = states.get(asset.id);
  return state?.status === 'imported' && state.modifiedAt === asset.modifiedAt;
}

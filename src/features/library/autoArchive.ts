import { getImportPreferences, updateImportPreferences } from '@/stores/importPreferencesStore';

import { isImported, loadAssetStates, saveAssetStates, type AssetStateMap } from './assetStates';
import type { ImportContext } from './importContext';
import { canReadLibrary } from './libraryPermission';
import { loadScanIndex, scanAssets } from './scan/scanAssets';
import { listDatedAssets, type DatedAsset } from './scan/scanIndex';
import { enqueueMatches } from './uploads/uploadQueue';

/**
 * An asset is new by its ID, not by its capture time, so an old photo that arrives today counts.
 * An imported asset also counts after an edit; the checksum tells whether its bytes changed.
 */
function isNewAsset(asset: DatedAsset, states: AssetStateMap): boolean {
  const state = states.get(asset.id);
  return state === undefined || (state.status === 'imported' && !isImported(asset, states));
}

/** Older assets are for a manual scan, which the member reviews before anything is uploaded. */
async function recordBaseline(
  context: ImportContext,
  assets: DatedAsset[],
  enabledAt: number,
): Promise<void> {
  const states = await loadAssetStates(context);
  const olderAssets = assets.filter(({ id, takenAt }) => takenAt < enabledAt && !states.has(id));
  await saveAssetStates(context, olderAssets, 'seen');
  if (getImportPreferences(context.userId).autoArchive?.enabledAt === enabledAt) {
    updateImportPreferences(context.userId, { autoArchive: { enabledAt, hasBaseline: true } });
  }
}

/** Queues the concert photos among the assets that arrived since the last run. */
export async function archiveNewAssets(context: ImportContext, signal: AbortSignal): Promise<void> {
  const { services, userId } = context;
  const { autoArchive } = getImportPreferences(userId);
  const permission = await services.mediaLibrary.getPermission();
  if (!autoArchive || !canReadLibrary(permission) || !permission.canReadPositions) {
    return;
  }

  const assets = await listDatedAssets(services.mediaLibrary);
  signal.throwIfAborted();
  if (!autoArchive.hasBaseline) {
    await recordBaseline(context, assets, autoArchive.enabledAt);
  }
  const states = await loadAssetStates(context);
  const newAssets = assets.filter((asset) => isNewAsset(asset, states));
  if (newAssets.length === 0) {
    return;
  }

  const scanIndex = await loadScanIndex(services);
  const { matches, unmatchedAssets } = await scanAssets(services, newAssets, scanIndex, {
    signal,
    canReadPositions: true,
  });
  signal.throwIfAborted();
  await enqueueMatches(context, matches);
  await saveAssetStates(context, unmatchedAssets, 'seen');
}

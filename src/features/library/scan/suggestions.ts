import { saveAssetStates } from '@/features/library/assetStates';
import type { ImportContext } from '@/features/library/importContext';
import { enqueueAssets } from '@/features/library/uploads/uploadQueue';

import type { AssetCluster } from './assetClusters';
import type { ScannedAsset } from './scanIndex';
import { useScanStore } from './scanSession';
import type { UnlocatedAssetGroup } from './unlocatedAssets';

export function findUnlocatedGroup(eventId: string): UnlocatedAssetGroup | undefined {
  return useScanStore.getState().unlocatedGroups.find(({ event }) => event.eventId === eventId);
}

export function findCluster(clusterId: string): AssetCluster | undefined {
  return useScanStore.getState().clusters.find(({ id }) => id === clusterId);
}

/** Takes a suggestion off the list for good. `assets` is its whole `assets` array. */
export async function dismissSuggestion(
  context: ImportContext,
  assets: ScannedAsset[],
): Promise<void> {
  await saveAssetStates(context, assets, 'skipped');
  removeSuggestion(assets);
}

/** Assigns the selected assets of a suggestion to `event` by hand and skips the rest. */
export async function acceptSuggestion(
  context: ImportContext,
  assets: ScannedAsset[],
  selectedIds: ReadonlySet<string>,
  event: { id: string; title: string },
): Promise<void> {
  await enqueueAssets(context, 'scan', [
    { event: { ...event, isManual: true }, assets: assets.filter(({ id }) => selectedIds.has(id)) },
  ]);
  await saveAssetStates(
    context,
    assets.filter(({ id }) => !selectedIds.has(id)),
    'skipped',
  );
  removeSuggestion(assets);
}

function removeSuggestion(assets: ScannedAsset[]): void {
  useScanStore.setState(({ unlocatedGroups, clusters }) => ({
    unlocatedGroups: unlocatedGroups.filter((group) => group.assets !== assets),
    clusters: clusters.filter((cluster) => cluster.assets !== assets),
  }));
}

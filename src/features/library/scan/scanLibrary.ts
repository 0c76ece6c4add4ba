import { isImported, loadAssetStates, type AssetStateMap } from '@/features/library/assetStates';
import type { ScanContext } from '@/features/library/importContext';

import { findAssetClusters, type AssetCluster } from './assetClusters';
import type { EventMatch } from './geofenceMatcher';
import { loadScanIndex, scanAssets, type ScanIndexMap, type ScanOptions } from './scanAssets';
import { getScanIndex, listDatedAssets, type DatedAsset, type ScannedAsset } from './scanIndex';
import {
  fetchAttendedEvents,
  groupUnlocatedAssets,
  type UnlocatedAssetGroup,
} from './unlocatedAssets';

export interface LibraryScan {
  matches: EventMatch[];
  unlocatedGroups: UnlocatedAssetGroup[];
  clusters: AssetCluster[];
  hasPositions: boolean;
}

function removeImportedAssets(matches: EventMatch[], states: AssetStateMap): EventMatch[] {
  return matches
    .map(({ event, assets }) => ({
      event,
      assets: assets.filter((asset) => !isImported(asset, states)),
    }))
    .filter(({ assets }) => assets.length > 0);
}

/** A suggestion that the member accepted or declined is not made again. */
function canSuggest(asset: ScannedAsset, states: AssetStateMap): boolean {
  const status = states.get(asset.id)?.status ?? 'seen';
  return status === 'seen' && !asset.isScreenshot;
}

function listRemovedAssetIds(scanIndex: ScanIndexMap, assets: DatedAsset[]): string[] {
  const assetIds = new Set(assets.map((asset) => asset.id));
  return [...scanIndex.keys()].filter((id) => !assetIds.has(id));
}

/** Scans the whole library for shows and suggestions. It uploads nothing. */
export async function scanLibrary(
  context: ScanContext,
  options: ScanOptions,
): Promise<LibraryScan> {
  const { services } = context;
  const [assets, scanIndex, states] = await Promise.all([
    listDatedAssets(services.mediaLibrary),
    loadScanIndex(services),
    loadAssetStates(context),
  ]);
  await getScanIndex(services.recordStore).remove(listRemovedAssetIds(scanIndex, assets));

  const { scannedAssets, matches, unmatchedAssets } = await scanAssets(
    services,
    assets,
    scanIndex,
    { ...options, onMatches: (found) => options.onMatches?.(removeImportedAssets(found, states)) },
  );
  const newMatches = removeImportedAssets(matches, states);

  const candidates = unmatchedAssets.filter((asset) => canSuggest(asset, states));
  const attendedEvents = await fetchAttendedEvents(options.signal);
  const unlocatedGroups = groupUnlocatedAssets(candidates, attendedEvents, newMatches);
  const groupedAssets = new Set(unlocatedGroups.flatMap((group) => group.assets));
  const clusterCandidates = candidates.filter((asset) => !groupedAssets.has(asset));

  return {
    matches: newMatches,
    unlocatedGroups,
    clusters: findAssetClusters(clusterCandidates, scannedAssets),
    hasPositions: scannedAssets.some((asset) => asset.position !== null),
  };
}

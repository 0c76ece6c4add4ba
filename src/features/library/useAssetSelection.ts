import { useState } from 'react';

import type { LibraryAsset } from '@/services/mediaLibrary';

export interface AssetSelection {
  selectedIds: ReadonlySet<string>;
  toggleAsset: (assetId: string) => void;
  selectAssets: (assets: LibraryAsset[]) => void;
}

function collectIds(assets: LibraryAsset[]): Set<string> {
  return new Set(assets.map(({ id }) => id));
}

export function useAssetSelection(initialAssets: LibraryAsset[] = []): AssetSelection {
  const [selectedIds, setSelectedIds] = useState(() => collectIds(initialAssets));

  function toggleAsset(assetId: string): void {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(assetId)) {
        nextIds.add(assetId);
      }
      return nextIds;
    });
  }

  return { selectedIds, toggleAsset, selectAssets: (assets) => setSelectedIds(collectIds(assets)) };
}

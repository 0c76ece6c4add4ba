import type { LibraryPermission, MediaLibraryService } from '@/services/mediaLibrary';

import { buildSampleAssets, type FakeAsset } from '../library/sampleAssets';
import { drawSamplePicture } from '../library/samplePictures';
import { createFakeStore } from './createFakeStore';

interface FakeMediaLibraryState {
  access: LibraryPermission['access'];
  /** What the member answers when the system asks. */
  promptAnswer: LibraryPermission['access'];
  canReadPositions: boolean;
  /** Under limited access, only the first `limitedAssetCount` assets are visible. */
  limitedAssetCount: number;
  /** How long reading a position takes, so that a scan can be watched. */
  readDelayMs: number;
  assets: FakeAsset[];
  savedFileNames: string[];
}

export const useFakeMediaLibraryStore = createFakeStore<FakeMediaLibraryState>('mediaLibrary', {
  access: 'full',
  promptAnswer: 'full',
  canReadPositions: true,
  limitedAssetCount: 3,
  readDelayMs: 300,
  assets: buildSampleAssets(Date.now()),
  savedFileNames: [],
});

function getPermission(): LibraryPermission {
  const { access, canReadPositions } = useFakeMediaLibraryStore.getState();
  return { access, canReadPositions, canAskAgain: access === 'undetermined' };
}

function listVisibleAssets(): FakeAsset[] {
  const { access, assets, limitedAssetCount } = useFakeMediaLibraryStore.getState();
  if (access === 'denied' || access === 'undetermined') {
    throw new Error(`The library cannot be read with access=${access}`);
  }
  return access === 'limited' ? assets.slice(0, limitedAssetCount) : assets;
}

function findAsset(assetId: string): FakeAsset | undefined {
  return useFakeMediaLibraryStore.getState().assets.find(({ id }) => id === assetId);
}

function getAsset(assetId: string): FakeAsset {
  const asset = findAsset(assetId);
  if (!asset) {
    throw new Error(`The library has no asset with id=${assetId}`);
  }
  return asset;
}

export function addFakeAssets(assets: FakeAsset[]): void {
  useFakeMediaLibraryStore.setState((state) => ({ assets: [...assets, ...state.assets] }));
}

export const fakeMediaLibrary: MediaLibraryService = {
  getPermission: async () => getPermission(),

  async requestPermission() {
    useFakeMediaLibraryStore.setState(({ access, promptAnswer }) => ({
      access: access === 'undetermined' ? promptAnswer : access,
    }));
    return getPermission();
  },

  async selectAccessibleAssets() {
    useFakeMediaLibraryStore.setState(({ limitedAssetCount }) => ({
      limitedAssetCount: limitedAssetCount * 4,
    }));
  },

  subscribe: (listener) => useFakeMediaLibraryStore.subscribe(listener),

  async listAssets({ offset, limit }) {
    return [...listVisibleAssets()]
      .sort((first, second) => (second.takenAt ?? 0) - (first.takenAt ?? 0))
      .slice(offset, offset + limit)
      .map((asset) => ({
        id: asset.id,
        kind: asset.kind ?? 'photo',
        takenAt: asset.takenAt,
        modifiedAt: asset.modifiedAt ?? asset.takenAt,
        durationS: asset.durationS ?? null,
        isScreenshot: asset.isScreenshot ?? false,
      }));
  },

  async getPosition({ id }) {
    const { canReadPositions, readDelayMs } = useFakeMediaLibraryStore.getState();
    await new Promise((resolve) => setTimeout(resolve, readDelayMs));
    return canReadPositions ? getAsset(id).position : null;
  },

  getPreviewUri(assetId) {
    const asset = findAsset(assetId);
    const isPhotoFile = asset?.kind !== 'video' && asset?.fileUri !== undefined;
    return isPhotoFile ? String(asset.fileUri) : drawSamplePicture(assetId, asset?.scene);
  },

  async getFileUri(assetId) {
    const asset = getAsset(assetId);
    return asset.fileUri ?? drawSamplePicture(assetId, asset.scene);
  },

  async saveFile({ fileName }) {
    if (getPermission().access === 'denied') {
      return false;
    }
    useFakeMediaLibraryStore.setState(({ savedFileNames }) => ({
      savedFileNames: [...savedFileNames, fileName],
    }));
    return true;
  },
};

import { File, Paths } from 'expo-file-system';
import * as MediaLibrary from 'expo-media-library';
import { PermissionsAndroid, Platform } from 'react-native';

import type { LibraryAsset, LibraryPermission, MediaLibraryService } from '@/services/mediaLibrary';

const { Asset, AssetField, MediaSubtype, MediaType, PermissionStatus, Query } = MediaLibrary;

// The default also asks for audio, which the manifest does not declare.
const GRANULAR_PERMISSIONS: MediaLibrary.GranularPermission[] = ['photo', 'video'];
const FIRST_API_LEVEL_WITH_MEDIA_LOCATION = 29;
const FIRST_API_LEVEL_WITHOUT_WRITE_PERMISSION = 30;

async function checkPositionAccess(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version >= FIRST_API_LEVEL_WITH_MEDIA_LOCATION) {
    return PermissionsAndroid.check('android.permission.ACCESS_MEDIA_LOCATION');
  }
  return true;
}

async function requestWriteAccess(): Promise<boolean> {
  // There the library's write-only request asks to read positions, which saving does not need.
  if (Platform.OS === 'android' && Platform.Version >= FIRST_API_LEVEL_WITHOUT_WRITE_PERMISSION) {
    return true;
  }
  return (await MediaLibrary.requestPermissionsAsync(true, GRANULAR_PERMISSIONS)).granted;
}

function convertAccess(response: MediaLibrary.PermissionResponse): LibraryPermission['access'] {
  if (response.granted) {
    return response.accessPrivileges === 'limited' ? 'limited' : 'full';
  }
  return response.status === PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
}

async function convertPermission(
  response: MediaLibrary.PermissionResponse,
): Promise<LibraryPermission> {
  return {
    access: convertAccess(response),
    canAskAgain: response.canAskAgain,
    canReadPositions: await checkPositionAccess(),
  };
}

function convertAsset(metadata: MediaLibrary.AssetMetadata): LibraryAsset {
  const isVideo = metadata.mediaType === MediaType.VIDEO;
  return {
    id: metadata.id,
    kind: isVideo ? 'video' : 'photo',
    takenAt: metadata.creationTime,
    modifiedAt: metadata.modificationTime,
    durationS: isVideo && metadata.duration !== null ? metadata.duration / 1000 : null,
    // Android has no subtypes, and names its screenshots instead.
    isScreenshot:
      metadata.mediaSubtypes?.includes(MediaSubtype.SCREENSHOT) ??
      /^screenshot/i.test(metadata.filename ?? ''),
  };
}

export const deviceMediaLibrary: MediaLibraryService = {
  async getPermission() {
    return convertPermission(await MediaLibrary.getPermissionsAsync(false, GRANULAR_PERMISSIONS));
  },

  async requestPermission() {
    const response = await MediaLibrary.requestPermissionsAsync(false, GRANULAR_PERMISSIONS);
    return convertPermission(response);
  },

  selectAccessibleAssets: () => MediaLibrary.presentPermissionsPicker(),

  subscribe(listener) {
    const subscription = MediaLibrary.addListener(listener);
    return () => subscription.remove();
  },

  async listAssets({ offset, limit }) {
    const metadata = await new Query()
      .within(AssetField.MEDIA_TYPE, [MediaType.IMAGE, MediaType.VIDEO])
      .orderBy({ key: AssetField.CREATION_TIME, ascending: false })
      .offset(offset)
      .limit(limit)
      .exeForMetadata();
    return metadata.map(convertAsset);
  },

  async getPosition(asset) {
    // Android reads positions from EXIF, which a video does not have.
    if (Platform.OS === 'android' && asset.kind === 'video') {
      return null;
    }
    const location = await new Asset(asset.id).getLocation();
    return location && { lat: location.latitude, lng: location.longitude };
  },

  // An asset ID is a ph:// or content:// URI, and expo-image loads both.
  getPreviewUri: (assetId) => assetId,

  getFileUri: (assetId) => new Asset(assetId).getUri(),

  async saveFile({ url, headers, fileName }) {
    if (!(await requestWriteAccess())) {
      return false;
    }
    const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), {
      headers,
      idempotent: true,
    });
    try {
      await Asset.create(file.uri);
    } finally {
      file.delete();
    }
    return true;
  },
};

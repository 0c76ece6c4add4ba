import { File } from 'expo-file-system';
import * as MediaLibrary from 'expo-media-library';
import { PermissionsAndroid, Platform } from 'react-native';

import { deviceMediaLibrary } from '@/services/adapters/mediaLibrary';
import { createScannedAsset } from '@test/fixtures/library';

const mockQuery = {
  within: jest.fn().mockReturnThis(),
  orderBy: jest.fn().mockReturnThis(),
  offset: jest.fn().mockReturnThis(),
  limit: jest.fn().mockReturnThis(),
  exeForMetadata: jest.fn(),
};
const mockDownloadedFile = { uri: 'file:///cache/show.heic', delete: jest.fn() };

jest.mock('expo-media-library', () => ({
  AssetField: { MEDIA_TYPE: 'mediaType', CREATION_TIME: 'creationTime' },
  MediaType: { IMAGE: 'image', VIDEO: 'video' },
  MediaSubtype: { SCREENSHOT: 'screenshot' },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  Query: jest.fn(() => mockQuery),
  Asset: Object.assign(
    jest.fn(() => ({ getLocation: async () => ({ latitude: -34.6, longitude: -58.4 }) })),
    { create: jest.fn() },
  ),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn(async () => mockDownloadedFile) }),
}));

const remoteFile = {
  url: 'https://api.test/original',
  headers: { Authorization: 'Bearer a' },
  fileName: 'show.heic',
};

function arrangePermission(response: object) {
  jest.mocked(MediaLibrary.getPermissionsAsync).mockResolvedValue(response as never);
  jest.mocked(MediaLibrary.requestPermissionsAsync).mockResolvedValue(response as never);
}

async function convertMetadata(metadata: object) {
  mockQuery.exeForMetadata.mockResolvedValue([
    {
      id: 'asset',
      mediaType: 'image',
      filename: 'IMG_1.jpg',
      duration: null,
      creationTime: 1,
      modificationTime: 2,
      ...metadata,
    },
  ]);
  const [asset] = await deviceMediaLibrary.listAssets({ offset: 300, limit: 150 });
  return asset;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
});

it.each([
  [{ granted: true, accessPrivileges: 'all' }, 'full'],
  [{ granted: true, accessPrivileges: 'limited' }, 'limited'],
  [{ granted: false, status: 'denied' }, 'denied'],
  [{ granted: false, status: 'undetermined' }, 'undetermined'],
])('maps the permission %j to %s', async (response, expected) => {
  arrangePermission(response);

  expect(await deviceMediaLibrary.getPermission()).toMatchObject({ access: expected });
});

it('asks for photos and videos, not audio', async () => {
  arrangePermission({ granted: true });

  await deviceMediaLibrary.requestPermission();

  expect(MediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(false, ['photo', 'video']);
});

it('needs the media location permission only on Android', async () => {
  arrangePermission({ granted: true });

  const { canReadPositions } = await deviceMediaLibrary.getPermission();

  expect(canReadPositions).toBe(Platform.OS === 'ios');
});

it('pages by offset, newest first', async () => {
  await convertMetadata({});

  expect(mockQuery.orderBy).toHaveBeenCalledWith({ key: 'creationTime', ascending: false });
  expect(mockQuery.offset).toHaveBeenCalledWith(300);
  expect(mockQuery.limit).toHaveBeenCalledWith(150);
});

it('converts a video’s duration from milliseconds', async () => {
  expect(await convertMetadata({ mediaType: 'video', duration: 90_500 })).toMatchObject({
    kind: 'video',
    durationS: 90.5,
  });
});

it('gives a photo no duration', async () => {
  expect(await convertMetadata({ duration: 0 })).toMatchObject({ kind: 'photo', durationS: null });
});

it.each([
  [{ mediaSubtypes: ['screenshot'] }, true],
  [{ mediaSubtypes: ['livePhoto'] }, false],
  [{ filename: 'Screenshot_20240713.png' }, true],
  [{ filename: null }, false],
])('marks %j as isScreenshot=%s', async (metadata, expected) => {
  expect(await convertMetadata(metadata)).toMatchObject({ isScreenshot: expected });
});

it('reads a photo’s position', async () => {
  expect(await deviceMediaLibrary.getPosition(createScannedAsset())).toEqual({
    lat: -34.6,
    lng: -58.4,
  });
});

it('reads a video’s position only on iOS', async () => {
  const position = await deviceMediaLibrary.getPosition(createScannedAsset({ kind: 'video' }));

  expect(position !== null).toBe(Platform.OS === 'ios');
});

it('saves a download to the library and deletes the temporary copy', async () => {
  arrangePermission({ granted: true });

  await deviceMediaLibrary.saveFile(remoteFile);

  expect(MediaLibrary.Asset.create).toHaveBeenCalledWith(mockDownloadedFile.uri);
  expect(mockDownloadedFile.delete).toHaveBeenCalled();
});

it('downloads nothing when saving is refused', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(29);
  arrangePermission({ granted: false });

  expect(await deviceMediaLibrary.saveFile(remoteFile)).toBe(false);
  expect(File.downloadFileAsync).not.toHaveBeenCalled();
});

it('saves without a permission only on Android 11 and later', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);
  arrangePermission({ granted: false });

  expect(await deviceMediaLibrary.saveFile(remoteFile)).toBe(Platform.OS === 'android');
});

import { launchImageLibraryAsync } from 'expo-image-picker';

import { deviceImagePicker } from '@/services/adapters/imagePicker';

const mockFileUris = new Set<string>();

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
}));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'documents' },
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: jest.fn((...segments: string[]) => {
    const uri = segments.join('/');
    return {
      uri,
      extension: uri.slice(uri.lastIndexOf('.')),
      exists: mockFileUris.has(uri),
      delete: () => mockFileUris.delete(uri),
      move: async (target: { uri: string }) => mockFileUris.add(target.uri).delete(uri),
    };
  }),
}));

beforeEach(() => {
  mockFileUris.clear();
  mockFileUris.add('cache/clip.mov');
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'cache/clip.mov', type: 'video', duration: 1500, width: 1, height: 1 }],
  });
});

it('converts a video’s duration from milliseconds', async () => {
  expect(await deviceImagePicker.pickFiles()).toMatchObject([{ kind: 'video', durationS: 1.5 }]);
});

it('asks for the original bytes', async () => {
  await deviceImagePicker.pickFiles();

  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ quality: 1, preferredAssetRepresentationMode: 'current' }),
  );
});

it('moves a picked file out of the cache', async () => {
  const [file] = await deviceImagePicker.pickFiles();

  expect([...mockFileUris]).toEqual(['documents/picked-files/uuid.mov']);
  expect(deviceImagePicker.getFileUri(file.id)).toBe('documents/picked-files/uuid.mov');
});

it('deletes its copy', async () => {
  const [file] = await deviceImagePicker.pickFiles();

  deviceImagePicker.deleteFile(file.id);

  expect([...mockFileUris]).toEqual([]);
});

it('returns no files when the member cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceImagePicker.pickFiles()).toEqual([]);
});

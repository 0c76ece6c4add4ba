import { File } from 'expo-file-system';

import { deviceFileDownloader } from '@/services/adapters/fileDownloader';

const mockDirectory = { exists: true, create: jest.fn(), delete: jest.fn() };

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn(() => mockDirectory),
  File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn() }),
}));

const downloadFileAsync = jest.mocked(File.downloadFileAsync);
const request = {
  url: 'https://api.test/me/export',
  headers: { Authorization: 'Bearer token' },
  fileName: 'export.zip',
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

it('reports progress in bytes and returns the file’s URI', async () => {
  downloadFileAsync.mockImplementation(async (_url, _destination, options) => {
    options?.onProgress?.({ bytesWritten: 2048, totalBytes: -1 });
    return { uri: 'file:///cache/downloads/export.zip' } as File;
  });

  const uri = await deviceFileDownloader.downloadFile(request);

  expect(uri).toBe('file:///cache/downloads/export.zip');
  expect(request.onProgress).toHaveBeenCalledWith(2048);
});

it('deletes a partial file when the download fails', async () => {
  downloadFileAsync.mockImplementation(() => {
    mockDirectory.delete.mockClear();
    return Promise.reject(new Error('disk full'));
  });

  await expect(deviceFileDownloader.downloadFile(request)).rejects.toThrow('disk full');

  expect(mockDirectory.delete).toHaveBeenCalledTimes(1);
});

import type { UploadOptions } from 'expo-file-system';
import { AppState, type AppStateStatus } from 'react-native';

import { deviceUploader, INACTIVITY_TIMEOUT_MS } from '@/services/adapters/uploader';

const mockFile = { size: 2048, digest: jest.fn(async () => 'abc123'), upload: jest.fn() };

jest.mock('expo-file-system', () => ({
  UploadType: { MULTIPART: 1 },
  File: jest.fn(() => mockFile),
}));

function startUpload(signal = new AbortController().signal) {
  const onProgress = jest.fn();
  const response = deviceUploader.upload({
    url: 'https://api.test/media',
    fileUri: 'file:///photo.jpg',
    fields: { source: 'pick' },
    headers: { Authorization: 'Bearer a' },
    signal,
    onProgress,
  });
  const options: Required<UploadOptions> = mockFile.upload.mock.lastCall[1];
  return { response, options, onProgress };
}

function changeAppState(state: AppStateStatus) {
  AppState.currentState = state;
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
}

beforeEach(() => {
  AppState.currentState = 'active';
  jest.useFakeTimers();
  mockFile.upload.mockReturnValue(new Promise(() => {}));
});

it('reports the size and the SHA-256 digest', async () => {
  expect(await deviceUploader.inspectFile('file:///photo.jpg')).toEqual({
    sizeBytes: 2048,
    sha256: 'abc123',
  });
  expect(mockFile.digest).toHaveBeenCalledWith('SHA-256');
});

it('sends the file, the fields and the headers as a multipart form', () => {
  expect(startUpload().options).toMatchObject({
    uploadType: 1,
    fieldName: 'file',
    parameters: { source: 'pick' },
    headers: { Authorization: 'Bearer a' },
  });
});

it('resolves for an error status', async () => {
  mockFile.upload.mockResolvedValue({ status: 413, body: '{}', headers: {} });

  expect(await startUpload().response).toEqual({ status: 413, body: '{}' });
});

it('reports progress as a fraction', () => {
  const { options, onProgress } = startUpload();

  options.onProgress({ bytesSent: 512, totalBytes: 2048 });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it('aborts after the inactivity timeout', () => {
  const { options } = startUpload();

  jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS);

  expect(options.signal.aborted).toBe(true);
});

it('lets a slow upload run for as long as it makes progress', () => {
  const { options } = startUpload();

  for (let bytesSent = 1; bytesSent <= 10; bytesSent += 1) {
    jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS - 1000);
    options.onProgress({ bytesSent, totalBytes: 2048 });
  }

  expect(options.signal.aborted).toBe(false);
});

it('aborts when the caller aborts', () => {
  const controller = new AbortController();
  const { options } = startUpload(controller.signal);

  controller.abort();

  expect(options.signal.aborted).toBe(true);
});

it('does not count time in the background as inactivity', () => {
  const { options } = startUpload();
  changeAppState('background');
  jest.advanceTimersByTime(10 * INACTIVITY_TIMEOUT_MS);

  changeAppState('active');
  jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS - 1);

  expect(options.signal.aborted).toBe(false);
});

it('aborts an upload that is still inactive after the return to the foreground', () => {
  const { options } = startUpload();
  changeAppState('background');
  jest.advanceTimersByTime(10 * INACTIVITY_TIMEOUT_MS);

  changeAppState('active');
  jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS);

  expect(options.signal.aborted).toBe(true);
});

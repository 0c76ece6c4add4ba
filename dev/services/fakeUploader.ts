import axios from 'axios';

import { client } from '@/api/generated/client.gen';
import type { UploaderService, UploadRequest, UploadResponse } from '@/services/uploader';

import { createFakeStore } from './createFakeStore';

const DEFAULT_SIZE_BYTES = 3_000_000;

export const useFakeUploaderStore = createFakeStore<{
  sizeBytesByUri: Partial<Record<string, number>>;
}>('uploader', { sizeBytesByUri: {} });

/** Posts through the app's transport, so that the fake network and the fake API apply. */
export async function postThroughTransport(
  { url, headers, signal, onProgress }: UploadRequest,
  data: object,
): Promise<UploadResponse> {
  const response = await axios
    .post<unknown>(url, data, {
      adapter: client.getConfig().adapter,
      headers,
      signal,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    })
    .catch((error: unknown) => {
      if (axios.isAxiosError(error) && error.response) {
        return error.response;
      }
      throw error;
    });
  return { status: response.status, body: JSON.stringify(response.data) };
}

/** Reads no file: a URI stands for its content, in the checksum and in the `file` field. */
export const fakeUploader: UploaderService = {
  inspectFile: async (fileUri) => ({
    sizeBytes: useFakeUploaderStore.getState().sizeBytesByUri[fileUri] ?? DEFAULT_SIZE_BYTES,
    sha256: `sha256:${fileUri}`,
  }),
  upload: (request) => postThroughTransport(request, { ...request.fields, file: request.fileUri }),
};

import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { GalleryItem, UploadMediaResponses } from '@/api/generated';
import { client } from '@/api/generated/client.gen';
import type { UploaderService, UploadRequest } from '@/services/uploader';

type FileRequest = Omit<UploadRequest, 'url' | 'headers'>;

async function sendWithUploader(
  uploader: UploaderService,
  request: FileRequest,
  config: InternalAxiosRequestConfig,
): Promise<AxiosResponse> {
  const headers = { Authorization: String(config.headers.Authorization) };
  let response: AxiosResponse;
  try {
    const { status, body } = await uploader.upload({
      ...request,
      url: String(config.url),
      headers,
    });
    response = { status, statusText: '', headers: {}, data: body, config };
    if (config.validateStatus?.(status)) {
      // A captive portal answers 200 with a web page. That fails here, as a transport error.
      return { ...response, data: JSON.parse(body) };
    }
  } catch (error) {
    throw AxiosError.from(error, AxiosError.ERR_NETWORK, config);
  }
  const message = `POST ${config.url} failed with status=${response.status}`;
  throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
}

/**
 * Calls `POST /media` with the native uploader, which streams the file from disk. It acts as the
 * API client's adapter, so the token, the 401 handling and the errors are those of every request.
 */
export async function postMediaFile(
  uploader: UploaderService,
  request: FileRequest,
): Promise<GalleryItem> {
  const { data } = await client.post<UploadMediaResponses, unknown, true>({
    url: '/media',
    signal: request.signal,
    adapter: (config) => sendWithUploader(uploader, request, config),
    throwOnError: true,
  });
  return data;
}

import { File, UploadType } from 'expo-file-system';
import debounce from 'lodash.debounce';

import type { UploaderService } from '@/services/uploader';

/** Also covers the server's processing time after the last byte. */
export const INACTIVITY_TIMEOUT_MS = 45_000;

export const deviceUploader: UploaderService = {
  async inspectFile(fileUri) {
    const file = new File(fileUri);
    return { sha256: await file.digest('SHA-256'), sizeBytes: file.size };
  },

  async upload({ url, fileUri, fields, headers, signal, onProgress }) {
    const controller = new AbortController();
    const abortUpload = (): void => controller.abort();
    const restartTimeout = debounce(abortUpload, INACTIVITY_TIMEOUT_MS);
    signal.addEventListener('abort', abortUpload);
    restartTimeout();
    try {
      const { status, body } = await new File(fileUri).upload(url, {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        parameters: fields,
        headers,
        signal: controller.signal,
        onProgress({ bytesSent, totalBytes }) {
          restartTimeout();
          onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0);
        },
      });
      return { status, body };
    } finally {
      restartTimeout.cancel();
      signal.removeEventListener('abort', abortUpload);
    }
  },
};

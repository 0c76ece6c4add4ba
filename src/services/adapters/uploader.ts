import { File, UploadType } from 'expo-file-system';
import debounce from 'lodash.debounce';
import { AppState } from 'react-native';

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
    // iOS goes on uploading while the app is suspended, and reports no progress during that time.
    const restartTimeout = debounce(() => {
      if (AppState.currentState === 'active') {
        abortUpload();
      }
    }, INACTIVITY_TIMEOUT_MS);
    const appStateSubscription = AppState.addEventListener('change', restartTimeout);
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
      appStateSubscription.remove();
      signal.removeEventListener('abort', abortUpload);
    }
  },
};

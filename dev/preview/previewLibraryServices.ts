import type { Services } from '@/services';

import { chooseFiles, describeFile, loadFile } from '../library/browserFiles';
import { fakeImagePicker } from '../services/fakeImagePicker';
import { createFakeRecordStore } from '../services/fakeRecordStore';
import { postThroughTransport } from '../services/fakeUploader';

async function calculateSha256(file: Blob): Promise<string> {
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', await file.arrayBuffer()));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** The fakes that need a browser: real bytes for the real server, and state that outlives a reload. */
export const previewLibraryServices: Pick<Services, 'imagePicker' | 'recordStore' | 'uploader'> = {
  imagePicker: {
    ...fakeImagePicker,
    pickFiles: async () => Promise.all((await chooseFiles()).map(describeFile)),
  },

  recordStore: createFakeRecordStore(localStorage),

  uploader: {
    async inspectFile(fileUri) {
      const file = await loadFile(fileUri);
      return { sizeBytes: file.size, sha256: await calculateSha256(file) };
    },
    async upload(request) {
      const form = new FormData();
      Object.entries(request.fields).forEach(([name, value]) => form.append(name, value));
      form.append('file', await loadFile(request.fileUri));
      return postThroughTransport(request, form);
    },
  },
};

import type { ImagePickerService, PickedFile } from '@/services/imagePicker';

import { createFakeStore } from './createFakeStore';

interface FakeImagePickerState {
  /** What the next pick returns. An empty list is a cancelled pick. */
  selection: PickedFile[];
  deletedFileIds: string[];
}

export const useFakeImagePickerStore = createFakeStore<FakeImagePickerState>('imagePicker', {
  selection: [],
  deletedFileIds: [],
});

/** A file's ID is also its URI. */
export const fakeImagePicker: ImagePickerService = {
  pickFiles: async () => useFakeImagePickerStore.getState().selection,
  getFileUri: (fileId) => fileId,
  deleteFile(fileId) {
    useFakeImagePickerStore.setState(({ deletedFileIds }) => ({
      deletedFileIds: [...deletedFileIds, fileId],
    }));
  },
};

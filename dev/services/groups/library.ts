import type { LibraryServices } from '@/services/groups/library';

import { fakeImagePicker } from '../fakeImagePicker';
import { fakeMediaLibrary } from '../fakeMediaLibrary';
import { fakeRecordStore } from '../fakeRecordStore';
import { fakeUploader } from '../fakeUploader';

export const libraryFakes: LibraryServices = {
  imagePicker: fakeImagePicker,
  mediaLibrary: fakeMediaLibrary,
  recordStore: fakeRecordStore,
  uploader: fakeUploader,
};

import { deviceImagePicker } from '@/services/adapters/imagePicker';
import { deviceMediaLibrary } from '@/services/adapters/mediaLibrary';
import { deviceRecordStore } from '@/services/adapters/recordStore';
import { deviceUploader } from '@/services/adapters/uploader';
import type { LibraryServices } from '@/services/groups/library';

export const libraryAdapters: LibraryServices = {
  imagePicker: deviceImagePicker,
  mediaLibrary: deviceMediaLibrary,
  recordStore: deviceRecordStore,
  uploader: deviceUploader,
};

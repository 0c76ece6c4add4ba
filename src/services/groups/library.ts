import type { ImagePickerService } from '@/services/imagePicker';
import type { MediaLibraryService } from '@/services/mediaLibrary';
import type { RecordStore } from '@/services/recordStore';
import type { UploaderService } from '@/services/uploader';

export interface LibraryServices {
  imagePicker: ImagePickerService;
  mediaLibrary: MediaLibraryService;
  recordStore: RecordStore;
  uploader: UploaderService;
}

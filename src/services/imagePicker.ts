import type { MediaKind } from './mediaLibrary';

export interface PickedFile {
  id: string;
  kind: MediaKind;
  durationS: number | null;
}

/** The system's picker, which needs no permission. It hands the app copies of the chosen files. */
export interface ImagePickerService {
  /** Resolves to an empty list when the member cancels. The copies survive a restart. */
  pickFiles(): Promise<PickedFile[]>;
  getFileUri(fileId: string): string;
  deleteFile(fileId: string): void;
}

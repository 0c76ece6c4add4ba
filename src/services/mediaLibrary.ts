import type { Position } from '@/utils/geo';

export type MediaKind = 'photo' | 'video';

export interface LibraryPermission {
  access: 'undetermined' | 'denied' | 'limited' | 'full';
  /** False once the system no longer shows its prompt. */
  canAskAgain: boolean;
  /** Android grants access to positions separately from access to the files. */
  canReadPositions: boolean;
}

/** Times are epoch milliseconds. A Live Photo is one asset of kind `photo`. */
export interface LibraryAsset {
  id: string;
  kind: MediaKind;
  takenAt: number | null;
  modifiedAt: number | null;
  durationS: number | null;
  isScreenshot: boolean;
}

export interface RemoteFile {
  url: string;
  headers: Record<string, string>;
  /** Its extension tells the system the file's type. */
  fileName: string;
}

export interface MediaLibraryService {
  getPermission(): Promise<LibraryPermission>;
  requestPermission(): Promise<LibraryPermission>;
  /** Lets the member change the selection that limited access covers. */
  selectAccessibleAssets(): Promise<void>;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: () => void): () => void;
  /** Lists photos and videos, newest first. */
  listAssets(range: { offset: number; limit: number }): Promise<LibraryAsset[]>;
  getPosition(asset: LibraryAsset): Promise<Position | null>;
  /** Returns a source for expo-image. It never downloads the original. */
  getPreviewUri(assetId: string): string;
  /** Can download the original from iCloud, so a scan never calls it. */
  getFileUri(assetId: string): Promise<string>;
  /** Downloads a file into the library. Resolves to false when permission is refused. */
  saveFile(file: RemoteFile): Promise<boolean>;
}

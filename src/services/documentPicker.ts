/** A file as React Native's `FormData` takes it. */
interface FileReference {
  uri: string;
  name: string;
  type: string;
}

export interface PickedDocument {
  name: string;
  sizeBytes: number;
  /** The value to append to a `FormData`. */
  formPart: Blob | FileReference;
}

export interface DocumentPickerService {
  /** Resolves to null if the member cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

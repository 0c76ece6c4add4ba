export interface UploadRequest {
  url: string;
  /** Sent as the multipart field `file`. */
  fileUri: string;
  fields: Record<string, string>;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface UploaderService {
  /** Rejects when the file is missing or unreadable. */
  inspectFile(fileUri: string): Promise<{ sizeBytes: number; sha256: string }>;
  /** Resolves for any HTTP status. Rejects on a transport failure, on inactivity and on abort. */
  upload(request: UploadRequest): Promise<UploadResponse>;
}

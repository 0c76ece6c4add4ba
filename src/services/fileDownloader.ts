export interface DownloadRequest {
  url: string;
  headers: Record<string, string> | undefined;
  fileName: string;
  signal: AbortSignal;
  onProgress: (byteCount: number) => void;
}

export interface FileDownloader {
  /** Streams `url` to a temporary file, in place of the previous download, and returns its URI. */
  downloadFile(request: DownloadRequest): Promise<string>;
  deleteDownloads(): void;
}

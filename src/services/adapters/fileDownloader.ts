import { Directory, File, Paths } from 'expo-file-system';

import type { DownloadRequest, FileDownloader } from '@/services/fileDownloader';

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

function deleteDownloads(): void {
  const directory = getDownloadDirectory();
  if (directory.exists) {
    directory.delete();
  }
}

async function downloadFile({
  url,
  headers,
  fileName,
  signal,
  onProgress,
}: DownloadRequest): Promise<string> {
  deleteDownloads();
  const directory = getDownloadDirectory();
  directory.create();
  try {
    const file = await File.downloadFileAsync(url, new File(directory, fileName), {
      headers,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    return file.uri;
  } catch (error) {
    // Android leaves the partial file behind, which can be what filled the disk.
    deleteDownloads();
    throw error;
  }
}

export const deviceFileDownloader: FileDownloader = { downloadFile, deleteDownloads };

import { Directory, File, Paths } from 'expo-file-system';

import type { AccountServices, DownloadRequest } from '@/services/groups/account';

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

export const accountAdapters: AccountServices = {
  fileDownloader: { downloadFile, deleteDownloads },
};

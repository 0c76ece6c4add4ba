import type { FileDownloader } from '@/services/fileDownloader';

/** Downloads into memory. In a browser the returned object URL opens the file. */
export const fakeFileDownloader: FileDownloader = {
  async downloadFile({ url, headers, fileName, signal, onProgress }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) {
      throw new Error(`GET ${url} answered ${response.status}`);
    }
    const file = new File([await response.blob()], fileName);
    onProgress(file.size);
    return URL.createObjectURL(file);
  },
  deleteDownloads() {},
};

import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useAuthorizationHeaders } from '@/features/auth/useAuthorizationHeaders';
import { useServices } from '@/services';

interface DataExport {
  startExport: () => void;
  cancelExport: () => void;
  isDownloading: boolean;
  downloadedByteCount: number;
  hasFailed: boolean;
}

/** Downloads the member's ZIP export and offers it in the share sheet. Unmounting cancels it. */
export function useDataExport(): DataExport {
  const { fileDownloader, http, system } = useServices();
  const headers = useAuthorizationHeaders();
  const abortController = useRef<AbortController | null>(null);
  const [downloadedByteCount, setDownloadedByteCount] = useState(0);

  const download = useMutation({
    mutationFn: async (signal: AbortSignal) => {
      const uri = await fileDownloader.downloadFile({
        url: `${http.baseUrl}/me/export`,
        headers,
        fileName: 'houselights-export.zip',
        signal,
        onProgress: setDownloadedByteCount,
      });
      await system.shareFile({ uri, mimeType: 'application/zip' });
    },
    meta: { hasInlineError: true, isReadOnly: true },
  });

  useEffect(() => () => abortController.current?.abort(), []);

  return {
    startExport() {
      abortController.current = new AbortController();
      setDownloadedByteCount(0);
      download.mutate(abortController.current.signal);
    },
    cancelExport() {
      abortController.current?.abort();
      download.reset();
    },
    isDownloading: download.isPending,
    downloadedByteCount,
    hasFailed: download.isError,
  };
}

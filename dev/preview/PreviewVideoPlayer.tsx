import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import type { VideoPlayerProps } from '@/services/videoPlayer';

async function downloadVideo(url: string, headers: VideoPlayerProps['headers']): Promise<string> {
  const response = await fetch(url, { headers });
  if (!response.ok) {
    throw new Error(`GET ${url} answered ${response.status}`);
  }
  return URL.createObjectURL(await response.blob());
}

/** A video element cannot send headers, so the file is downloaded first. */
export function PreviewVideoPlayer({
  url,
  headers,
  isActive,
  onError,
}: VideoPlayerProps): ReactNode {
  const [objectUrl, setObjectUrl] = useState<string>();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const download = downloadVideo(url, headers);
    download.then(setObjectUrl, () => reportError());
    return () => void download.then(URL.revokeObjectURL, () => undefined);
  }, [url, headers]);

  if (!objectUrl || !isActive) {
    return null;
  }
  return (
    <video
      src={objectUrl}
      autoPlay
      controls
      loop
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}

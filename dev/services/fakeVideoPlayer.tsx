import { useEffect, type ReactNode } from 'react';

import type { VideoPlayerProps } from '@/services/videoPlayer';

import { createFakeStore } from './createFakeStore';

/** The props of the mounted player, through which a test can also report an error. */
export const useFakeVideoPlayerStore = createFakeStore<{ player: VideoPlayerProps | null }>(
  'videoPlayer',
  { player: null },
);

export function FakeVideoPlayer(props: VideoPlayerProps): ReactNode {
  useEffect(() => {
    useFakeVideoPlayerStore.setState({ player: props });
    return () => useFakeVideoPlayerStore.setState({ player: null });
  }, [props]);

  return null;
}

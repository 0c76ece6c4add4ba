import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoPlayerProps } from '@/services/videoPlayer';

export function DeviceVideoPlayer({
  url,
  headers,
  isActive,
  onError,
}: VideoPlayerProps): ReactNode {
  // The URL has no file extension from which the player could infer the container.
  const player = useVideoPlayer({ uri: url, headers, contentType: 'progressive' }, (newPlayer) => {
    newPlayer.loop = true;
  });

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') {
      onError();
    }
  });

  useEffect(() => {
    if (isActive) {
      player.play();
    } else {
      player.pause();
    }
  }, [isActive, player]);

  return (
    <VideoView
      player={player}
      nativeControls
      // Android's default surface ignores the transforms of the viewer's gestures.
      surfaceType="textureView"
      style={StyleSheet.absoluteFill}
    />
  );
}

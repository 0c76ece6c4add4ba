import type { ComponentType } from 'react';

export interface VideoPlayerProps {
  url: string;
  /** Request headers, for a private video. */
  headers?: Record<string, string>;
  /** False pauses the video, as while another screen covers it. */
  isActive: boolean;
  onError: () => void;
}

export interface PlaybackServices {
  /** Fills its parent and plays a video in a loop, with sound and the system's controls. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
}

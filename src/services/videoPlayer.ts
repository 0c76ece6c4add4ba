export interface VideoPlayerProps {
  url: string;
  /** Request headers, for a private video. */
  headers?: Record<string, string>;
  /** False pauses the video, as while another screen covers it. */
  isActive: boolean;
  onError: () => void;
}

import type { PlaybackServices } from '@/services/groups/playback';

import { DeviceVideoPlayer } from '../videoPlayer';

export const playbackAdapters: PlaybackServices = { VideoPlayer: DeviceVideoPlayer };

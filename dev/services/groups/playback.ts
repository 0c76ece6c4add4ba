import type { PlaybackServices } from '@/services/groups/playback';

import { FakeVideoPlayer } from '../fakeVideoPlayer';

export const playbackFakes: PlaybackServices = { VideoPlayer: FakeVideoPlayer };

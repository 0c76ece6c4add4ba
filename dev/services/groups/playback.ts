import type { PlaybackServices } from '@/services/groups/playback';

export const playbackFakes: PlaybackServices = {};

import type { SpotifyServices } from '@/services/groups/spotify';

export const spotifyFakes: SpotifyServices = {};

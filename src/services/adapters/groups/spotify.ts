import type { SpotifyServices } from '@/services/groups/spotify';

export const spotifyAdapters: SpotifyServices = {};

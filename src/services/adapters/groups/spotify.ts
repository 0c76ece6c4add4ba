import { deviceSpotifyAuthorization } from '@/services/adapters/spotifyAuthorization';
import type { SpotifyServices } from '@/services/groups/spotify';

export const spotifyAdapters: SpotifyServices = {
  spotifyAuthorization: deviceSpotifyAuthorization,
};

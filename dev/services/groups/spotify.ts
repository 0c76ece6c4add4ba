import type { SpotifyServices } from '@/services/groups/spotify';

import { fakeSpotifyAuthorization } from '../fakeSpotifyAuthorization';

export const spotifyFakes: SpotifyServices = { spotifyAuthorization: fakeSpotifyAuthorization };

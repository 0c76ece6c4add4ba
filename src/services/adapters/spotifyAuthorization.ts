import { AuthRequest, makeRedirectUri } from 'expo-auth-session';

import {
  SPOTIFY_CALLBACK_PATH,
  type SpotifyAuthorizationService,
} from '@/services/spotifyAuthorization';

const AUTHORIZATION_ENDPOINT = 'https://accounts.spotify.com/authorize';
const SCOPES = ['user-follow-read', 'user-top-read'];

/** expo-auth-session opens the page with expo-web-browser and checks the `state` parameter. */
export const deviceSpotifyAuthorization: SpotifyAuthorizationService = {
  async authorize(clientId) {
    const redirectUri = makeRedirectUri({ path: SPOTIFY_CALLBACK_PATH });
    const request = new AuthRequest({ clientId, redirectUri, scopes: SCOPES, usePKCE: true });
    const result = await request.promptAsync({ authorizationEndpoint: AUTHORIZATION_ENDPOINT });

    if (result.type === 'error' && result.error?.code !== 'access_denied') {
      throw new Error(`Spotify authorisation failed with error=${result.error?.code}`);
    }
    if (result.type !== 'success') {
      return null;
    }
    const { code } = result.params;
    if (!code || !request.codeVerifier) {
      throw new Error('Spotify authorisation ended without a code or a code verifier');
    }
    return { code, codeVerifier: request.codeVerifier, redirectUri };
  },
};

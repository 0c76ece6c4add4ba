import { client } from '@/api/generated/client.gen';
import type { SpotifyAuthorizationService } from '@/services/spotifyAuthorization';

import { createFakeStore } from './createFakeStore';

// The example pair of RFC 7636, appendix B.
const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
const CODE_CHALLENGE = 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM';

export const useFakeSpotifyStore = createFakeStore<{ consentAnswer: 'approve' | 'decline' }>(
  'spotify',
  { consentAnswer: 'approve' },
);

/** Gets a code from the dev server's fake Spotify, with no consent page. */
export const fakeSpotifyAuthorization: SpotifyAuthorizationService = {
  async authorize(clientId) {
    if (useFakeSpotifyStore.getState().consentAnswer === 'decline') {
      return null;
    }
    const redirectUri = `${client.getConfig().baseURL}/dev/spotify/callback`;
    const response = await client.get<{ 200: { code: string } }, unknown, true>({
      url: '/dev/spotify/authorize',
      throwOnError: true,
      query: {
        client_id: clientId,
        response_type: 'code',
        redirect_uri: redirectUri,
        code_challenge_method: 'S256',
        code_challenge: CODE_CHALLENGE,
      },
    });
    return { code: response.data.code, codeVerifier: CODE_VERIFIER, redirectUri };
  },
};

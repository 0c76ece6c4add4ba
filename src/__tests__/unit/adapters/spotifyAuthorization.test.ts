import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { resolveIncomingLink } from '@/features/links/incomingLinks';
import { deviceSpotifyAuthorization } from '@/services/adapters/spotifyAuthorization';

const REDIRECT_URI = 'houselights://spotify-callback';

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(),
  WebBrowserResultType: { CANCEL: 'cancel' },
}));
jest.mock('expo-linking', () => ({
  createURL: (path: string) => `houselights://${path}`,
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual<typeof import('node:crypto')>('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: (array: Uint8Array) => crypto.randomFillSync(array),
    digestStringAsync: async (algorithm: string, text: string) =>
      crypto.createHash(algorithm).update(text).digest('base64'),
  };
});

const openBrowser = jest.mocked(openAuthSessionAsync);

/** Makes the consent page redirect with `query` and the request's own `state`. */
function redirectWith(query: string) {
  openBrowser.mockImplementation(async (url) => ({
    type: 'success',
    url: `${REDIRECT_URI}?state=${new URL(url).searchParams.get('state')}&${query}`,
  }));
}

function getRequestParameters() {
  return Object.fromEntries(new URL(openBrowser.mock.lastCall?.[0] ?? '').searchParams);
}

it('requests a code for the two read scopes', async () => {
  redirectWith('code=abc');

  await deviceSpotifyAuthorization.authorize('client-id');

  expect(getRequestParameters()).toMatchObject({
    client_id: 'client-id',
    response_type: 'code',
    redirect_uri: REDIRECT_URI,
    scope: 'user-follow-read user-top-read',
  });
});

it('returns the code with the verifier of the S256 challenge', async () => {
  redirectWith('code=abc');

  const authorization = await deviceSpotifyAuthorization.authorize('client-id');

  const { createHash } = jest.requireActual<typeof import('node:crypto')>('node:crypto');
  expect(authorization).toMatchObject({ code: 'abc', redirectUri: REDIRECT_URI });
  expect(getRequestParameters()).toMatchObject({
    code_challenge_method: 'S256',
    code_challenge: createHash('sha256')
      .update(authorization?.codeVerifier ?? '')
      .digest('base64url'),
  });
});

it('returns null when the member declines', async () => {
  redirectWith('error=access_denied');

  expect(await deviceSpotifyAuthorization.authorize('client-id')).toBeNull();
});

it('returns null when the member closes the browser', async () => {
  openBrowser.mockResolvedValue({ type: WebBrowserResultType.CANCEL });

  expect(await deviceSpotifyAuthorization.authorize('client-id')).toBeNull();
});

it('rejects a redirect with another state', async () => {
  openBrowser.mockResolvedValue({ type: 'success', url: `${REDIRECT_URI}?state=other&code=abc` });

  await expect(deviceSpotifyAuthorization.authorize('client-id')).rejects.toThrow('state_mismatch');
});

it.each([
  [`${REDIRECT_URI}?code=abc`, null],
  ['houselights://events/1', '/(tabs)/(popular)/events/1'],
  ['houselights://sign-in?code=A', 'houselights://sign-in?code=A'],
])('routes the deep link %s to %s', (path, expectedPath) => {
  expect(resolveIncomingLink({ path })).toBe(expectedPath);
});

export const SPOTIFY_CALLBACK_PATH = 'spotify-callback';

/** The result of the authorisation code flow with PKCE. The server exchanges it for tokens. */
export interface SpotifyAuthorization {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

export interface SpotifyAuthorizationService {
  /** Opens Spotify's consent page. Resolves to null when the member closes it or declines. */
  authorize(clientId: string): Promise<SpotifyAuthorization | null>;
}

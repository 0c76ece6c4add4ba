import { SPOTIFY_CALLBACK_PATH } from '@/services/spotifyAuthorization';

const CALLBACK_PATTERN = new RegExp(`^[^?]*/${SPOTIFY_CALLBACK_PATH}/?(\\?|$)`);

/**
 * Android also delivers Spotify's redirect as a deep link. expo-auth-session consumes it, so the
 * router stays on the current screen.
 */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return CALLBACK_PATTERN.test(path) ? null : path;
}

import { SPOTIFY_CALLBACK_PATH } from '@/services/spotifyAuthorization';

const SPOTIFY_CALLBACK_PATTERN = new RegExp(`^[^?]*/${SPOTIFY_CALLBACK_PATH}/?(\\?|$)`);
const DETAIL_PATH_PATTERN = /^(?:houselights:\/\/)?\/?((?:events|artists|venues)\/.+)$/;

/** Returns the route for a link from outside the app, or null to stay on the current screen. */
export function resolveIncomingLink({ path }: { path: string }): string | null {
  // Android also delivers Spotify's redirect as a link, which expo-auth-session consumes.
  if (SPOTIFY_CALLBACK_PATTERN.test(path)) {
    return null;
  }
  // Every tab has the detail routes, and the router would choose Discover, which asks for the
  // location when the member goes back.
  return path.replace(DETAIL_PATH_PATTERN, '/(tabs)/(popular)/$1');
}

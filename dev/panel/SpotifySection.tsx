export function SpotifySection(): null {
  return null;
}

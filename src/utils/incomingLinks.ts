const DETAIL_PATH_PATTERN = /^(?:houselights:\/\/)?\/?((?:events|artists|venues)\/.+)$/;

/**
 * Opens a link to an event, artist or venue in the Popular tab. Every tab has these routes, and
 * the router would choose Discover, which asks for the location when the member goes back.
 */
export function resolveIncomingLink({ path }: { path: string }): string {
  return path.replace(DETAIL_PATH_PATTERN, '/(tabs)/(popular)/$1');
}

export const venues = {
  openInMaps: 'Open in Maps',
  mapsUnavailable: 'There’s no maps app on this phone to open.',
} as const;

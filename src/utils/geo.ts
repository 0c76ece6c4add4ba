const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Position {
  lat: number;
  lng: number;
}

/** The great-circle distance, on the same sphere as the server's. */
export function calculateDistanceM(origin: Position, destination: Position): number {
  const latTerm = Math.sin(((destination.lat - origin.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngTerm = Math.sin(((destination.lng - origin.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngScale =
    Math.cos(origin.lat * RADIANS_PER_DEGREE) * Math.cos(destination.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, latTerm + lngScale * lngTerm)));
}

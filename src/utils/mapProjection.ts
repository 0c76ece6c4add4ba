/** Web Mercator, with the 512 pt tiles that define Mapbox's zoom levels. */

export interface MapPosition {
  lat: number;
  lng: number;
}

export interface MapPoint {
  x: number;
  y: number;
}

export interface MapCamera {
  center: MapPosition;
  zoom: number;
}

const TILE_SIZE = 512;
const EQUATOR_LENGTH_M = 40_075_017;
const MAX_LATITUDE = 85.05;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

function convertToRadians(lat: number): number {
  return Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE;
}

function getMercatorY(lat: number): number {
  return -Math.asinh(Math.tan(convertToRadians(lat))) / (2 * Math.PI);
}

export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

/** Returns the screen offset of `position` from the camera's centre. */
export function projectPosition(position: MapPosition, { center, zoom }: MapCamera): MapPoint {
  return {
    x: (wrapLongitude(position.lng - center.lng) / 360) * getWorldSize(zoom),
    y: (getMercatorY(position.lat) - getMercatorY(center.lat)) * getWorldSize(zoom),
  };
}

/** The inverse of `projectPosition`. The longitude is not wrapped, so shapes stay continuous. */
export function unprojectPoint(offset: MapPoint, { center, zoom }: MapCamera): MapPosition {
  const mercatorY = getMercatorY(center.lat) + offset.y / getWorldSize(zoom);
  return {
    lat: Math.atan(Math.sinh(-2 * Math.PI * mercatorY)) / RADIANS_PER_DEGREE,
    lng: center.lng + (offset.x / getWorldSize(zoom)) * 360,
  };
}

export function getMetersPerPoint({ center, zoom }: MapCamera): number {
  return (EQUATOR_LENGTH_M * Math.cos(convertToRadians(center.lat))) / getWorldSize(zoom);
}

/** Returns the camera in which a circle around `center` is `diameter` points wide. */
export function fitCircle(center: MapPosition, radiusM: number, diameter: number): MapCamera {
  const worldMetersPerPoint = getMetersPerPoint({ center, zoom: 0 });
  return { center, zoom: Math.log2((worldMetersPerPoint * diameter) / (2 * radiusM)) };
}

/** Returns the camera that shows a non-empty list of positions within `size`, up to `maxZoom`. */
export function fitPositions(
  positions: readonly MapPosition[],
  size: { width: number; height: number },
  maxZoom: number,
): MapCamera {
  const worldCamera = { center: { lat: 0, lng: 0 }, zoom: 0 };
  const points = positions.map((position) => projectPosition(position, worldCamera));
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const scale = Math.min(size.width / (right - left), size.height / (bottom - top));
  return {
    center: unprojectPoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, worldCamera),
    zoom: Math.max(0, Math.min(maxZoom, Math.log2(scale))),
  };
}

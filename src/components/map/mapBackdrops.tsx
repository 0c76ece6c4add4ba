import type { ReactNode } from 'react';
import { Line, Path, Rect } from 'react-native-svg';

import { useThemeColors } from '@/theme';
import {
  getWorldSize,
  type MapCamera,
  type MapPoint,
  type MapPosition,
} from '@/utils/mapProjection';

import landOutline from './landOutline.json';

const GRID_SPACING = 40;

export interface MapBackdropProps {
  width: number;
  height: number;
  camera: MapCamera;
  /** Converts a position to a point in the view. */
  getPoint: (position: MapPosition) => MapPoint;
}

export function GridBackdrop({ width, height, getPoint }: MapBackdropProps): ReactNode {
  const stroke = useThemeColors().separator;
  const origin = getPoint({ lat: 0, lng: 0 });

  function listOffsets(first: number, length: number): number[] {
    const lineCount = Math.ceil(length / GRID_SPACING) + 2;
    return Array.from(
      { length: lineCount },
      (_, index) => (first % GRID_SPACING) + (index - 1) * GRID_SPACING,
    );
  }

  return (
    <>
      {listOffsets(origin.x, width).map((x, index) => (
        <Line key={index} x1={x} x2={x} y1={0} y2={height} stroke={stroke} />
      ))}
      {listOffsets(origin.y, height).map((y, index) => (
        <Line key={index} x1={0} x2={width} y1={y} y2={y} stroke={stroke} />
      ))}
    </>
  );
}

/** Coastlines. The world repeats on both sides, so that the map can pan across the date line. */
export function WorldBackdrop({ width, height, camera, getPoint }: MapBackdropProps): ReactNode {
  const colors = useThemeColors();
  const origin = getPoint({ lat: 0, lng: 0 });
  const worldSize = getWorldSize(camera.zoom);
  const scale = worldSize / landOutline.worldSize;

  return (
    <>
      <Rect width={width} height={height} fill={colors.primary} opacity={0.1} />
      {[-worldSize, 0, worldSize].map((offset, index) => (
        <Path
          key={index}
          d={landOutline.path}
          fill={colors.card}
          transform={`translate(${origin.x + offset} ${origin.y}) scale(${scale})`}
        />
      ))}
    </>
  );
}

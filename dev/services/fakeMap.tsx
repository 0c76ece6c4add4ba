import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import type { MapBackdropProps } from '@/components/map/mapBackdrops';
import { SchematicMap } from '@/components/map/SchematicMap';
import type { MapService, MapViewProps } from '@/services/map';
import { useThemeColors } from '@/theme';

/** The width of a city block at a whole zoom level. It doubles until the next level. */
const BLOCK_SIZE = 44;

/** Returns a repeatable pseudo-random value from -1 to 1. */
function getNoise(column: number, row: number): number {
  return (Math.sin(column * 127.1 + row * 311.7) * 43758.5453) % 1;
}

/** Invented streets, parks and rivers that are fixed to the ground, so that panning moves them. */
function InventedStreets({ width, height, camera, getPoint }: MapBackdropProps): ReactNode {
  const colors = useThemeColors();
  const blockSize = BLOCK_SIZE * 2 ** (camera.zoom % 1);
  const origin = getPoint({ lat: 0, lng: 0 });

  function listIndexes(originOffset: number, length: number): number[] {
    const firstIndex = Math.floor(-originOffset / blockSize) - 2;
    return Array.from({ length: Math.ceil(length / blockSize) + 5 }, (_, i) => firstIndex + i);
  }

  function getCorner(column: number, row: number): string {
    const x = column + 0.7 * Math.sin(row / 3) + 0.16 * getNoise(column, row);
    const y = row + 0.6 * Math.sin(column / 4) + 0.16 * getNoise(row, column);
    return `${origin.x + x * blockSize} ${origin.y + y * blockSize}`;
  }

  const paths = { parks: '', streets: '', avenues: '', rivers: '' };
  for (const row of listIndexes(origin.y, height)) {
    for (const column of listIndexes(origin.x, width)) {
      const [corner, right, below] = [
        getCorner(column, row),
        getCorner(column + 1, row),
        getCorner(column, row + 1),
      ];
      paths[row % 4 === 0 ? 'avenues' : 'streets'] += `M${corner}L${right}`;
      paths[column % 3 === 0 ? 'avenues' : 'streets'] += `M${corner}L${below}`;
      if (getNoise(column + 0.5, row) > 0.86) {
        paths.parks += `M${corner}L${right}L${getCorner(column + 1, row + 1)}L${below}Z`;
      }
    }
    if (row % 9 === 0) {
      const points = listIndexes(origin.x, width)
        .flatMap((column) => [0, 0.25, 0.5, 0.75].map((step) => column + step))
        .map(
          (x) =>
            `${origin.x + x * blockSize} ${origin.y + (row + 0.7 * Math.sin(x / 1.2)) * blockSize}`,
        );
      paths.rivers += `M${points.join('L')}`;
    }
  }

  return (
    <>
      <Path d={paths.parks} fill={colors.success} opacity={0.09} />
      <Path d={paths.streets} stroke={colors.secondaryText} opacity={0.1} />
      <Path
        d={paths.avenues}
        stroke={colors.secondaryText}
        strokeWidth={2.5}
        strokeLinecap="round"
        opacity={0.16}
      />
      <Path
        d={paths.rivers}
        fill="none"
        stroke={colors.primary}
        strokeWidth={12}
        strokeLinejoin="round"
        opacity={0.16}
      />
    </>
  );
}

function FakeMapView(props: MapViewProps): ReactNode {
  return <SchematicMap {...props} StreetBackdrop={InventedStreets} />;
}

export const fakeMap: MapService = { MapView: FakeMapView };

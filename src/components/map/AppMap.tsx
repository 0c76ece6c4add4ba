import { useState, type ReactNode } from 'react';

import { useIsOnline } from '@/api/connectivity';
import { useServices } from '@/services';
import type { MapViewProps } from '@/services/map';

import { SchematicMap } from './SchematicMap';

type AppMapProps = Omit<MapViewProps, 'onLoadError'>;

/** The device's map, or a schematic one if it has no access token or fails to load. */
export function AppMap(props: AppMapProps): ReactNode {
  const { MapView } = useServices().map;
  const isOnline = useIsOnline();
  // A change of connectivity gives a failed map another attempt.
  const [failure, setFailure] = useState<{ wasOnline: boolean } | null>(null);

  if (!MapView || failure?.wasOnline === isOnline) {
    return <SchematicMap {...props} />;
  }
  return <MapView {...props} onLoadError={() => setFailure({ wasOnline: isOnline })} />;
}

import type { ComponentType, ReactElement } from 'react';

import type { MapCamera, MapPosition } from '@/utils/mapProjection';

export interface MapMarker {
  id: string;
  position: MapPosition;
  /** Centred on `position`. */
  element: ReactElement;
}

/** A map that fills its parent. The caller owns the camera and updates it in `onCameraChange`. */
export interface MapViewProps {
  camera: MapCamera;
  onCameraChange: (camera: MapCamera) => void;
  markers: readonly MapMarker[];
  circle?: { center: MapPosition; radiusM: number };
  /** The heights that other views cover. The camera's centre lies midway between them. */
  topInset?: number;
  bottomInset?: number;
  onPress?: (position: MapPosition) => void;
  /** Called when the map cannot draw at all, such as offline with no cached style. */
  onLoadError?: () => void;
}

export interface MapService {
  /** Null in a build without a Mapbox access token. */
  MapView: ComponentType<MapViewProps> | null;
}

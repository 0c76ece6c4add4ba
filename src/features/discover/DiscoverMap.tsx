import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { VenuePin } from '@/api/generated';
import { AppMap } from '@/components/map/AppMap';
import { CountPin } from '@/components/map/CountPin';
import { clusterPins, type PinCluster } from '@/components/map/pinClusters';
import type { MapMarker } from '@/services/map';
import { createThemedStyles, overlayColors, roundedCorners, spacing } from '@/theme';
import {
  fitCircle,
  projectPosition,
  type MapCamera,
  type MapPosition,
} from '@/utils/mapProjection';

import { countEvents } from './useNearbyEvents';

const MIN_CIRCLE_DIAMETER = 120;
const MAX_DEFAULT_ZOOM = 13;
/** The share of the venues that the opening view shows. The rest would pull it far out. */
const VISIBLE_VENUE_FRACTION = 0.9;

interface DiscoverMapProps {
  origin: MapPosition;
  radiusKm: number;
  /** A change of this value, the origin or the radius undoes the user's panning and zooming. */
  resetCount: number;
  venues: readonly VenuePin[];
  selectedVenues: readonly VenuePin[];
  onSelectVenues: (venues: VenuePin[]) => void;
  topInset: number;
  /** The height between the insets. */
  visibleHeight: number;
  bottomInset: number;
}

function zoomToVenues(camera: MapCamera, venues: readonly VenuePin[], diameter: number): MapCamera {
  const distances = venues
    .map((venue) => projectPosition(venue, camera))
    .map(({ x, y }) => Math.hypot(x, y))
    .sort((first, second) => first - second);
  const distance = distances[Math.round(distances.length * VISIBLE_VENUE_FRACTION) - 1];
  if (distance === undefined) {
    return camera;
  }
  const zoom = camera.zoom + Math.log2((diameter / 2 - spacing.md) / distance);
  return { ...camera, zoom: Math.max(camera.zoom, Math.min(MAX_DEFAULT_ZOOM, zoom)) };
}

export function DiscoverMap({
  origin,
  radiusKm,
  resetCount,
  venues,
  selectedVenues,
  onSelectVenues,
  visibleHeight,
  ...insets
}: DiscoverMapProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const areaKey = [origin.lat, origin.lng, radiusKm, resetCount].join();
  const [moved, setMoved] = useState<{ areaKey: string; camera: MapCamera } | null>(null);
  const radiusM = radiusKm * 1000;
  const diameter = Math.max(MIN_CIRCLE_DIAMETER, Math.min(width, visibleHeight) - spacing.xl);
  const circleCamera = fitCircle(origin, radiusM, diameter);
  // A city's venues are one cluster at the scale of the circle, so the map opens closer in.
  // Picking another radius shows the whole circle.
  const [initialRadiusKm] = useState(radiusKm);
  const defaultCamera =
    radiusKm === initialRadiusKm ? zoomToVenues(circleCamera, venues, diameter) : circleCamera;
  const camera = moved?.areaKey === areaKey ? moved.camera : defaultCamera;

  function moveCamera(nextCamera: MapCamera): void {
    setMoved({ areaKey, camera: nextCamera });
  }

  function createMarker(cluster: PinCluster<VenuePin>): MapMarker {
    const { id, position, items, expansionZoom, hasRoomForName } = cluster;
    const name = items.length === 1 ? items[0]?.name : undefined;
    const eventCount = countEvents(items);
    const isSelected = items.every((venue) => selectedVenues.some(({ id }) => id === venue.id));
    const element = (
      <CountPin
        name={hasRoomForName ? name : undefined}
        count={eventCount}
        accessibilityLabel={
          name === undefined
            ? t('discover.map.clusterPin', { eventCount, venueCount: items.length })
            : t('discover.map.venuePin', { name, count: eventCount })
        }
        isSelected={isSelected}
        onPress={() =>
          expansionZoom === null
            ? onSelectVenues(isSelected ? [] : items)
            : moveCamera({ center: position, zoom: expansionZoom + 0.4 })
        }
      />
    );
    return { id, position, element };
  }

  return (
    <AppMap
      {...insets}
      camera={camera}
      onCameraChange={moveCamera}
      circle={{ center: origin, radiusM }}
      markers={[
        { id: 'origin', position: origin, element: <View style={styles.originDot} /> },
        ...clusterPins(venues, camera).map(createMarker),
      ]}
      onPress={() => onSelectVenues([])}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  originDot: {
    ...roundedCorners.full,
    width: 20,
    height: 20,
    borderWidth: 3,
    borderColor: overlayColors.text,
    backgroundColor: colors.primary,
  },
}));

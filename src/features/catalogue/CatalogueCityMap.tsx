import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { CatalogueCity } from '@/api/generated';
import { AppMap } from '@/components/map/AppMap';
import { CountPin } from '@/components/map/CountPin';
import { clusterPins, type PinCluster } from '@/components/map/pinClusters';
import type { MapMarker } from '@/services/map';
import { roundedCorners, spacing } from '@/theme';
import {
  fitPositions,
  wrapLongitude,
  type MapCamera,
  type MapPosition,
} from '@/utils/mapProjection';

const CITY_MAP_HEIGHT = 240;
/** Keeps the outermost pins and their names inside the map. */
const PIN_MARGIN = 52;
const MAX_INITIAL_ZOOM = 7;
/** Below this zoom the pins reach the map's edges, where a name would be cut off. */
const MIN_NAME_ZOOM = 1;
const MAX_LONGITUDE_DISTANCE = 90;

type LocatedCity = CatalogueCity & MapPosition;

/** Frames every city, or those around the first one if the lowest zoom cannot hold them all. */
function fitCities(cities: LocatedCity[], area: { width: number; height: number }): MapCamera {
  const camera = fitPositions(cities, area, MAX_INITIAL_ZOOM);
  const [firstCity] = cities;
  if (camera.zoom > 0 || !firstCity) {
    return camera;
  }
  const nearCities = cities.filter(
    (city) => Math.abs(wrapLongitude(city.lng - firstCity.lng)) <= MAX_LONGITUDE_DISTANCE,
  );
  return fitPositions(nearCities, area, MAX_INITIAL_ZOOM);
}

interface CatalogueCityMapProps {
  cities: CatalogueCity[];
  onSelectCity: (city: CatalogueCity) => void;
}

export function CatalogueCityMap({ cities, onSelectCity }: CatalogueCityMapProps): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [moved, setMoved] = useState<{ cities: CatalogueCity[]; camera: MapCamera } | null>(null);
  const locatedCities = cities.filter(
    (city): city is LocatedCity => city.lat !== null && city.lng !== null,
  );
  if (locatedCities.length === 0) {
    return null;
  }
  const area = {
    width: width - 2 * (spacing.lg + PIN_MARGIN),
    height: CITY_MAP_HEIGHT - 2 * PIN_MARGIN,
  };
  const camera = moved?.cities === cities ? moved.camera : fitCities(locatedCities, area);

  function moveCamera(nextCamera: MapCamera): void {
    setMoved({ cities, camera: nextCamera });
  }

  function createMarker({
    id,
    position,
    items,
    expansionZoom,
  }: PinCluster<LocatedCity>): MapMarker {
    const [firstCity] = items;
    const name = items.length === 1 ? firstCity?.name : undefined;
    const eventCount = items.reduce((total, city) => total + city.eventCount, 0);

    function openPin(): void {
      if (expansionZoom !== null) {
        moveCamera({ center: position, zoom: expansionZoom });
      } else if (firstCity) {
        onSelectCity(firstCity);
      }
    }

    const label = t('catalogue.cityPin', {
      name: name ?? t('catalogue.cityCount', { count: items.length }),
      count: eventCount,
    });
    return {
      id,
      position,
      element: (
        <CountPin
          name={camera.zoom < MIN_NAME_ZOOM ? undefined : name}
          count={eventCount}
          accessibilityLabel={label}
          onPress={openPin}
        />
      ),
    };
  }

  return (
    <View style={styles.frame}>
      <AppMap
        camera={camera}
        onCameraChange={moveCamera}
        markers={clusterPins(locatedCities, camera).map(createMarker)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...roundedCorners.large,
    height: CITY_MAP_HEIGHT,
    overflow: 'hidden',
    marginHorizontal: spacing.lg,
    marginTop: spacing.lg,
    marginBottom: spacing.sm,
  },
});

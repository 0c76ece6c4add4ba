import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { IconButton } from '@/components/IconButton';
import type { MapMarker } from '@/services/map';
import { createThemedStyles, roundedCorners, spacing } from '@/theme';
import type { MapCamera, MapPosition } from '@/utils/mapProjection';

import { AppMap } from './AppMap';

const CITY_ZOOM = 12;
const MIN_ZOOM = 4;
const MAX_ZOOM = 18;

interface PositionPickerProps {
  /** Where the map starts. Change the component's `key` to move it there again. */
  initialCenter: MapPosition;
  position: MapPosition | null;
  onChange: (position: MapPosition) => void;
  /** Draws a circle around `position`, such as the check-in area. */
  radiusM?: number;
  height?: number;
}

/** A map on which a tap sets one pin. */
export function PositionPicker({
  initialCenter,
  position,
  onChange,
  radiusM,
  height = 240,
}: PositionPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [camera, setCamera] = useState<MapCamera>({ center: initialCenter, zoom: CITY_ZOOM });
  const pin = (
    <View accessible aria-label={t('discover.map.chosenPosition')} style={styles.pin}>
      <AppIcon name="pin" size={18} color="onPrimary" />
    </View>
  );
  const markers: MapMarker[] = position ? [{ id: 'position', position, element: pin }] : [];

  function changeZoom(step: number): void {
    setCamera({ ...camera, zoom: Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, camera.zoom + step)) });
  }

  return (
    <View style={[styles.frame, { height }]}>
      <AppMap
        camera={camera}
        onCameraChange={setCamera}
        markers={markers}
        circle={position && radiusM ? { center: position, radiusM } : undefined}
        onPress={onChange}
      />
      <View style={styles.controls}>
        <IconButton icon="add" label={t('discover.map.zoomIn')} onPress={() => changeZoom(1)} />
        <IconButton
          icon="subtract"
          label={t('discover.map.zoomOut')}
          onPress={() => changeZoom(-1)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { ...roundedCorners.large, overflow: 'hidden' },
  controls: { position: 'absolute', top: spacing.sm, right: spacing.sm, gap: spacing.sm },
  pin: {
    ...roundedCorners.full,
    padding: 6,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
}));

import { useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useDrag } from '@/components/useDrag';
import type { MapViewProps } from '@/services/map';
import { createThemedStyles, transparentToTouches, useThemeColors } from '@/theme';
import {
  getMetersPerPoint,
  projectPosition,
  unprojectPoint,
  wrapLongitude,
  type MapPoint,
  type MapPosition,
} from '@/utils/mapProjection';

import { GridBackdrop, WorldBackdrop, type MapBackdropProps } from './mapBackdrops';

/** Above this zoom the coastlines are too coarse to draw. */
const MAX_WORLD_ZOOM = 4.5;
const MARKER_FRAME = { width: 240, height: 120 };

interface SchematicMapProps extends MapViewProps {
  /** SVG shapes under the circle and the markers, above `MAX_WORLD_ZOOM`. */
  StreetBackdrop?: ComponentType<MapBackdropProps>;
}

/** Draws the circle and the markers to scale with no tiles. It pans, but has no pinch gesture. */
export function SchematicMap({
  camera,
  onCameraChange,
  markers,
  circle,
  topInset = 0,
  bottomInset = 0,
  onPress,
  StreetBackdrop = GridBackdrop,
}: SchematicMapProps): ReactNode {
  const styles = useStyles();
  const colors = useThemeColors();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const center = { x: width / 2, y: (topInset + height - bottomInset) / 2 };
  const Backdrop = camera.zoom > MAX_WORLD_ZOOM ? StreetBackdrop : WorldBackdrop;

  function getPosition(offset: MapPoint): MapPosition {
    const { lat, lng } = unprojectPoint(offset, camera);
    return { lat, lng: wrapLongitude(lng) };
  }

  const drag = useDrag({
    onDragEnd: ({ x, y }) => onCameraChange({ ...camera, center: getPosition({ x: -x, y: -y }) }),
    onTap: ({ x, y }) => onPress?.(getPosition({ x: x - center.x, y: y - center.y })),
  });

  function getPoint(position: MapPosition): MapPoint {
    const { x, y } = projectPosition(position, camera);
    return { x: center.x + drag.offset.x + x, y: center.y + drag.offset.y + y };
  }

  return (
    <View style={styles.map} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <Svg aria-hidden width={width} height={height}>
        <Backdrop width={width} height={height} camera={camera} getPoint={getPoint} />
        {circle && (
          <Circle
            cx={getPoint(circle.center).x}
            cy={getPoint(circle.center).y}
            r={circle.radiusM / getMetersPerPoint({ ...camera, center: circle.center })}
            fill={colors.primary}
            fillOpacity={0.09}
            stroke={colors.primary}
            strokeOpacity={0.6}
          />
        )}
      </Svg>
      <View testID="map" style={StyleSheet.absoluteFill} {...drag.handlers} />
      {markers.map(({ id, position, element }) => (
        <View
          key={id}
          style={[
            styles.marker,
            transparentToTouches,
            { left: getPoint(position).x, top: getPoint(position).y },
          ]}
        >
          {element}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: colors.fill },
  marker: {
    ...MARKER_FRAME,
    position: 'absolute',
    marginLeft: -MARKER_FRAME.width / 2,
    marginTop: -MARKER_FRAME.height / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

import Mapbox, { type MapState } from '@rnmapbox/maps';
import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { MapService, MapViewProps } from '@/services/map';
import { spacing, useIsDarkTheme, useThemeColors } from '@/theme';
import { fitCircle, unprojectPoint, wrapLongitude, type MapPosition } from '@/utils/mapProjection';

const CIRCLE_SEGMENT_COUNT = 96;
const CAMERA_ANIMATION_MS = 400;

function convertToCoordinates({ lat, lng }: MapPosition): [number, number] {
  return [lng, lat];
}

function convertToPosition([lng = 0, lat = 0]: GeoJSON.Position): MapPosition {
  return { lat, lng: wrapLongitude(lng) };
}

function createCirclePolygon(center: MapPosition, radiusM: number): GeoJSON.Polygon {
  const unitCamera = fitCircle(center, radiusM, 2);
  const ring = Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * (index % CIRCLE_SEGMENT_COUNT)) / CIRCLE_SEGMENT_COUNT;
    const point = { x: Math.cos(angle), y: -Math.sin(angle) };
    return convertToCoordinates(unprojectPoint(point, unitCamera));
  });
  return { type: 'Polygon', coordinates: [ring] };
}

function MapboxMapView({
  camera,
  onCameraChange,
  markers,
  circle,
  topInset = 0,
  bottomInset = 0,
  onPress,
  onLoadError,
}: MapViewProps): ReactNode {
  const colors = useThemeColors();
  const isDarkTheme = useIsDarkTheme();
  const hasStyle = useRef(false);
  const hasGestureMoved = useRef(false);
  const cameraStop = {
    centerCoordinate: convertToCoordinates(camera.center),
    zoomLevel: camera.zoom,
    padding: { paddingTop: topInset, paddingBottom: bottomInset, paddingLeft: 0, paddingRight: 0 },
  };

  // Reporting the map's own animations would feed them back into `camera`.
  function reportGestureEnd({ properties }: MapState): void {
    if (hasGestureMoved.current) {
      hasGestureMoved.current = false;
      onCameraChange({ center: convertToPosition(properties.center), zoom: properties.zoom });
    }
  }

  return (
    <Mapbox.MapView
      style={StyleSheet.absoluteFill}
      styleURL={isDarkTheme ? Mapbox.StyleURL.Dark : Mapbox.StyleURL.Light}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      // Mapbox's terms require the logo and the attribution to stay visible.
      logoPosition={{ bottom: bottomInset + spacing.sm, left: spacing.sm }}
      attributionPosition={{ bottom: bottomInset + spacing.sm, right: spacing.sm }}
      requestDisallowInterceptTouchEvent
      onPress={(feature) => onPress?.(convertToPosition(feature.geometry.coordinates))}
      onCameraChanged={({ gestures }) => {
        hasGestureMoved.current = hasGestureMoved.current || gestures.isGestureActive;
      }}
      onMapIdle={reportGestureEnd}
      onDidFinishLoadingStyle={() => {
        hasStyle.current = true;
      }}
      // A failed tile reports the same error, and leaves the rest of the map usable.
      onMapLoadingError={() => !hasStyle.current && onLoadError?.()}
    >
      <Mapbox.Camera
        {...cameraStop}
        defaultSettings={cameraStop}
        animationMode="easeTo"
        animationDuration={CAMERA_ANIMATION_MS}
      />
      {circle && (
        <Mapbox.ShapeSource id="radius" shape={createCirclePolygon(circle.center, circle.radiusM)}>
          <Mapbox.FillLayer
            id="radius-fill"
            style={{ fillColor: colors.primary, fillOpacity: 0.1 }}
          />
          <Mapbox.LineLayer
            id="radius-line"
            style={{ lineColor: colors.primary, lineOpacity: 0.6 }}
          />
        </Mapbox.ShapeSource>
      )}
      {markers.map(({ id, position, element }) => (
        <Mapbox.MarkerView key={id} coordinate={convertToCoordinates(position)} allowOverlap>
          {element}
        </Mapbox.MarkerView>
      ))}
    </Mapbox.MapView>
  );
}

/** Mapbox's native view cannot be created without a token, so such a build has no `MapView`. */
export function createMapboxService(accessToken: string | undefined): MapService {
  if (!accessToken) {
    return { MapView: null };
  }
  void Mapbox.setAccessToken(accessToken).then(() => Mapbox.setTelemetryEnabled(false));
  return { MapView: MapboxMapView };
}

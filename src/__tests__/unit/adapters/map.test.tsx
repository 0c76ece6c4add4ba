import Mapbox from '@rnmapbox/maps';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { createMapboxService } from '@/services/adapters/map';

jest.mock('@rnmapbox/maps', () => ({
  __esModule: true,
  default: {
    MapView: 'MapView',
    Camera: 'Camera',
    ShapeSource: 'ShapeSource',
    FillLayer: 'FillLayer',
    LineLayer: 'LineLayer',
    MarkerView: 'MarkerView',
    StyleURL: { Dark: 'dark', Light: 'light' },
    setAccessToken: jest.fn(async (token) => token),
    setTelemetryEnabled: jest.fn(),
  },
}));

const center = { lat: 52.5, lng: 13.4 };
const movedState = { properties: { center: [190, 48], zoom: 7 } };

function getNativeView(type: string) {
  return screen.container.queryAll((element) => element.type === type)[0];
}

async function renderMap(props = {}) {
  const { MapView } = createMapboxService('pk.test');
  await render(
    <MapView camera={{ center, zoom: 9 }} onCameraChange={() => {}} markers={[]} {...props} />,
  );
  return getNativeView('MapView');
}

it('has no map view without an access token', () => {
  expect(createMapboxService(undefined).MapView).toBeNull();
});

it('turns off Mapbox’s telemetry', async () => {
  await renderMap();

  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

it('passes positions to Mapbox as longitude, latitude', async () => {
  await renderMap({ markers: [{ id: 'pin', position: center, element: <></> }] });

  expect(getNativeView('MarkerView').props.coordinate).toEqual([13.4, 52.5]);
});

it('reports a pressed position', async () => {
  const onPress = jest.fn();
  const map = await renderMap({ onPress });

  await fireEvent(map, 'press', { geometry: { coordinates: [13.4, 52.5] } });

  expect(onPress).toHaveBeenCalledWith(center);
});

it('draws the circle with its radius', async () => {
  await renderMap({ circle: { center, radiusM: 11_132 } });

  const latitudes = getNativeView('ShapeSource').props.shape.coordinates[0].map(([, lat]) => lat);

  expect(Math.max(...latitudes)).toBeCloseTo(52.6, 3);
});

it.each([
  ['reports the camera after a gesture', true, [[{ center: { lat: 48, lng: -170 }, zoom: 7 }]]],
  ['does not report its own animation', false, []],
])('%s', async (_title, isGestureActive, expectedCalls) => {
  const onCameraChange = jest.fn();
  const map = await renderMap({ onCameraChange });

  await fireEvent(map, 'cameraChanged', { ...movedState, gestures: { isGestureActive } });
  await fireEvent(map, 'mapIdle', movedState);

  expect(onCameraChange.mock.calls).toEqual(expectedCalls);
});

it('reports an error before the style has loaded', async () => {
  const onLoadError = jest.fn();
  const map = await renderMap({ onLoadError });

  await fireEvent(map, 'mapLoadingError');

  expect(onLoadError).toHaveBeenCalledTimes(1);
});

it('ignores a failed tile once the style has loaded', async () => {
  const onLoadError = jest.fn();
  const map = await renderMap({ onLoadError });
  await fireEvent(map, 'didFinishLoadingStyle');

  await fireEvent(map, 'mapLoadingError');

  expect(onLoadError).not.toHaveBeenCalled();
});

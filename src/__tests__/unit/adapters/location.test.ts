import * as Location from 'expo-location';

import { deviceLocation } from '@/services/adapters/location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const location = { coords: { latitude: 52.5, longitude: 13.4 }, timestamp: 1000 };

it.each([
  [{ granted: false, status: 'undetermined' }, 'undetermined'],
  [{ granted: false, status: 'denied' }, 'denied'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ granted: true, ios: { accuracy: 'full' } }, 'precise'],
])('maps the permission %j to %s', async (response, expected) => {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(response);

  expect(await deviceLocation.getPermission()).toBe(expected);
});

it('asks for a high-accuracy position', async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(location);

  await deviceLocation.getCurrentPosition();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.High,
  });
});

it('reports a mocked position', async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({ ...location, mocked: true });

  expect(await deviceLocation.getCurrentPosition()).toEqual({
    lat: 52.5,
    lng: 13.4,
    timestamp: 1000,
    isMocked: true,
  });
});

it('returns null without a last known position', async () => {
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(null);

  expect(await deviceLocation.getLastKnownPosition(600_000)).toBeNull();
});

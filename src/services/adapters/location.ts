import * as Location from 'expo-location';

import type { DevicePosition, LocationPermission, LocationService } from '@/services/location';

function convertPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (!response.granted) {
    return response.status === Location.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
  }
  const isApproximate =
    response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'precise';
}

function convertPosition(location: Location.LocationObject): DevicePosition {
  return {
    lat: location.coords.latitude,
    lng: location.coords.longitude,
    timestamp: location.timestamp,
    isMocked: location.mocked ?? false,
  };
}

export const deviceLocation: LocationService = {
  async getPermission() {
    return convertPermission(await Location.getForegroundPermissionsAsync());
  },
  async requestPermission() {
    return convertPermission(await Location.requestForegroundPermissionsAsync());
  },
  async getCurrentPosition() {
    // The default accuracy is about 100 m, a fifth of the check-in radius.
    const location = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return convertPosition(location);
  },
  async getLastKnownPosition(maxAgeMs) {
    const location = await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs });
    return location && convertPosition(location);
  },
};

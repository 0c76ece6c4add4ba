import { queryOptions } from '@tanstack/react-query';

import { useScreenQuery } from '@/api/queries';
import { useCurrentUser } from '@/features/auth/useCurrentUser';
import { locateDevice } from '@/features/location/locateDevice';
import { useServices } from '@/services';
import type { LocationService } from '@/services/location';
import { useDiscoverStore, type DiscoverCity } from '@/stores/discoverStore';
import type { MapPosition } from '@/utils/mapProjection';

/** About 250 m. A smaller movement keeps the stored position, and with it the cached list. */
const MIN_MOVEMENT_DEGREES = 0.0025;
/** About 100 m. The server needs no exact position for a radius of 10 km or more. */
const COORDINATE_DECIMALS = 3;

export type LocationProblem = 'denied' | 'unavailable';

export interface DiscoverOrigin {
  /** Null while locating, or when there is neither a position nor a city. */
  position: MapPosition | null;
  /** Null when the origin is the device. */
  cityName: string | null;
  homeCity: DiscoverCity | null;
  locationProblem: LocationProblem | null;
  selectCity: (city: DiscoverCity) => void;
  /** Keeps the current origin if the device cannot be located, and returns the reason. */
  selectDevicePosition: () => Promise<LocationProblem | null>;
}

function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMALS));
}

function hasMoved(from: MapPosition, to: MapPosition): boolean {
  return Math.hypot(to.lat - from.lat, to.lng - from.lng) >= MIN_MOVEMENT_DEGREES;
}

async function updateDevicePosition(location: LocationService): Promise<LocationProblem | null> {
  let permission = await location.getPermission();
  if (permission === 'undetermined') {
    permission = await location.requestPermission();
  }
  if (permission !== 'precise' && permission !== 'approximate') {
    useDiscoverStore.setState({ devicePosition: null });
    return 'denied';
  }

  const position = await locateDevice(location);
  if (!position) {
    return 'unavailable';
  }
  const { devicePosition } = useDiscoverStore.getState();
  if (!devicePosition || hasMoved(devicePosition, position)) {
    useDiscoverStore.setState({
      devicePosition: { lat: roundCoordinate(position.lat), lng: roundCoordinate(position.lng) },
    });
  }
  return null;
}

function useHomeCity(): DiscoverCity | null {
  const member = useCurrentUser().data;
  if (!member?.homeCity || member.homeLat === null || member.homeLng === null) {
    return null;
  }
  return { name: member.homeCity, lat: member.homeLat, lng: member.homeLng };
}

/** The centre of Discover: the chosen city, else the device's position, else the home city. */
export function useDiscoverOrigin(): DiscoverOrigin {
  const { location } = useServices();
  const chosenCity = useDiscoverStore((state) => state.city);
  const devicePosition = useDiscoverStore((state) => state.devicePosition);
  const homeCity = useHomeCity();
  // As a query, this runs again when the tab or the app regains focus, such as after Settings.
  const locationQuery = useScreenQuery(
    queryOptions({
      queryKey: ['device-position'],
      queryFn: () => updateDevicePosition(location),
      enabled: chosenCity === null,
      staleTime: 0,
      meta: { isTransient: true },
    }),
  );
  const locationProblem = locationQuery.isError ? 'unavailable' : (locationQuery.data ?? null);
  const city = chosenCity ?? (locationProblem && !devicePosition ? homeCity : null);

  async function selectDevicePosition(): Promise<LocationProblem | null> {
    const result = await locationQuery.refetch();
    const problem = result.isError ? 'unavailable' : (result.data ?? null);
    if (!problem) {
      useDiscoverStore.setState({ city: null });
    }
    return problem;
  }

  return {
    position: city ? { lat: city.lat, lng: city.lng } : devicePosition,
    cityName: city?.name ?? null,
    homeCity,
    locationProblem,
    selectCity: ({ name, lat, lng }) => useDiscoverStore.setState({ city: { name, lat, lng } }),
    selectDevicePosition,
  };
}

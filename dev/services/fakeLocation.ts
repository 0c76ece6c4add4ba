import type { DevicePosition, LocationPermission, LocationService } from '@/services/location';

import { createFakeStore } from './createFakeStore';

/** The venue of the demo's live show in Berlin. */
export const DEFAULT_POSITION = { lat: 52.5075, lng: 13.4519 };

interface FakeLocationState {
  permission: LocationPermission;
  /** The permission that the system prompt results in. */
  promptAnswer: LocationPermission;
  lat: number;
  lng: number;
  isMocked: boolean;
  /** Without a fix, `getCurrentPosition` never settles. */
  hasFix: boolean;
  /** The age of the last known position, or null if there is none. */
  lastKnownAgeMs: number | null;
}

export const useFakeLocationStore = createFakeStore<FakeLocationState>('location', {
  permission: 'precise',
  promptAnswer: 'precise',
  ...DEFAULT_POSITION,
  isMocked: false,
  hasFix: true,
  lastKnownAgeMs: null,
});

function createPosition(ageMs: number): DevicePosition {
  const { lat, lng, isMocked } = useFakeLocationStore.getState();
  return { lat, lng, isMocked, timestamp: Date.now() - ageMs };
}

export const fakeLocation: LocationService = {
  async getPermission() {
    return useFakeLocationStore.getState().permission;
  },
  async requestPermission() {
    const { permission, promptAnswer } = useFakeLocationStore.getState();
    const nextPermission = permission === 'undetermined' ? promptAnswer : permission;
    useFakeLocationStore.setState({ permission: nextPermission });
    return nextPermission;
  },
  async getCurrentPosition() {
    return useFakeLocationStore.getState().hasFix ? createPosition(0) : new Promise(() => {});
  },
  async getLastKnownPosition(maxAgeMs) {
    const { lastKnownAgeMs } = useFakeLocationStore.getState();
    return lastKnownAgeMs !== null && lastKnownAgeMs <= maxAgeMs
      ? createPosition(lastKnownAgeMs)
      : null;
  },
};

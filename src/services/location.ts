export type LocationPermission = 'undetermined' | 'denied' | 'approximate' | 'precise';

export interface DevicePosition {
  lat: number;
  lng: number;
  /** When the position was measured, in epoch milliseconds. */
  timestamp: number;
  isMocked: boolean;
}

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompt if the system still allows it. */
  requestPermission(): Promise<LocationPermission>;
  /** Has no timeout, and rejects when location services are off. */
  getCurrentPosition(): Promise<DevicePosition>;
  getLastKnownPosition(maxAgeMs: number): Promise<DevicePosition | null>;
}

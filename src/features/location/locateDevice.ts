import type { DevicePosition, LocationService } from '@/services/location';

const POSITION_TIMEOUT_MS = 10_000;
const MAX_LAST_KNOWN_AGE_MS = 10 * 60 * 1000;

/** Returns the current position, else a recent one, else null. The caller has the permission. */
export async function locateDevice(location: LocationService): Promise<DevicePosition | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
  });
  // Both calls reject while location services are off, which also means that there is no position.
  const position = await Promise.race([location.getCurrentPosition().catch(() => null), timeout]);
  clearTimeout(timer);
  return position ?? location.getLastKnownPosition(MAX_LAST_KNOWN_AGE_MS).catch(() => null);
}

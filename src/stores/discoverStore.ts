import type { MapPosition } from '@/utils/mapProjection';

import { createPersistedStore } from './createPersistedStore';

export interface DiscoverCity extends MapPosition {
  name: string;
}

interface DiscoverState {
  /** A chosen city replaces the device's position until the user asks for that again. */
  city: DiscoverCity | null;
  /** Kept so that Discover opens at once, and offline from the cache. */
  devicePosition: MapPosition | null;
  radiusKm: number;
  isFavoritesOnly: boolean;
}

export const useDiscoverStore = createPersistedStore<DiscoverState>(
  { name: 'discover', version: 1 },
  { city: null, devicePosition: null, radiusKm: 25, isFavoritesOnly: false },
);

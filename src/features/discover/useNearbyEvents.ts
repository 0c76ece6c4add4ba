import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import {
  getNearbyMapOptions,
  listNearbyEventsInfiniteOptions,
  type NearbyEvent,
  type VenuePin,
} from '@/api/generated';
import { getPageItems, usePagedQuery, useScreenQuery } from '@/api/queries';
import { useDiscoverStore } from '@/stores/discoverStore';
import { useSession } from '@/stores/sessionStore';
import type { MapPosition } from '@/utils/mapProjection';

const NO_POSITION = { lat: 0, lng: 0 };

export interface NearbyEvents {
  radiusKm: number;
  isFavoritesOnly: boolean;
  events: NearbyEvent[];
  eventsQuery: UseInfiniteQueryResult<unknown, unknown>;
  /** The number of events that the list can show. Undefined until it has loaded. */
  eventCount: number | undefined;
  venues: VenuePin[];
  selectedVenues: VenuePin[];
  selectVenues: (venues: VenuePin[]) => void;
  refresh: () => Promise<unknown>;
}

/** The list and the map pins around `position`, with the stored filters. */
export function useNearbyEvents(position: MapPosition | null): NearbyEvents {
  const radiusKm = useDiscoverStore((state) => state.radiusKm);
  const isMember = useSession() !== null;
  const isFavoritesOnly = useDiscoverStore((state) => state.isFavoritesOnly) && isMember;
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const area = { ...(position ?? NO_POSITION), radiusKm, favoritesOnly: isFavoritesOnly };
  const enabled = position !== null;

  const mapQuery = useScreenQuery({ ...getNearbyMapOptions({ query: area }), enabled });
  const venues = mapQuery.data?.venues ?? [];
  // A selection lapses when its venues leave the area.
  const selectedVenues = venues.filter((venue) => selectedIds.includes(venue.id));
  const hasSelection = selectedVenues.length > 0;
  const venueId = hasSelection ? selectedVenues.map((venue) => venue.id) : undefined;
  const eventsQuery = usePagedQuery({
    ...listNearbyEventsInfiniteOptions({ query: { ...area, venueId } }),
    enabled,
  });

  return {
    radiusKm,
    isFavoritesOnly,
    events: getPageItems(eventsQuery.data),
    eventsQuery,
    eventCount: hasSelection ? countEvents(selectedVenues) : mapQuery.data?.eventCount,
    venues,
    selectedVenues,
    selectVenues: (nextVenues) => setSelectedIds(nextVenues.map((venue) => venue.id)),
    refresh: () => Promise.all([mapQuery.refetch(), eventsQuery.refetch()]),
  };
}

export function countEvents(venues: readonly VenuePin[]): number {
  return venues.reduce((sum, venue) => sum + venue.eventCount, 0);
}

import { createPrivateEvent, getNearestCity, type CatalogueDate } from '@/api/generated';

import type { AssetCluster } from './scan/assetClusters';

// About 1 km, which is enough to name a city.
const CITY_LOOKUP_DECIMALS = 2;

/** Returns the member's shows on the cluster's date. The comparison happens on the phone. */
export function findEventsOnDate(cluster: AssetCluster, events: CatalogueDate[]): CatalogueDate[] {
  return events.filter(
    ({ startDate, endDate }) => startDate <= cluster.date && cluster.date <= endDate,
  );
}

async function findLocation({ position }: AssetCluster): Promise<string> {
  if (!position) {
    return '';
  }
  const { data: city } = await getNearestCity({
    query: {
      lat: Number(position.lat.toFixed(CITY_LOOKUP_DECIMALS)),
      lng: Number(position.lng.toFixed(CITY_LOOKUP_DECIMALS)),
    },
  });
  return [city.name, city.region, city.country].filter(Boolean).join(', ');
}

/** Records a cluster as a private show. It is the first request that says anything about it. */
export async function createEventForCluster(
  cluster: AssetCluster,
  { artistName, venueName }: { artistName: string; venueName: string },
): Promise<{ id: string; title: string }> {
  const location = await findLocation(cluster);
  const { data: event } = await createPrivateEvent({
    body: { date: cluster.date, artistNames: [artistName], venueName, location },
  });
  return { id: event.id, title: event.title || artistName };
}

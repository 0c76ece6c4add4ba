import Supercluster from 'supercluster';

import { projectPosition, type MapCamera, type MapPosition } from '@/utils/mapProjection';

/** Pins that are closer than this many points form a cluster. */
const CLUSTER_RADIUS = 56;
const MAX_CLUSTER_ZOOM = 17;
/** Each pin is a native view, so those further than this from the camera's centre are left out. */
const VISIBLE_RADIUS = 600;
/** The distance between centres at which a named pin covers no other pin. */
const NAMED_PIN_CLEARANCE = { x: 110, y: 36 };
const WORLD_BOUNDS: GeoJSON.BBox = [-180, -90, 180, 90];

export interface PinCluster<Item> {
  id: string;
  position: MapPosition;
  items: Item[];
  /** The zoom at which the cluster comes apart, or null if it is one item or never does. */
  expansionZoom: number | null;
  hasRoomForName: boolean;
}

/** Groups the items that would overlap on the map. */
export function clusterPins<Item extends MapPosition>(
  items: readonly Item[],
  camera: MapCamera,
): PinCluster<Item>[] {
  const index = new Supercluster<{ item: Item; itemIndex: number }>({
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_CLUSTER_ZOOM,
  }).load(
    items.map((item, itemIndex) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [item.lng, item.lat] },
      properties: { item, itemIndex },
    })),
  );

  const zoom = Math.min(Math.round(camera.zoom), MAX_CLUSTER_ZOOM);
  const clusters = index.getClusters(WORLD_BOUNDS, zoom).map(({ geometry, properties }) => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    if (!('cluster_id' in properties)) {
      const id = `item-${properties.itemIndex}`;
      return { id, position: { lat, lng }, items: [properties.item], expansionZoom: null };
    }
    const clusterId: number = properties.cluster_id;
    const expansionZoom = index.getClusterExpansionZoom(clusterId);
    return {
      id: `cluster-${clusterId}`,
      position: { lat, lng },
      items: index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.item),
      expansionZoom: expansionZoom > MAX_CLUSTER_ZOOM ? null : expansionZoom,
    };
  });

  const visibleClusters = clusters
    .map((cluster) => ({ cluster, point: projectPosition(cluster.position, camera) }))
    .filter(({ point }) => Math.hypot(point.x, point.y) <= VISIBLE_RADIUS);

  return visibleClusters.map(({ cluster, point }) => ({
    ...cluster,
    hasRoomForName: visibleClusters.every(
      (other) =>
        other.cluster === cluster ||
        Math.abs(other.point.x - point.x) >= NAMED_PIN_CLEARANCE.x ||
        Math.abs(other.point.y - point.y) >= NAMED_PIN_CLEARANCE.y,
    ),
  }));
}

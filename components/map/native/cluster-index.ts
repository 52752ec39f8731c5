import type Supercluster from 'supercluster';

import type { MapMarker } from '@/types/map';

import type { PlaceMarkerProps } from './PlaceMarker';

/** The library copies each child's props into the properties of its leaf. */
export type ClusterIndex = Supercluster<PlaceMarkerProps>;

/** The argument of `renderCluster`, which the library types as `any`. */
export interface Cluster {
  id: number;
  geometry: { coordinates: [longitude: number, latitude: number] };
}

/**
 * Returns no members for a stale `clusterId`. The library replaces its index before it replaces
 * the rendered clusters, and `getLeaves` throws for an id from the previous index.
 */
export function getClusterMembers(index: ClusterIndex | null, clusterId: number): MapMarker[] {
  try {
    return index?.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.marker) ?? [];
  } catch {
    return [];
  }
}

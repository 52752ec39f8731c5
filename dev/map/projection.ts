import type { Coordinates } from '@/types/catalog';
import type { MapMarker, MapViewProps } from '@/types/map';
import { LNG_TO_LAT_RATIO, type MapBounds } from '@/utils/map-camera';

const EDGE_PADDING = 44;
const CLUSTER_RADIUS = 58;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Projection {
  size: Size;
  visibleLngSpan: number;
  projectPoint: (coordinates: Coordinates) => Point;
}

export interface MarkerGroup extends Point {
  members: [MapMarker, ...MapMarker[]];
}

/** Fits `bounds` into the part of `size` that `insets` leave uncovered. */
export function createProjection(
  bounds: MapBounds,
  size: Size,
  insets: MapViewProps['insets'],
): Projection {
  const uncoveredHeight = size.height - insets.top - insets.bottom;
  const lngScale = Math.min(
    (size.width - 2 * EDGE_PADDING) / bounds.lngSpan,
    ((uncoveredHeight - 2 * EDGE_PADDING) / bounds.latSpan) * LNG_TO_LAT_RATIO,
  );
  const latScale = lngScale / LNG_TO_LAT_RATIO;

  return {
    size,
    visibleLngSpan: size.width / lngScale,
    projectPoint: ({ lat, lng }) => ({
      x: size.width / 2 + (lng - bounds.center.lng) * lngScale,
      y: insets.top + uncoveredHeight / 2 - (lat - bounds.center.lat) * latScale,
    }),
  };
}

/** Adds each visible marker to the first group within `CLUSTER_RADIUS`, or starts a group. */
export function groupMarkers(markers: MapMarker[], projection: Projection): MarkerGroup[] {
  const { width, height } = projection.size;
  const groups: MarkerGroup[] = [];

  for (const marker of markers) {
    const { x, y } = projection.projectPoint(marker);
    if (x < 0 || x > width || y < 0 || y > height) {
      continue;
    }
    const nearbyGroup = groups.find(
      (group) => Math.hypot(group.x - x, group.y - y) < CLUSTER_RADIUS,
    );
    if (nearbyGroup) {
      nearbyGroup.members.push(marker);
    } else {
      groups.push({ x, y, members: [marker] });
    }
  }
  return groups;
}

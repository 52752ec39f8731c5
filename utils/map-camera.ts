import type { Coordinates } from '@/types/catalog';
import type { MapMarker } from '@/types/map';

/** A rectangle on the map. Spans are in degrees. */
export interface MapBounds {
  center: Coordinates;
  latSpan: number;
  lngSpan: number;
}

/** The ground length of a degree of longitude in Kuwait, relative to a degree of latitude. */
export const LNG_TO_LAT_RATIO = 0.872;

const URBAN_AREA_BOUNDS: MapBounds = {
  center: { lat: 29.27, lng: 48.025 },
  latSpan: 0.26,
  lngSpan: 0.21,
};

// Spans of longitude. In Kuwait, 0.001 degrees is 97 m.
const NEIGHBORHOOD_SPAN = 0.012;
const STREET_SPAN = 0.0008;
const COINCIDENT_SPAN = 0.0001;
const MAX_ZOOM_VISIBLE_SPAN = 0.0015;

function getBounds(points: Coordinates[]): MapBounds {
  let [south, north, west, east] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { lat, lng } of points) {
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    west = Math.min(west, lng);
    east = Math.max(east, lng);
  }
  return {
    center: { lat: (south + north) / 2, lng: (west + east) / 2 },
    latSpan: north - south,
    lngSpan: east - west,
  };
}

function clampBounds(bounds: MapBounds, minLngSpan: number, maxLngSpan: number): MapBounds {
  const clampSpan = (span: number): number => Math.min(Math.max(span, minLngSpan), maxLngSpan);
  return {
    center: bounds.center,
    latSpan: clampSpan(bounds.latSpan / LNG_TO_LAT_RATIO) * LNG_TO_LAT_RATIO,
    lngSpan: clampSpan(bounds.lngSpan),
  };
}

/** Returns bounds that contain `targets` and at least a neighborhood. */
export function getCameraBounds(targets: Coordinates[]): MapBounds {
  return targets.length === 0
    ? URBAN_AREA_BOUNDS
    : clampBounds(getBounds(targets), NEIGHBORHOOD_SPAN, Infinity);
}

/**
 * Returns the bounds that a press on a cluster zooms to, or null if zooming cannot separate
 * `members`. The bounds span at most half of `visibleLngSpan`, so every press zooms in.
 */
export function getClusterZoomBounds(
  members: Coordinates[],
  visibleLngSpan: number,
): MapBounds | null {
  const bounds = getBounds(members);
  const isCoincident = Math.max(bounds.latSpan, bounds.lngSpan) <= COINCIDENT_SPAN;
  if (isCoincident || visibleLngSpan <= MAX_ZOOM_VISIBLE_SPAN) {
    return null;
  }
  return clampBounds(bounds, STREET_SPAN, visibleLngSpan / 2);
}

export function sumPlaceCounts(markers: MapMarker[]): number {
  return markers.reduce((sum, marker) => sum + marker.placeCount, 0);
}

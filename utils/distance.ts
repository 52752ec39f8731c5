import type { Coordinates } from '@/types/catalog';

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The haversine distance. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latitudeSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latitudeSine * latitudeSine + cosines * longitudeSine * longitudeSine;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

export function sortByDistance<T extends Coordinates>(points: T[], origin: Coordinates): T[] {
  return points
    .map((point) => ({ point, distanceMeters: getDistanceMeters(origin, point) }))
    .sort((a, b) => a.distanceMeters - b.distanceMeters)
    .map(({ point }) => point);
}

export function getShortestDistanceMeters(points: Coordinates[], origin: Coordinates): number {
  return points.reduce(
    (shortest, point) => Math.min(shortest, getDistanceMeters(origin, point)),
    Infinity,
  );
}

/** `points` must not be empty. */
export function findNearest<T extends Coordinates>(points: T[], origin: Coordinates): T {
  return points.reduce((nearest, point) =>
    getDistanceMeters(origin, point) < getDistanceMeters(origin, nearest) ? point : nearest,
  );
}

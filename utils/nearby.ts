import type { Branch, Coordinates, PlaceKind } from '@/types/catalog';

import { type CatalogIndex, type Listing, narrowListings } from './catalog-index';
import { getDistanceMeters, getShortestDistanceMeters } from './distance';
import { OPEN_NOW_FILTER } from './filter-list';
import { filterByTime } from './filter-listings';
import { MS_PER_MINUTE } from './kuwait-time';
import { sortByNearestBranch } from './sort-listings';

const AFTER_MEAL_KINDS: PlaceKind[] = ['cafe', 'sweet'];
const AFTER_MEAL_RADIUS_METERS = 2000;
export const AFTER_MEAL_DELAY_MS = 90 * MS_PER_MINUTE;
const MAX_AFTER_MEAL_PLACES = 6;
/** Reaches a town from anywhere in Kuwait. A visitor abroad has nothing nearby. */
const OPEN_NEARBY_RADIUS_METERS = 150_000;
const MAX_OPEN_NEARBY_PLACES = 8;

export function isInSameMall(a: Branch, b: Branch): boolean {
  return a.mallId !== undefined && a.mallId === b.mallId;
}

/** Cafes and sweet shops near `origin` that will be open after a meal, its own mall first. */
export function findCoffeeAndDessert(
  catalogIndex: CatalogIndex,
  origin: Branch,
  now: number,
): Listing[] {
  const nearbyListings = narrowListings(
    catalogIndex.listings.filter(({ place }) => AFTER_MEAL_KINDS.includes(place.kind)),
    (branch) => getDistanceMeters(origin, branch) <= AFTER_MEAL_RADIUS_METERS,
  );
  const openListings = sortByNearestBranch(
    filterByTime(nearbyListings, [OPEN_NOW_FILTER], now + AFTER_MEAL_DELAY_MS),
    origin,
  );

  const insideMall = narrowListings(openListings, (branch) => isInSameMall(origin, branch));
  const outsideMall = openListings.filter(
    ({ branches }) => !branches.some((branch) => isInSameMall(origin, branch)),
  );
  return [...insideMall, ...outsideMall].slice(0, MAX_AFTER_MEAL_PLACES);
}

export function findOpenNearby(
  catalogIndex: CatalogIndex,
  position: Coordinates,
  now: number,
): Listing[] {
  const openListings = filterByTime(catalogIndex.listings, [OPEN_NOW_FILTER], now);
  return sortByNearestBranch(openListings, position)
    .slice(0, MAX_OPEN_NEARBY_PLACES)
    .filter(
      ({ branches }) => getShortestDistanceMeters(branches, position) <= OPEN_NEARBY_RADIUS_METERS,
    );
}

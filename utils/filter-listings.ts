import type { Place } from '@/types/catalog';
import type { Filter, PlaceFilterKey } from '@/types/filters';

import { type CatalogIndex, type Listing, narrowListings } from './catalog-index';
import { getChosenTime, getFilterValues, hasFilter, OPEN_NOW_FILTER } from './filter-list';
import { getChosenMoment, getLiveMoment, isOpen } from './hours';
import { searchPlaces } from './search';

/** For each filter key, the values that a place has. */
export const PLACE_VALUE_GETTERS: Record<PlaceFilterKey, (place: Place) => string[]> = {
  bookable: (place) => [String(place.bookable)],
  category: (place) => place.categoryIds,
  collection: (place) => place.collectionIds,
  cuisine: (place) => place.cuisineIds,
  amenity: (place) => place.amenityIds,
  audience: (place) => place.audiences,
  price: (place) => [String(place.priceLevel)],
  smoking: (place) => [place.smoking],
};

const PLACE_FILTER_KEYS = Object.keys(PLACE_VALUE_GETTERS) as PlaceFilterKey[];

function searchListings(catalogIndex: CatalogIndex, query: string): Listing[] {
  return searchPlaces(catalogIndex.getSearchIndex(), query).flatMap(({ placeId, districtIds }) => {
    const listing = catalogIndex.listingsByPlaceId.get(placeId);
    if (!listing || listing.place.kind === 'mall') return [];
    if (!districtIds) return listing;
    return narrowListings([listing], (branch) => districtIds.includes(branch.districtId));
  });
}

function filterByPlaceField(listings: Listing[], key: PlaceFilterKey, values: string[]): Listing[] {
  if (values.length === 0) return listings;
  const getValues = PLACE_VALUE_GETTERS[key];
  if (key === 'amenity') {
    return listings.filter(({ place }) => values.every((id) => getValues(place).includes(id)));
  }
  const isSelected = (value: string): boolean => values.includes(value);
  return listings.filter(({ place }) => getValues(place).some(isSelected));
}

function filterByArea(
  listings: Listing[],
  catalogIndex: CatalogIndex,
  filters: Filter[],
): Listing[] {
  const districtIds = new Set(getFilterValues(filters, 'district'));
  const governorateIds = getFilterValues(filters, 'governorate');
  if (districtIds.size === 0 && governorateIds.length === 0) return listings;

  for (const district of catalogIndex.catalog.districts) {
    if (governorateIds.includes(district.governorateId)) districtIds.add(district.id);
  }
  return narrowListings(listings, (branch) => districtIds.has(branch.districtId));
}

export function filterByTime(listings: Listing[], filters: Filter[], now: number): Listing[] {
  const chosenTime = getChosenTime(filters);
  if (chosenTime === undefined && !hasFilter(filters, OPEN_NOW_FILTER)) return listings;

  const moment = chosenTime === undefined ? getLiveMoment(now) : getChosenMoment(chosenTime);
  return narrowListings(listings, (branch) => isOpen(branch, moment));
}

/** The places that match the query, best first or, without a query, all places by rank. */
export function findCandidates(catalogIndex: CatalogIndex, filters: Filter[]): Listing[] {
  const [query] = getFilterValues(filters, 'query');
  return query === undefined ? catalogIndex.listings : searchListings(catalogIndex, query);
}

/** Applies every filter except the query and the time. */
export function filterByAttributes(
  listings: Listing[],
  catalogIndex: CatalogIndex,
  filters: Filter[],
): Listing[] {
  const matches = PLACE_FILTER_KEYS.reduce(
    (remaining, key) => filterByPlaceField(remaining, key, getFilterValues(filters, key)),
    listings,
  );
  return filterByArea(matches, catalogIndex, filters);
}

/** The places that match every filter, each with only the branches that satisfy area and time. */
export function filterListings(
  catalogIndex: CatalogIndex,
  filters: Filter[],
  now: number,
): Listing[] {
  const candidates = findCandidates(catalogIndex, filters);
  // Hours cost the most, so they are checked last, on the fewest branches.
  return filterByTime(filterByAttributes(candidates, catalogIndex, filters), filters, now);
}

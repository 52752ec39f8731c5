import type { Filter, FilterKey, PlaceFilterKey } from '@/types/filters';

import type { CatalogIndex, Listing } from './catalog-index';
import { AREA_KEYS, hasFilter, OPEN_NOW_FILTER, removeFilters } from './filter-list';
import {
  filterByAttributes,
  filterByTime,
  findCandidates,
  PLACE_VALUE_GETTERS,
} from './filter-listings';

/** The number of places for each option's value. A value with none is absent. */
export type OptionCounts = Map<string, number>;

export type AreaCounts = Record<'district' | 'governorate', OptionCounts>;

/** Counts options under the other filters. Each count is computed only when it is requested. */
export interface FilterCounter {
  matchCount: number;
  countOptions: (key: PlaceFilterKey) => OptionCounts;
  countTimes: () => { anyTime: number; openNow: number };
  countAreas: () => AreaCounts;
}

function countValues(listings: Listing[], getValues: (listing: Listing) => string[]): OptionCounts {
  const counts: OptionCounts = new Map();
  const increment = (value: string): void => void counts.set(value, (counts.get(value) ?? 0) + 1);
  listings.forEach((listing) => getValues(listing).forEach(increment));
  return counts;
}

export function createFilterCounter(
  catalogIndex: CatalogIndex,
  filters: Filter[],
  now: number,
): FilterCounter {
  const candidates = findCandidates(catalogIndex, filters);
  // Hours cost the most, so they are checked once for all the counts.
  const openCandidates = filterByTime(candidates, filters, now);
  const matches = filterByAttributes(openCandidates, catalogIndex, filters);

  function findMatchesWithout(keys: FilterKey[]): Listing[] {
    const otherFilters = removeFilters(filters, keys);
    if (otherFilters.length === filters.length) return matches;
    return filterByAttributes(openCandidates, catalogIndex, otherFilters);
  }

  return {
    matchCount: matches.length,

    countOptions(key) {
      // Amenities are ANDed, so the chosen ones restrict the others.
      const listings = key === 'amenity' ? matches : findMatchesWithout([key]);
      const getValues = PLACE_VALUE_GETTERS[key];
      return countValues(listings, ({ place }) => getValues(place));
    },

    countTimes() {
      const anyTimeMatches = filterByAttributes(candidates, catalogIndex, filters);
      const openNowMatches = hasFilter(filters, OPEN_NOW_FILTER)
        ? matches
        : filterByTime(anyTimeMatches, [OPEN_NOW_FILTER], now);
      return { anyTime: anyTimeMatches.length, openNow: openNowMatches.length };
    },

    countAreas() {
      const listings = findMatchesWithout(AREA_KEYS);
      const getGovernorateId = (districtId: string): string =>
        catalogIndex.districtsById.get(districtId)?.governorateId ?? '';
      return {
        district: countValues(listings, ({ branches }) => [
          ...new Set(branches.map((branch) => branch.districtId)),
        ]),
        governorate: countValues(listings, ({ branches }) => [
          ...new Set(branches.map((branch) => getGovernorateId(branch.districtId))),
        ]),
      };
    },
  };
}

/** The records with the most places first. */
export function sortByCount<T extends { id: string }>(records: T[], counts: OptionCounts): T[] {
  return [...records].sort((a, b) => (counts.get(b.id) ?? 0) - (counts.get(a.id) ?? 0));
}

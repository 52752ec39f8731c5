import { useMemo } from 'react';

import { useLocationStore } from '@/stores/location-store';
import type { Filter, SortOrder } from '@/types/filters';
import type { Listing } from '@/utils/catalog-index';
import { filterListings } from '@/utils/filter-listings';
import { sortByName, sortByNearestBranch } from '@/utils/sort-listings';

import { useCatalog } from './useCatalog';
import { useFilterTime } from './useFilters';
import { useLocalization } from './useLocalization';

export function useFilteredListings(
  filters: Filter[],
  sortOrder: SortOrder = 'recommended',
): Listing[] {
  const catalogIndex = useCatalog();
  const { language } = useLocalization();
  const now = useFilterTime(filters);
  const origin = useLocationStore(({ position }) => (sortOrder === 'nearest' ? position : null));

  return useMemo(() => {
    const listings = filterListings(catalogIndex, filters, now);
    if (sortOrder === 'name') return sortByName(listings, language);
    return origin ? sortByNearestBranch(listings, origin) : listings;
  }, [catalogIndex, filters, now, sortOrder, language, origin]);
}

import { useMemo } from 'react';

import { useRecentStore } from '@/stores/recent-store';
import { useSavedStore } from '@/stores/saved-store';
import { findByIds, type Listing } from '@/utils/catalog-index';

import { useCatalog } from './useCatalog';

/** Hides the entries whose place is not in the catalog. */
function useListings(entries: { placeId: string }[]): Listing[] {
  const { listingsByPlaceId } = useCatalog();
  return useMemo(() => {
    const placeIds = entries.map(({ placeId }) => placeId);
    return findByIds(listingsByPlaceId, placeIds);
  }, [listingsByPlaceId, entries]);
}

export function useSavedListings(): Listing[] {
  return useListings(useSavedStore(({ data }) => data.places));
}

export function useRecentListings(): Listing[] {
  return useListings(useRecentStore(({ data }) => data.views));
}

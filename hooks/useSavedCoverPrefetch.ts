import { Image } from 'expo-image';
import { useEffect, useRef } from 'react';

import { useCatalogRefresh } from './useCatalogQueries';
import { useSavedListings } from './useStoredListings';

/** Keeps the covers of saved places in the disk cache, for offline use. */
export function useSavedCoverPrefetch(): void {
  const listings = useSavedListings();
  const { isOffline } = useCatalogRefresh();
  const prefetchedUrls = useRef(new Set<string>());

  useEffect(() => {
    if (isOffline) return;
    for (const { place } of listings) {
      const [url] = place.photos;
      if (!url || prefetchedUrls.current.has(url)) continue;
      Image.prefetch(url, 'disk')
        .then((isCached) => isCached && prefetchedUrls.current.add(url))
        .catch(() => console.warn(`Could not prefetch ${url}`));
    }
  }, [listings, isOffline]);
}

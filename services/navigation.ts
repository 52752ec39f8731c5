import { router } from 'expo-router';

import { resetResults } from '@/stores/filter-store';
import type { Branch, Place } from '@/types/catalog';
import type { Filter, SortOrder } from '@/types/filters';

/** Starts from only `filters`, whatever was chosen before. */
export function openResults(filters: Filter[], sortOrder: SortOrder = 'recommended'): void {
  resetResults(filters, sortOrder);
  router.navigate('/results');
}

export function openResultsWithFilterSheet(): void {
  resetResults([], 'recommended');
  router.navigate({ pathname: '/results', params: { sheet: 'all' } });
}

/** Without `branch`, the screen opens on the nearest one. */
export function openPlace(place: Place, branch?: Branch): void {
  const branchParams = branch && { branchId: branch.id };
  router.push({ pathname: '/place/[slug]', params: { slug: place.slug, ...branchParams } });
}

export function openPlaceMap(place: Place): void {
  router.push({ pathname: '/place-map', params: { placeId: place.id } });
}

export function goHome(): void {
  router.dismissTo('/');
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

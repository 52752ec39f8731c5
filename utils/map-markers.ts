import type { Branch, Place } from '@/types/catalog';
import type { Filter } from '@/types/filters';
import type { MapMarker } from '@/types/map';

import { type CatalogIndex, findInsideMall, type Listing } from './catalog-index';
import { filterListings } from './filter-listings';
import type { MarkerLabels } from './marker-labels';

function buildMarker(place: Place, branch: Branch, placeCount: number, label: string): MapMarker {
  const { id, lat, lng } = branch;
  return { id, lat, lng, placeId: place.id, kind: place.kind, placeCount, label };
}

/** The markers of one place: a mall's badge, or a pin for each branch, inside malls too. */
export function buildPlaceMarkers(
  catalogIndex: CatalogIndex,
  { place, branches }: Listing,
  labels: MarkerLabels,
): MapMarker[] {
  if (place.kind !== 'mall') {
    return branches.map((branch) =>
      buildMarker(place, branch, 1, labels.getPinLabel(place, branch)),
    );
  }
  const placeCount = findInsideMall(catalogIndex.listings, place.id).length;
  return branches
    .slice(0, 1)
    .map((branch) =>
      buildMarker(place, branch, placeCount, labels.getMallLabel(place, placeCount)),
    );
}

/** A pin for each matching branch outside a mall, and one badge for each mall. */
export function buildMapMarkers(
  catalogIndex: CatalogIndex,
  filters: Filter[],
  now: number,
  labels: MarkerLabels,
): MapMarker[] {
  const markers: MapMarker[] = [];
  const placeIdsByMallId = new Map(
    catalogIndex.malls.map(({ place }) => [place.id, new Set<string>()]),
  );

  filterListings(catalogIndex, filters, now).forEach(({ place, branches }) => {
    branches.forEach((branch) => {
      if (branch.mallId) placeIdsByMallId.get(branch.mallId)?.add(place.id);
      else markers.push(buildMarker(place, branch, 1, labels.getPinLabel(place, branch)));
    });
  });

  for (const { place: mall, branches } of catalogIndex.malls) {
    const [branch] = branches;
    const placeCount = placeIdsByMallId.get(mall.id)?.size ?? 0;
    if (branch && (placeCount > 0 || filters.length === 0)) {
      markers.push(buildMarker(mall, branch, placeCount, labels.getMallLabel(mall, placeCount)));
    }
  }
  return markers;
}

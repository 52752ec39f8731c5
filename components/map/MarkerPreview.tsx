import type { ReactElement } from 'react';

import { PlaceRow } from '@/components/place/PlaceRow';
import { useCatalog } from '@/hooks/useCatalog';
import type { MapMarker } from '@/types/map';
import type { Moment } from '@/utils/hours';

interface MarkerPreviewProps {
  marker: MapMarker;
  chosenMoment: Moment | undefined;
}

/** The card of a pin. It leads to that pin's branch. */
export function MarkerPreview({ marker, chosenMoment }: MarkerPreviewProps): ReactElement | null {
  const listing = useCatalog().listingsByPlaceId.get(marker.placeId);
  const branch = listing?.branches.find(({ id }) => id === marker.id);
  if (!listing || !branch) return null;
  return (
    <PlaceRow listing={{ place: listing.place, branches: [branch] }} chosenMoment={chosenMoment} />
  );
}

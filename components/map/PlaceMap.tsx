import { type ReactElement, useMemo } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import { useLocalization } from '@/hooks/useLocalization';
import { useMarkerLabels } from '@/hooks/useMarkerLabels';
import type { Listing } from '@/utils/catalog-index';
import { buildPlaceMarkers } from '@/utils/map-markers';

import { MapScreen } from './MapScreen';
import { MapTitle } from './MapTitle';

interface PlaceMapProps {
  listing: Listing;
}

/** The map of one place: its branches or, for a mall, its badge with the Mall sheet open. */
export function PlaceMap({ listing }: PlaceMapProps): ReactElement {
  const catalogIndex = useCatalog();
  const { getName } = useLocalization();
  const labels = useMarkerLabels();

  const markers = useMemo(
    () => buildPlaceMarkers(catalogIndex, listing, labels),
    [catalogIndex, listing, labels],
  );

  return (
    <MapScreen
      markers={markers}
      fittedPoints={markers}
      initialMarker={markers.length === 1 ? markers[0] : undefined}
      isPushed
      controls={<MapTitle title={getName(listing.place)} />}
    />
  );
}

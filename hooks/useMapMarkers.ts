import { useMemo, useState } from 'react';

import type { Coordinates } from '@/types/catalog';
import type { Filter } from '@/types/filters';
import type { MapMarker } from '@/types/map';
import { buildMapMarkers } from '@/utils/map-markers';

import { useCatalog } from './useCatalog';
import { useFilterTime } from './useFilters';
import { useMarkerLabels } from './useMarkerLabels';

interface MapMarkers {
  markers: MapMarker[];
  /** Follows the filters but not the clock, so that the camera never moves by itself. */
  fittedPoints: Coordinates[];
}

/** Without filters, the camera shows the urban area unless `isAlwaysFitted`. */
export function useMapMarkers(filters: Filter[], isAlwaysFitted: boolean): MapMarkers {
  const catalogIndex = useCatalog();
  const labels = useMarkerLabels();
  const now = useFilterTime(filters);
  const markers = useMemo(
    () => buildMapMarkers(catalogIndex, filters, now, labels),
    [catalogIndex, filters, now, labels],
  );

  const currentFit = { filters, points: isAlwaysFitted || filters.length > 0 ? markers : [] };
  const [fit, setFit] = useState(currentFit);
  if (fit.filters !== filters) setFit(currentFit);

  return { markers, fittedPoints: fit.points };
}

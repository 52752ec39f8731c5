import { createContext, useContext } from 'react';

import type { MapViewProps } from '@/types/map';

import type { GetLabelProps } from './use-marker-label-props';

export interface MarkerState extends Pick<
  MapViewProps,
  'selectedMarker' | 'userPosition' | 'onMarkerPress'
> {
  getLabelProps: GetLabelProps;
}

/**
 * The clustering library rebuilds its index whenever its children change. Marker state that
 * changes more often than the marker list therefore travels by context, not by props.
 */
export const MarkerContext = createContext<MarkerState | null>(null);

export function useMarkerState(): MarkerState {
  const markerState = useContext(MarkerContext);
  if (!markerState) {
    throw new Error('useMarkerState must be called inside MarkerContext.');
  }
  return markerState;
}

import type { ReactElement } from 'react';
import { type LatLng, Marker } from 'react-native-maps';

import type { MapMarker } from '@/types/map';

import { MallBadge } from '../MallBadge';
import { CENTER_ANCHOR } from './coordinates';
import { useMarkerState } from './marker-context';
import { PIN_IMAGES } from './pin-images';
import { RasterizedMarker } from './RasterizedMarker';

export interface PlaceMarkerProps {
  marker: MapMarker;
  /** The clustering library recognizes a marker by this prop. */
  coordinate: LatLng;
}

export function PlaceMarker({ marker, coordinate }: PlaceMarkerProps): ReactElement {
  const { selectedMarker, onMarkerPress } = useMarkerState();
  const isSelected = marker.id === selectedMarker?.id;
  const markerProps = {
    coordinate,
    accessibilityLabel: marker.label,
    zIndex: isSelected ? 2 : 1,
    onPress: () => onMarkerPress(marker),
  };

  if (marker.kind === 'mall') {
    return (
      <RasterizedMarker key={marker.placeCount} {...markerProps}>
        <MallBadge placeCount={marker.placeCount} />
      </RasterizedMarker>
    );
  }

  const images = PIN_IMAGES[marker.kind];
  return (
    <Marker
      {...markerProps}
      image={isSelected ? images.selected : images.normal}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={false}
    />
  );
}

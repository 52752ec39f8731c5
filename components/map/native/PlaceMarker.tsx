import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { type LatLng, Marker } from 'react-native-maps';

import type { MapMarker } from '@/types/map';

import { MallBadge } from '../MallBadge';
import { PlacePin } from '../PlacePin';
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
  const { selectedMarker, getLabelProps, onMarkerPress } = useMarkerState();
  const isSelected = marker.id === selectedMarker?.id;
  const markerProps = {
    coordinate,
    ...getLabelProps(marker.label),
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

  // On iOS, `image` loads through RCTBridge.currentBridge, which is nil in this React Native.
  if (Platform.OS === 'ios') {
    return (
      <RasterizedMarker key={String(isSelected)} {...markerProps}>
        <PlacePin kind={marker.kind} isSelected={isSelected} />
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

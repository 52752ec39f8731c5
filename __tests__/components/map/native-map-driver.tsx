import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Marker } from 'react-native-maps';

import { NativeMapView } from '@/components/map/native/NativeMapView';
import { SALMIYA } from '@/test/builders';
import type { Coordinates } from '@/types/catalog';
import type { MapMarker, MapViewProps } from '@/types/map';
import { LNG_TO_LAT_RATIO } from '@/utils/map-camera';

const TILE_SIZE = 256;

/** A cafe in Salmiya, labelled with its id. */
export function buildMarker(id: string, fields: Partial<MapMarker> = {}): MapMarker {
  return { id, placeId: id, kind: 'cafe', placeCount: 1, label: id, ...SALMIYA, ...fields };
}

export function getNativeMap() {
  return screen.getByTestId('native-map');
}

export function loadMap(): void {
  const layout = { x: 0, y: 0, ...Dimensions.get('window') };
  act(() => getNativeMap().props.onLayout({ nativeEvent: { layout } }));
  act(() => getNativeMap().props.onMapReady());
}

export function renderUnloadedMap(fields: Partial<MapViewProps>) {
  const props: MapViewProps = {
    markers: [],
    selectedMarker: null,
    cameraTargets: [],
    userPosition: null,
    insets: { top: 100, bottom: 0 },
    isDark: false,
    isVisible: true,
    getClusterLabel: (placeCount) => `${placeCount} places`,
    onMarkerPress: jest.fn(),
    onCoincidentMarkersPress: jest.fn(),
    onMapPress: jest.fn(),
    ...fields,
  };
  render(<NativeMapView {...props} />);
  return {
    ...props,
    updateProps: (changes: Partial<MapViewProps>) =>
      screen.rerender(<NativeMapView {...props} {...changes} />),
  };
}

export function renderMap(fields: Partial<MapViewProps>) {
  const map = renderUnloadedMap(fields);
  loadMap();
  return map;
}

/** Sends the event that ends a gesture. `zoom` is a Google Maps zoom level. */
export function moveCamera(center: Coordinates, zoom: number): void {
  const { width, height } = Dimensions.get('window');
  const degreesPerPoint = 360 / (TILE_SIZE * 2 ** zoom);
  const region = {
    latitude: center.lat,
    longitude: center.lng,
    latitudeDelta: height * degreesPerPoint * LNG_TO_LAT_RATIO,
    longitudeDelta: width * degreesPerPoint,
  };
  act(() => getNativeMap().props.onRegionChangeComplete({ nativeEvent: { region } }));
}

export function pressMarker(label: string): void {
  fireEvent.press(screen.getByLabelText(label));
}

export function countMountedMarkers(): number {
  return screen.UNSAFE_queryAllByType(Marker).length;
}

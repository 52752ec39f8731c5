import type { LatLng, Region } from 'react-native-maps';

import type { Coordinates } from '@/types/catalog';
import type { MapBounds } from '@/utils/map-camera';

export const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function convertToRegion({ center, latSpan, lngSpan }: MapBounds): Region {
  return { ...convertToLatLng(center), latitudeDelta: latSpan, longitudeDelta: lngSpan };
}

export function getCorners({ center, latSpan, lngSpan }: MapBounds): LatLng[] {
  return [
    { latitude: center.lat - latSpan / 2, longitude: center.lng - lngSpan / 2 },
    { latitude: center.lat + latSpan / 2, longitude: center.lng + lngSpan / 2 },
  ];
}

import type { ComponentType } from 'react';
import { Platform } from 'react-native';

import type { MapViewProps } from '@/types/map';

import { hasGoogleMapsKey } from './google-maps-key';
import { NativeMapView } from './NativeMapView';

/** Returns null on Android without a Google Maps key, where mounting a map crashes the app. */
export function getDeviceMapView(): ComponentType<MapViewProps> | null {
  return Platform.OS === 'android' && !hasGoogleMapsKey() ? null : NativeMapView;
}

import { screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';

import { getDeviceMapView } from '@/components/map/native/get-device-map-view';
import { NativeMapView } from '@/components/map/native/NativeMapView';

import { renderUnloadedMap } from './native-map-driver';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: {} }));

function setKeyPresence(hasGoogleMapsKey: { ios: boolean; android: boolean }): void {
  Object.assign(Constants.expoConfig!, { extra: { hasGoogleMapsKey } });
}

afterEach(() => jest.restoreAllMocks());

test('Android has a map when it has a key', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  setKeyPresence({ ios: false, android: true });

  expect(getDeviceMapView()).toBe(NativeMapView);
});

test('Android has no map without a key', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  setKeyPresence({ ios: true, android: false });

  expect(getDeviceMapView()).toBeNull();
});

test('iOS has a map without a key', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  setKeyPresence({ ios: false, android: false });

  expect(getDeviceMapView()).toBe(NativeMapView);
});

test.each([
  { hasKey: true, provider: 'google' },
  { hasKey: false, provider: undefined },
])('the provider is $provider when hasKey is $hasKey', ({ hasKey, provider }) => {
  setKeyPresence({ ios: hasKey, android: hasKey });

  renderUnloadedMap({});

  expect(screen.UNSAFE_getByType(MapView).props.provider).toBe(provider);
});

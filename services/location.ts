import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';

import type { Coordinates } from '@/types/catalog';

const MAX_LAST_POSITION_AGE_MS = 2 * 60_000;

export type LocationPermission = 'notAsked' | 'granted' | 'denied';

export interface DevicePosition extends Coordinates {
  accuracyMeters: number;
}

/** `getPosition` and `getAreaNames` can reject or hang, so callers apply a timeout. */
export interface LocationService {
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  getPosition: () => Promise<DevicePosition>;
  /** Reverse geocodes, and returns the most specific name first. */
  getAreaNames: (position: Coordinates) => Promise<string[]>;
  openSettings: () => Promise<void>;
}

function toPermission({ status }: Location.LocationPermissionResponse): LocationPermission {
  if (status === Location.PermissionStatus.UNDETERMINED) return 'notAsked';
  return status === Location.PermissionStatus.GRANTED ? 'granted' : 'denied';
}

let wasRefusedSinceLaunch = false;
let pendingPosition: Promise<Location.LocationObject> | null = null;

/** The native request cannot be cancelled, so callers share the one that is running. */
function getCurrentPosition(): Promise<Location.LocationObject> {
  pendingPosition ??= Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
    mayShowUserSettingsDialog: false,
  }).finally(() => {
    pendingPosition = null;
  });
  return pendingPosition;
}

export const deviceLocationService: LocationService = {
  async getPermission() {
    const response = await Location.getForegroundPermissionsAsync();
    // Android reports an expired "Only this time" as denied, although it would ask again.
    const canAsk = !response.granted && response.canAskAgain && !wasRefusedSinceLaunch;
    return canAsk ? 'notAsked' : toPermission(response);
  },

  async requestPermission() {
    const permission = toPermission(await Location.requestForegroundPermissionsAsync());
    wasRefusedSinceLaunch = permission === 'denied';
    return permission;
  },

  async getPosition() {
    if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location services are off');
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_LAST_POSITION_AGE_MS })) ??
      (await getCurrentPosition());
    return { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy ?? 0 };
  },

  async getAreaNames({ lat, lng }) {
    const [address] = await Location.reverseGeocodeAsync({ latitude: lat, longitude: lng });
    // `region` is the governorate, which can share its name with a district.
    return [address?.district, address?.city, address?.subregion].flatMap((name) => name ?? []);
  },

  openSettings,
};

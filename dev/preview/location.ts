import type { DevicePosition, LocationPermission, LocationService } from '@/services/location';

import { getSetting, setSetting } from './settings';

const SALMIYA = { lat: 29.3335, lng: 48.0745 };

/** By the `location` setting. Any other value, such as `unavailable`, has no position. */
const POSITIONS = new Map<string | null, DevicePosition>([
  ['granted', { ...SALMIYA, accuracyMeters: 30 }],
  ['approximate', { ...SALMIYA, accuracyMeters: 3000 }],
  ['outside', { lat: 29.6, lng: 47.0, accuracyMeters: 30 }],
]);

async function getPermission(): Promise<LocationPermission> {
  const setting = getSetting('location') ?? 'notAsked';
  return setting === 'notAsked' || setting === 'denied' ? setting : 'granted';
}

/** A visitor in Salmiya who allows location when asked, unless the `location` setting says otherwise. */
export const previewLocationService: LocationService = {
  getPermission,

  async requestPermission() {
    if ((await getPermission()) === 'notAsked') setSetting('location', 'granted');
    return getPermission();
  },

  async getPosition() {
    const position = POSITIONS.get(getSetting('location'));
    if (!position) throw new Error('The preview has no position');
    return position;
  },

  getAreaNames: async () => [],

  async openSettings() {
    setSetting('location', 'granted');
    window.location.reload();
  },
};

import * as Location from 'expo-location';

import { deviceLocationService } from '@/services/location';
import { SALMIYA } from '@/test/builders';

jest.mock('expo-location');

const nativeLocation = jest.mocked(Location);
const FIX = {
  coords: { latitude: 29.333, longitude: 48.076, accuracy: 20 },
} as Location.LocationObject;

beforeEach(() => {
  jest.resetAllMocks();
  nativeLocation.hasServicesEnabledAsync.mockResolvedValue(true);
  nativeLocation.getLastKnownPositionAsync.mockResolvedValue(null);
  nativeLocation.getCurrentPositionAsync.mockResolvedValue(FIX);
});

describe('permission', () => {
  test.each([
    ['undetermined', 'notAsked'],
    ['granted', 'granted'],
    ['denied', 'denied'],
  ])('the status %s is read as %s, without asking', async (status, expected) => {
    const response = { status } as Location.LocationPermissionResponse;
    nativeLocation.getForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await deviceLocationService.getPermission()).toBe(expected);
    expect(nativeLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test.each([
    ['granted', 'notAsked'],
    ['denied', 'denied'],
  ])(
    'after the answer %s, a permission that Android would ask for again is %s',
    async (answer, expected) => {
      const response = {
        status: 'denied',
        canAskAgain: true,
      } as Location.LocationPermissionResponse;
      nativeLocation.requestForegroundPermissionsAsync.mockResolvedValue({
        ...response,
        status: answer as Location.PermissionStatus,
      });
      nativeLocation.getForegroundPermissionsAsync.mockResolvedValue(response);
      await deviceLocationService.requestPermission();

      expect(await deviceLocationService.getPermission()).toBe(expected);
    },
  );

  test('a request returns the answer for foreground access', async () => {
    const response = { status: 'denied' } as Location.LocationPermissionResponse;
    nativeLocation.requestForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await deviceLocationService.requestPermission()).toBe('denied');
  });
});

describe('getPosition', () => {
  test('rejects when location services are off', async () => {
    nativeLocation.hasServicesEnabledAsync.mockResolvedValue(false);

    await expect(deviceLocationService.getPosition()).rejects.toThrow('Location services are off');
  });

  test('uses the last known position without a new request', async () => {
    nativeLocation.getLastKnownPositionAsync.mockResolvedValue(FIX);

    expect(await deviceLocationService.getPosition()).toEqual({ ...SALMIYA, accuracyMeters: 20 });
    expect(nativeLocation.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  test('concurrent calls share one balanced request that opens no dialog', async () => {
    await Promise.all([deviceLocationService.getPosition(), deviceLocationService.getPosition()]);

    expect(nativeLocation.getCurrentPositionAsync.mock.calls).toEqual([
      [{ accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false }],
    ]);
  });

  test('a failed request is not reused', async () => {
    nativeLocation.getCurrentPositionAsync.mockRejectedValueOnce(new Error('No fix'));
    await expect(deviceLocationService.getPosition()).rejects.toThrow('No fix');

    expect(await deviceLocationService.getPosition()).toEqual({ ...SALMIYA, accuracyMeters: 20 });
  });
});

describe('getAreaNames', () => {
  test('returns the district, city and subregion that are present, and never the region', async () => {
    const address = { district: 'Block 4', city: null, subregion: 'Salmiya', region: 'Hawalli' };
    nativeLocation.reverseGeocodeAsync.mockResolvedValue([
      address as Location.LocationGeocodedAddress,
    ]);

    expect(await deviceLocationService.getAreaNames(SALMIYA)).toEqual(['Block 4', 'Salmiya']);
  });

  test('returns no names when the geocoder finds no address', async () => {
    nativeLocation.reverseGeocodeAsync.mockResolvedValue([]);

    expect(await deviceLocationService.getAreaNames(SALMIYA)).toEqual([]);
  });
});

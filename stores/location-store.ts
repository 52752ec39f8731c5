import { create } from 'zustand';

import type { LocationPermission, LocationService } from '@/services/location';
import type { Coordinates } from '@/types/catalog';
import { withTimeout } from '@/utils/timeout';

const POSITION_TIMEOUT_MS = 10_000;
const GEOCODER_TIMEOUT_MS = 3000;
/** Both platforms report 2 km or more when only approximate access is granted. */
const MAX_PRECISE_ACCURACY_METERS = 1000;

export type LocationStatus = 'notAsked' | 'granted' | 'approximate' | 'denied' | 'unavailable';

interface LocationState {
  status: LocationStatus;
  isLocating: boolean;
  position: Coordinates | null;
  /** The geocoder's latest answer, and the rounded position that it was for. */
  geocoded: { position: Coordinates; names: string[] } | null;
}

export const useLocationStore = create<LocationState>(() => ({
  status: 'notAsked',
  isLocating: false,
  position: null,
  geocoded: null,
}));

/** The geocoder is run by Apple or Google, so it gets the position to about 100 m only. */
function roundPosition({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}

function isSamePosition(a: Coordinates | null | undefined, b: Coordinates): boolean {
  return a?.lat === b.lat && a.lng === b.lng;
}

async function updateGeocodedNames(service: LocationService, exact: Coordinates): Promise<void> {
  const position = roundPosition(exact);
  if (isSamePosition(useLocationStore.getState().geocoded?.position, position)) return;

  const names = await withTimeout(service.getAreaNames(position), GEOCODER_TIMEOUT_MS).catch(
    () => [],
  );
  const hasMoved = !isSamePosition(useLocationStore.getState().position, exact);
  if (!hasMoved) useLocationStore.setState({ geocoded: { position, names } });
}

async function updatePosition(service: LocationService): Promise<void> {
  const { accuracyMeters, ...position } = await withTimeout(
    service.getPosition(),
    POSITION_TIMEOUT_MS,
  );
  const status = accuracyMeters > MAX_PRECISE_ACCURACY_METERS ? 'approximate' : 'granted';
  useLocationStore.setState((state) => ({
    status,
    position: isSamePosition(state.position, position) ? state.position : position,
  }));
  if (status === 'granted') await updateGeocodedNames(service, position);
}

function clearPosition(status: LocationStatus): void {
  useLocationStore.setState({ status, isLocating: false, position: null, geocoded: null });
}

let latestUpdateId = 0;

async function updateLocation(
  service: LocationService,
  pendingPermission: Promise<LocationPermission>,
): Promise<void> {
  const permission = await pendingPermission.catch(() => 'unavailable' as const);
  const updateId = ++latestUpdateId;
  if (permission !== 'granted') return clearPosition(permission);

  useLocationStore.setState({ isLocating: true });
  // Updates can overlap, and the timeout of an earlier one must not undo a later one.
  try {
    await updatePosition(service);
    if (updateId === latestUpdateId) useLocationStore.setState({ isLocating: false });
  } catch {
    if (updateId === latestUpdateId) clearPosition('unavailable');
  }
}

/** Reads the permission without asking for it, and then the position. */
export function refreshLocation(service: LocationService): Promise<void> {
  return updateLocation(service, service.getPermission());
}

/** Asks for permission if necessary, and then reads the position. */
export function requestLocation(service: LocationService): Promise<void> {
  return updateLocation(service, service.requestPermission());
}

import type { LocationPermission, LocationService } from '@/services/location';
import type { Coordinates } from '@/types/catalog';

import { SALMIYA } from './builders';

type Fault = 'error' | 'hang';

export interface FakeLocationState {
  permission: LocationPermission;
  /** What the visitor answers when asked. */
  answer: 'granted' | 'denied';
  position: Coordinates | Fault;
  accuracyMeters: number;
  areaNames: string[] | Fault;
}

export interface FakeLocationService extends jest.Mocked<LocationService> {
  /** Change it to change what the device reports from then on. */
  state: FakeLocationState;
}

async function resolveUnlessFault<T>(value: T | Fault): Promise<T> {
  if (value === 'error') throw new Error('The fake location service failed');
  return value === 'hang' ? new Promise(() => {}) : value;
}

export function createFakeLocationService(
  initialState: Partial<FakeLocationState> = {},
): FakeLocationService {
  const state: FakeLocationState = {
    permission: 'notAsked',
    answer: 'granted',
    position: SALMIYA,
    accuracyMeters: 20,
    areaNames: [],
    ...initialState,
  };

  return {
    state,
    getPermission: jest.fn(async () => state.permission),
    requestPermission: jest.fn(async () => {
      if (state.permission === 'notAsked') state.permission = state.answer;
      return state.permission;
    }),
    getPosition: jest.fn(async () => ({
      ...(await resolveUnlessFault(state.position)),
      accuracyMeters: state.accuracyMeters,
    })),
    getAreaNames: jest.fn((_position) => resolveUnlessFault(state.areaNames)),
    openSettings: jest.fn(async () => {}),
  };
}

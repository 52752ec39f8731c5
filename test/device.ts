import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const appStateListeners = new Set<(state: AppStateStatus) => void>();
const netInfoListeners = new Set<(state: NetInfoState) => void>();

function subscribe<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function installDeviceEvents(): void {
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => ({ remove: subscribe(appStateListeners, listener) }));
  jest
    .mocked(NetInfo.addEventListener)
    .mockImplementation((listener) => subscribe(netInfoListeners, listener));
}

/** Runs the timers of the next `durationMs`, and the renders that they cause. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Each round of promises and timers can cause a render that starts the next round. */
export async function flushUpdates(): Promise<void> {
  for (let round = 0; round < 5; round += 1) await advanceTime(1);
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await flushUpdates();
}

export async function returnToForeground(): Promise<void> {
  await setAppState('background');
  await setAppState('active');
}

export async function setConnected(isConnected: boolean): Promise<void> {
  act(() => netInfoListeners.forEach((listener) => listener({ isConnected } as NetInfoState)));
  await flushUpdates();
}

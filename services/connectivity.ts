import NetInfo from '@react-native-community/netinfo';

// By default NetInfo on iOS sends a request to Google every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Returns a function that unsubscribes. An unknown state counts as connected. */
export function subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void {
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}

import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { subscribeToConnectivity } from './connectivity';

export function createQueryClient(): QueryClient {
  onlineManager.setEventListener(subscribeToConnectivity);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });

  return new QueryClient({
    defaultOptions: {
      // The cache is read offline too, and a catalog is too large to compare deeply.
      queries: { networkMode: 'always', retry: false, structuralSharing: false, gcTime: Infinity },
    },
  });
}

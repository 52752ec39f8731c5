import { requestLocation, useLocationStore } from '@/stores/location-store';

import { useServices } from './useServices';

/** Returns a callback that requests the location or opens the system settings, by `status`. */
export function useLocationAction(): () => Promise<void> {
  const { location } = useServices();
  return () => {
    const { status } = useLocationStore.getState();
    if (status === 'notAsked' || status === 'unavailable') return requestLocation(location);
    return location
      .openSettings()
      .catch((error: unknown) => console.warn('Could not open the system settings', error));
  };
}

import { requestLocation, useLocationStore } from '@/stores/location-store';

import { useServices } from './useServices';

/** The step that the location status calls for: ask, try again, or open the system settings. */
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

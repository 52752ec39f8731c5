import { useTranslation } from 'react-i18next';

import { requestLocation, useLocationStore } from '@/stores/location-store';
import { showMessage } from '@/stores/message-store';
import type { Coordinates } from '@/types/catalog';

import { useLocationAction } from './useLocationAction';
import { useServices } from './useServices';

/** Returns a callback that passes the position to `onLocate`, or says why there is none. */
export function useLocateUser(onLocate: (position: Coordinates) => void): () => Promise<void> {
  const { t } = useTranslation();
  const { location } = useServices();
  const runLocationAction = useLocationAction();

  return async () => {
    const knownPosition = useLocationStore.getState().position;
    if (knownPosition) onLocate(knownPosition);

    await requestLocation(location);
    const { position, status } = useLocationStore.getState();
    if (position) {
      if (position !== knownPosition) onLocate(position);
    } else if (status === 'denied') {
      showMessage({
        text: t('map.locationDenied'),
        action: { label: t('location.allow'), onPress: runLocationAction },
      });
    } else {
      showMessage({ text: t('location.prompts.unavailable') });
    }
  };
}

import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { reportStorageFailure } from '@/services/storage-failure';
import { showMessage } from '@/stores/message-store';
import {
  addSavedPlace,
  removeAllSavedPlaces,
  removeSavedPlaces,
  useSavedStore,
} from '@/stores/saved-store';
import type { Place } from '@/types/catalog';

import { useLocalization } from './useLocalization';

interface SavedActions {
  savePlace: (place: Place) => void;
  /** Offers Undo. */
  removePlace: (place: Place) => void;
  removeAllPlaces: () => void;
}

function playHaptic(): void {
  // It rejects on a phone without a vibration motor.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}

export function useSavedActions(): SavedActions {
  const { t, getName } = useLocalization();

  return {
    savePlace(place) {
      playHaptic();
      void reportStorageFailure(addSavedPlace({ placeId: place.id, savedAt: Date.now() }));
    },

    removePlace(place) {
      const entry = useSavedStore
        .getState()
        .data.places.find(({ placeId }) => placeId === place.id);
      if (!entry) return;
      playHaptic();
      showMessage({
        text: t('saved.removed', { name: getName(place) }),
        action: {
          label: t('common.undo'),
          onPress: () => reportStorageFailure(addSavedPlace(entry)),
        },
      });
      void reportStorageFailure(removeSavedPlaces((placeId) => placeId === place.id));
    },

    removeAllPlaces: () => void reportStorageFailure(removeAllSavedPlaces()),
  };
}

import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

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
  save: (place: Place) => void;
  /** Offers Undo. */
  remove: (place: Place) => void;
  removeAll: () => void;
}

function playHaptic(): void {
  // It rejects on a phone without a vibration motor.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}

export function useSavedActions(): SavedActions {
  const { t, getName } = useLocalization();

  async function reportFailure(write: Promise<boolean>): Promise<void> {
    if (!(await write)) showMessage({ text: t('common.storageFailed') });
  }

  return {
    save(place) {
      playHaptic();
      void reportFailure(addSavedPlace({ placeId: place.id, savedAt: Date.now() }));
    },

    remove(place) {
      const entry = useSavedStore
        .getState()
        .data.places.find(({ placeId }) => placeId === place.id);
      if (!entry) return;
      playHaptic();
      showMessage({
        text: t('saved.removed', { name: getName(place) }),
        action: { label: t('common.undo'), onPress: () => reportFailure(addSavedPlace(entry)) },
      });
      void reportFailure(removeSavedPlaces((placeId) => placeId === place.id));
    },

    removeAll: () => void reportFailure(removeAllSavedPlaces()),
  };
}

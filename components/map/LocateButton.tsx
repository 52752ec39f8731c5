import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RoundButton } from '@/components/ui/RoundButton';
import { FLOATING_SHADOW } from '@/constants/design-tokens';
import { useLocationAction } from '@/hooks/useLocationAction';
import { useServices } from '@/hooks/useServices';
import { requestLocation, useLocationStore } from '@/stores/location-store';
import { showMessage } from '@/stores/message-store';
import type { Coordinates } from '@/types/catalog';

interface LocateButtonProps {
  onLocate: (position: Coordinates) => void;
}

export function LocateButton({ onLocate }: LocateButtonProps): ReactElement {
  const { t } = useTranslation();
  const { location } = useServices();
  const isLocating = useLocationStore((state) => state.isLocating);
  const runLocationAction = useLocationAction();

  async function locate(): Promise<void> {
    const knownPosition = useLocationStore.getState().position;
    if (knownPosition) onLocate(knownPosition);

    await requestLocation(location);
    const { position, status } = useLocationStore.getState();
    if (position) {
      if (position !== knownPosition) onLocate(position);
    } else if (status === 'denied') {
      showMessage({
        text: t('map.locationDenied'),
        action: { label: t('settings.title'), onPress: runLocationAction },
      });
    } else {
      showMessage({ text: t('location.prompts.unavailable') });
    }
  }

  return (
    <RoundButton
      label={t('map.locate')}
      aria-busy={isLocating}
      icon={LocateFixed}
      variant={isLocating ? 'tonal' : 'outlined'}
      style={styles.button}
      onPress={locate}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', boxShadow: FLOATING_SHADOW },
});

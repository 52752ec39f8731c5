import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RoundButton } from '@/components/ui/RoundButton';
import { FLOATING_SHADOW } from '@/constants/design-tokens';
import { useLocateUser } from '@/hooks/useLocateUser';
import { useLocationStore } from '@/stores/location-store';
import type { Coordinates } from '@/types/catalog';

interface LocateButtonProps {
  onLocate: (position: Coordinates) => void;
}

export function LocateButton({ onLocate }: LocateButtonProps): ReactElement {
  const { t } = useTranslation();
  const isLocating = useLocationStore((state) => state.isLocating);
  const locateUser = useLocateUser(onLocate);

  return (
    <RoundButton
      label={t('map.locate')}
      aria-busy={isLocating}
      icon={LocateFixed}
      variant={isLocating ? 'tonal' : 'outlined'}
      style={styles.button}
      onPress={locateUser}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', boxShadow: FLOATING_SHADOW },
});

import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { GUTTER, SPACING } from '@/constants/design-tokens';
import { useLocationAction } from '@/hooks/useLocationAction';
import { useLocationStore } from '@/stores/location-store';

/** Shown when the location is denied or unavailable, with the action for that status. */
export function LocationPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const status = useLocationStore((state) => state.status);
  const isLocating = useLocationStore((state) => state.isLocating);
  const runLocationAction = useLocationAction();
  if (status !== 'denied' && status !== 'unavailable') return null;

  const label = t(status === 'denied' ? 'location.allow' : 'common.retry');
  return (
    <Notice
      icon={MapPinOff}
      tone="primary"
      text={isLocating ? t('location.locating') : t(`location.prompts.${status}`)}
      action={{ label, onPress: runLocationAction }}
      style={styles.prompt}
    />
  );
}

const styles = StyleSheet.create({
  prompt: { marginHorizontal: GUTTER, marginBottom: SPACING.sm },
});

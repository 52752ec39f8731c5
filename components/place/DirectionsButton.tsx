import type { ReactElement } from 'react';

import { RoundButton } from '@/components/ui/RoundButton';
import { ACTION_ICONS } from '@/constants/action-icons';
import { useExternalActions } from '@/hooks/useExternalActions';
import { useLocalization } from '@/hooks/useLocalization';
import type { Branch, Place } from '@/types/catalog';

interface DirectionsButtonProps {
  place: Place;
  branch: Branch;
  destinationName: string;
}

export function DirectionsButton({
  place,
  branch,
  destinationName,
}: DirectionsButtonProps): ReactElement {
  const { t } = useLocalization();
  const { runBranchAction } = useExternalActions();
  return (
    <RoundButton
      label={t('actions.directionsTo', { name: destinationName })}
      icon={ACTION_ICONS.directions}
      variant="tonal"
      onPress={() => runBranchAction('directions', place, branch)}
    />
  );
}

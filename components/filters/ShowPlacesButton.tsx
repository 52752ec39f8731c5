import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

interface ShowPlacesButtonProps {
  count: number;
  onPress: () => void;
}

export function ShowPlacesButton({ count, onPress }: ShowPlacesButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      label={count > 0 ? t('filters.show', { count }) : t('results.noMatchTitle')}
      variant={count > 0 ? 'primary' : 'tonal'}
      onPress={onPress}
    />
  );
}

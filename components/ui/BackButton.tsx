import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/services/navigation';

import { RoundButton, type RoundButtonVariant } from './RoundButton';

interface BackButtonProps {
  variant?: RoundButtonVariant;
}

export function BackButton({ variant }: BackButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RoundButton label={t('common.back')} icon={ArrowLeft} variant={variant} onPress={goBack} />
  );
}

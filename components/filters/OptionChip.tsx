import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PriceLevel } from '@/components/place/PriceLevel';
import { Chip } from '@/components/ui/Chip';
import { joinDetails } from '@/utils/localized-text';

interface OptionChipProps {
  label: string;
  icon?: LucideIcon;
  /** Shown in place of the label, which screen readers still get. */
  priceLevel?: number;
  count?: number;
  role?: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
}

export function OptionChip({
  label,
  icon,
  priceLevel,
  count,
  role = 'checkbox',
  isSelected,
  onPress,
}: OptionChipProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Chip
      role={role}
      aria-checked={isSelected}
      aria-label={joinDetails([label, count !== undefined && t('common.placeCount', { count })])}
      label={priceLevel ? undefined : label}
      icon={icon}
      renderAccessory={(color) => priceLevel && <PriceLevel level={priceLevel} color={color} />}
      count={count}
      variant={isSelected ? 'filled' : 'outlined'}
      onPress={onPress}
    />
  );
}

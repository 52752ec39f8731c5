import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PriceDots } from '@/components/place/PriceLevel';
import { Chip } from '@/components/ui/Chip';
import { joinDetails } from '@/utils/localized-text';

interface OptionChipProps {
  label: string;
  icon?: LucideIcon;
  /** Drawn as dots after the label. */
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
      label={label}
      icon={icon}
      renderAccessory={(color) => priceLevel && <PriceDots level={priceLevel} color={color} />}
      count={count}
      variant={isSelected ? 'filled' : 'outlined'}
      onPress={onPress}
    />
  );
}

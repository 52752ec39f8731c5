import { useTranslation } from 'react-i18next';

import { useLocationStore } from '@/stores/location-store';
import type { Coordinates } from '@/types/catalog';
import { getDistanceMeters } from '@/utils/distance';
import { formatDistance } from '@/utils/format-place';

/** The distance from the visitor, or undefined without a position. */
export function useDistanceLabel(destination: Coordinates): string | undefined {
  const { t } = useTranslation();
  return useLocationStore(({ position, status }) => {
    if (!position) return undefined;
    const distance = formatDistance(getDistanceMeters(position, destination), t);
    return status === 'approximate' ? t('distance.approximate', { distance }) : distance;
  });
}

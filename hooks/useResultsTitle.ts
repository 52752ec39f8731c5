import { useTranslation } from 'react-i18next';

import { useFilterStore } from '@/stores/filter-store';
import type { Filter } from '@/types/filters';
import { AREA_KEYS } from '@/utils/filter-list';

import { useFilterLabel } from './useFilterLabel';

/** Names the current values of the filter that opened Results. */
export function useResultsTitle(selections: Filter[]): string {
  const { t } = useTranslation();
  const presetKey = useFilterStore((state) => state.presetKey);
  const keys = presetKey && AREA_KEYS.includes(presetKey) ? AREA_KEYS : [presetKey];
  const label = useFilterLabel(selections.filter(({ key }) => keys.includes(key)));
  return label ?? t('results.allPlaces');
}

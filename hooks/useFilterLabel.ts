import { useClockStore } from '@/stores/clock-store';
import type { Filter } from '@/types/filters';
import { formatFilter } from '@/utils/format-filter';

import { useCatalog } from './useCatalog';
import { useLocalization } from './useLocalization';

/** The first of `filters` and how many follow it, as in "Kuwaiti +1". Undefined for none. */
export function useFilterLabel(filters: Filter[]): string | undefined {
  const catalogIndex = useCatalog();
  const localization = useLocalization();
  const [filter, ...otherFilters] = filters;

  const value = useClockStore(
    ({ now }) => filter && formatFilter(filter, catalogIndex, localization, now),
  );
  if (value === undefined || otherFilters.length === 0) return value;
  return localization.t('filters.valueAndMore', { value, total: otherFilters.length });
}

import { useMemo } from 'react';

import { useClockStore } from '@/stores/clock-store';
import { type FilterScope, setFilters, useFilterStore } from '@/stores/filter-store';
import type { Filter, FilterKey } from '@/types/filters';
import {
  BOOKABLE_FILTER,
  getChosenTime,
  hasFilter,
  OPEN_NOW_FILTER,
  removeFilters,
  replaceTimeWithOpenNow,
  toggleFilter,
  UNUSED_TIMESTAMP,
} from '@/utils/filter-list';

export interface FilterControls {
  /** What the visitor chose, in order. */
  selections: Filter[];
  /** The selections, with the restriction that the scope implies. */
  filters: Filter[];
  toggle: (filter: Filter) => void;
  clear: (keys: FilterKey[]) => void;
  clearLast: () => void;
}

export function useFilters(scope: FilterScope): FilterControls {
  const storedFilters = useFilterStore((state) => state[scope]);
  const hasExpired = useClockStore(({ now }) => (getChosenTime(storedFilters) ?? now) < now);

  return useMemo(() => {
    const selections = hasExpired ? replaceTimeWithOpenNow(storedFilters) : storedFilters;
    return {
      selections,
      filters: scope === 'bookFilters' ? [BOOKABLE_FILTER, ...selections] : selections,
      toggle: (filter) => setFilters(scope, toggleFilter(selections, filter)),
      clear: (keys) => setFilters(scope, removeFilters(selections, keys)),
      clearLast: () => setFilters(scope, selections.slice(0, -1)),
    };
  }, [scope, storedFilters, hasExpired]);
}

/** The time to evaluate `filters` at. It changes each minute only under "Open now". */
export function useFilterTime(filters: Filter[]): number {
  return useClockStore(({ now }) => (hasFilter(filters, OPEN_NOW_FILTER) ? now : UNUSED_TIMESTAMP));
}

import { useMemo } from 'react';

import { useClockStore } from '@/stores/clock-store';
import type { Filter } from '@/types/filters';
import { createFilterCounter, type FilterCounter } from '@/utils/filter-counts';

import { useCatalog } from './useCatalog';

/** Call it only in a sheet, so that nothing is counted while none is open. */
export function useFilterCounter(filters: Filter[]): FilterCounter {
  const catalogIndex = useCatalog();
  const now = useClockStore((state) => state.now);
  return useMemo(
    () => createFilterCounter(catalogIndex, filters, now),
    [catalogIndex, filters, now],
  );
}

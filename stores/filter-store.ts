import { create } from 'zustand';

import type { Filter, FilterKey, SortOrder } from '@/types/filters';

interface FilterState {
  /** Shared by Results and the Map. */
  resultsFilters: Filter[];
  bookFilters: Filter[];
  /** The filter that opened Results, which titles the screen. */
  presetKey: FilterKey | null;
  sortOrder: SortOrder;
  isAppliedToMap: boolean;
}

export type FilterScope = 'resultsFilters' | 'bookFilters';

export const useFilterStore = create<FilterState>(() => ({
  resultsFilters: [],
  bookFilters: [],
  presetKey: null,
  sortOrder: 'recommended',
  isAppliedToMap: true,
}));

export function setFilters(scope: FilterScope, filters: Filter[]): void {
  useFilterStore.setState(
    scope === 'bookFilters'
      ? { bookFilters: filters }
      : { resultsFilters: filters, isAppliedToMap: true },
  );
}

export function resetResults(filters: Filter[], sortOrder: SortOrder): void {
  setFilters('resultsFilters', filters);
  useFilterStore.setState({ presetKey: filters[0]?.key ?? null, sortOrder });
}

export function setSortOrder(sortOrder: SortOrder): void {
  useFilterStore.setState({ sortOrder });
}

export function setIsAppliedToMap(isAppliedToMap: boolean): void {
  useFilterStore.setState({ isAppliedToMap });
}

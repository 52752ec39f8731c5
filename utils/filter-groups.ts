import { AUDIENCES, FILTER_SET_KEYS, PRICE_LEVELS, SMOKING_POLICIES } from '@/constants/catalog';
import type { Catalog, FilterSetKey } from '@/types/catalog';
import type { Filter, FilterKey } from '@/types/filters';

import type { CatalogIndex } from './catalog-index';
import { AREA_KEYS, getFilterValues } from './filter-list';

/** A chip in the filter bar, and a section of the filter sheet. */
export type FilterGroup = FilterSetKey | 'area' | 'smoking';
export type OptionGroup = Exclude<FilterGroup, 'time' | 'area'>;

export interface FilterOption {
  value: string;
  icon?: string;
}

const FILTER_GROUPS: FilterGroup[] = [...FILTER_SET_KEYS, 'area', 'smoking'];

function getGroupKeys(group: FilterGroup): FilterKey[] {
  return group === 'area' ? AREA_KEYS : [group];
}

export function getGroupSelections(filters: Filter[], group: FilterGroup): Filter[] {
  const keys = getGroupKeys(group);
  return filters.filter((filter) => keys.includes(filter.key));
}

export function getActiveGroups(filters: Filter[]): FilterGroup[] {
  return FILTER_GROUPS.filter((group) => getGroupSelections(filters, group).length > 0);
}

/** The filters that belong to no group: the category, collection or query that opened Results. */
export function getUngroupedFilters(filters: Filter[]): Filter[] {
  const groupedKeys = FILTER_GROUPS.flatMap(getGroupKeys);
  return filters.filter((filter) => !groupedKeys.includes(filter.key));
}

export function getOptions(catalog: Catalog, group: OptionGroup): FilterOption[] {
  switch (group) {
    case 'cuisine':
      return catalog.cuisines.map(({ id }) => ({ value: id }));
    case 'amenity':
      return catalog.amenities.map(({ id, icon }) => ({ value: id, icon }));
    case 'price':
      return PRICE_LEVELS.map((level) => ({ value: String(level) }));
    case 'audience':
      return AUDIENCES.map((value) => ({ value }));
    case 'smoking':
      return SMOKING_POLICIES.map((value) => ({ value }));
  }
}

function hasCatalogData(catalog: Catalog, group: FilterGroup): boolean {
  if (group === 'audience') return catalog.places.some((place) => place.audiences.length > 0);
  return group === 'time' || group === 'area' || getOptions(catalog, group).length > 0;
}

/** The filter set of the chosen category, or every filter without one. */
export function getFilterSet(catalogIndex: CatalogIndex, filters: Filter[]): FilterGroup[] {
  const [categoryId = ''] = getFilterValues(filters, 'category');
  return catalogIndex.categoriesById.get(categoryId)?.filterSet ?? [...FILTER_SET_KEYS];
}

/** Those of `offeredGroups` that the catalog has data for, and any other group that is in use. */
export function getVisibleGroups(
  catalog: Catalog,
  offeredGroups: FilterGroup[],
  filters: Filter[],
): FilterGroup[] {
  const activeGroups = getActiveGroups(filters);
  return FILTER_GROUPS.filter(
    (group) =>
      activeGroups.includes(group) ||
      (offeredGroups.includes(group) && hasCatalogData(catalog, group)),
  );
}

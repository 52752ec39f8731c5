import type { Filter, FilterKey } from '@/types/filters';

export const NO_FILTERS: Filter[] = [];
/** For `now`, where there is no "Open now" filter to read it. */
export const UNUSED_TIMESTAMP = 0;
export const OPEN_NOW = 'now';
export const OPEN_NOW_FILTER: Filter = { key: 'time', value: OPEN_NOW };
export const BOOKABLE_FILTER: Filter = { key: 'bookable', value: 'true' };
export const AREA_KEYS: FilterKey[] = ['governorate', 'district'];

export function createTimeFilter(timestamp: number): Filter {
  return { key: 'time', value: new Date(timestamp).toISOString() };
}

export function getFilterValues(filters: Filter[], key: FilterKey): string[] {
  return filters.filter((filter) => filter.key === key).map((filter) => filter.value);
}

/** The timestamp of a Tonight or "Open at" filter. */
export function getChosenTime(filters: Filter[]): number | undefined {
  const [value] = getFilterValues(filters, 'time');
  return value === undefined || value === OPEN_NOW ? undefined : Date.parse(value);
}

function isSameFilter(a: Filter, b: Filter): boolean {
  return a.key === b.key && a.value === b.value;
}

export function hasFilter(filters: Filter[], filter: Filter): boolean {
  return filters.some((candidate) => isSameFilter(candidate, filter));
}

export function removeFilters(filters: Filter[], keys: FilterKey[]): Filter[] {
  return filters.filter((filter) => !keys.includes(filter.key));
}

/** Removes `filter` if it is selected, and otherwise appends it. A time replaces the previous one. */
export function toggleFilter(filters: Filter[], filter: Filter): Filter[] {
  if (hasFilter(filters, filter)) {
    return filters.filter((candidate) => !isSameFilter(candidate, filter));
  }
  return [...(filter.key === 'time' ? removeFilters(filters, ['time']) : filters), filter];
}

export function replaceTimeWithOpenNow(filters: Filter[]): Filter[] {
  return filters.map((filter) => (filter.key === 'time' ? OPEN_NOW_FILTER : filter));
}

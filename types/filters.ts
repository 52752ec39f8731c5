/** Filters that read one field of a place. */
export type PlaceFilterKey =
  'bookable' | 'category' | 'collection' | 'cuisine' | 'price' | 'audience' | 'amenity' | 'smoking';

export type FilterKey = PlaceFilterKey | 'query' | 'time' | 'district' | 'governorate';

/** One selection. A list of filters is in the order of selection. */
export interface Filter {
  key: FilterKey;
  /** An id, the query's text or, for `time`, `OPEN_NOW` or an ISO timestamp. */
  value: string;
}

export type SortOrder = 'recommended' | 'nearest' | 'name';

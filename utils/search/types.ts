import type { Named, PlaceKind } from '@/types/catalog';

import type { Dictionary } from './dictionary';

export type TagType = 'cuisine' | 'district' | 'category' | 'collection' | 'amenity';
export type SuggestionType = 'place' | TagType;

export interface Suggestion {
  /** Chains and malls are `place`. */
  type: SuggestionType;
  id: string;
  /** Set when the place matched by this dish rather than by its name. */
  dish?: Named;
}

export interface PlaceSearchResult {
  placeId: string;
  /** Set when a word matched only through a branch's district or mall. */
  districtIds?: string[];
}

interface BaseEntry {
  /** Orders entries that match at equal cost. Lower comes first. */
  order: number;
  /** The places that have this entry as an attribute. For a mall, the places inside it. */
  places: PlaceEntry[];
}

export interface TagEntry extends BaseEntry {
  type: TagType;
  id: string;
}

/** One entry serves every place that lists a dish of the same name. */
export interface DishEntry extends BaseEntry {
  type: 'dish';
  dish: Named;
}

export interface PlaceEntry extends BaseEntry {
  type: 'place';
  id: string;
  kind: PlaceKind;
  attributes: Attribute[];
}

/** A record that has names to search. */
export type Entry = PlaceEntry | TagEntry | DishEntry;

export interface Attribute {
  entry: Entry;
  /** For a branch's district or mall, the district of that branch. */
  districtId?: string;
}

/** The lowest cost at which each entry matched. */
export type EntryCosts = Map<Entry, number>;

export interface SearchIndex {
  /** Whole names with their spaces removed. */
  names: Dictionary<Entry>;
  /** The separate words of the same names. */
  words: Dictionary<Entry>;
  /** By consonant key, the entries that have a name in only one script. */
  transliterations: Map<string, Entry[]>;
}

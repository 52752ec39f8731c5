import { buildCatalog, buildPlace } from '@/test/builders';
import { buildSearchIndex, getSuggestions, type SearchIndex } from '@/utils/search';

/** Each name becomes a place with that name as its id, ranked in the given order. */
export function buildNameIndex(names: string[]): SearchIndex {
  const places = names.map((name, index) => buildPlace({ id: name, rank: index + 1 }));
  return buildSearchIndex(buildCatalog({ places }));
}

export function suggestNames(names: string[], query: string): string[] {
  return getSuggestions(buildNameIndex(names), query)
    .filter((suggestion) => suggestion.type === 'place')
    .map((suggestion) => suggestion.id);
}

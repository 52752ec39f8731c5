export { buildSearchIndex } from './build-index';
export { normalizeText } from './normalize';
export { MAX_QUERY_LENGTH } from './query';
export { searchPlaces } from './search-places';
export { getSuggestions } from './suggestions';
export type { PlaceSearchResult, SearchIndex, Suggestion, SuggestionType } from './types';

import { PENALTY } from './costs';
import {
  addLiteralNameMatches,
  addSimilarNameMatches,
  addTransliteratedMatches,
  matchWords,
  removeLooseTagMatches,
} from './match-entries';
import { matchPlaces, type PlaceMatch } from './match-places';
import { parseQuery, type Query } from './query';
import { compareMatches } from './ranking';
import type { EntryCosts, PlaceSearchResult, SearchIndex } from './types';

/** Returns every place that matches the whole query, best first. Malls are included. */
export function searchPlaces(searchIndex: SearchIndex, queryText: string): PlaceSearchResult[] {
  const query = parseQuery(queryText);
  if (query.words.length === 0) return [];

  const matches = findMatches(searchIndex, query);
  penalizeOtherKinds(matches, query);

  const results = new Map<string, PlaceSearchResult>();
  for (const { entry, districtIds } of matches.sort(compareMatches)) {
    if (results.has(entry.id)) continue;
    results.set(entry.id, districtIds ? { placeId: entry.id, districtIds } : { placeId: entry.id });
  }
  return Array.from(results.values());
}

/** A place can appear twice: for the query as one name, and for its separate words. */
function findMatches(index: SearchIndex, query: Query): PlaceMatch[] {
  const wordMatches = matchPlaces(matchWords(index, query));
  for (const match of wordMatches) match.cost += PENALTY.innerWords;

  const nameCosts: EntryCosts = new Map();
  addLiteralNameMatches(index, query, nameCosts);
  addSimilarNameMatches(index, query, nameCosts);
  removeLooseTagMatches(nameCosts);
  addTransliteratedMatches(index, query, nameCosts);
  return matchPlaces([nameCosts]).concat(wordMatches);
}

/** "cafe" is optional in "cafe salmiya", but it puts the cafes first. */
function penalizeOtherKinds(matches: PlaceMatch[], { kind }: Query): void {
  if (!kind) return;
  for (const match of matches) if (match.entry.kind !== kind) match.cost += PENALTY.omittedWord;
}

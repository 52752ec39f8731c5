import { COST, PENALTY } from './costs';
import {
  addAllWordMatches,
  addLiteralNameMatches,
  addSimilarNameMatches,
  addTransliteratedMatches,
  matchWords,
  removeLooseTagMatches,
} from './match-entries';
import { matchPlaces, type PlaceMatch } from './match-places';
import { parseQuery, type Query } from './query';
import { rankPartialMatches, selectBestMatches, type Match, type TagMatch } from './ranking';
import type { EntryCosts, SearchIndex, Suggestion } from './types';

export const MAX_SUGGESTIONS = 8;

/** Returns at most 8 suggestions, best first. Partial matches appear only without a full match. */
export function getSuggestions(searchIndex: SearchIndex, queryText: string): Suggestion[] {
  const query = parseQuery(queryText);
  if (query.words.length === 0) return [];
  return findBestMatches(searchIndex, query).map(createSuggestion);
}

function findBestMatches(index: SearchIndex, query: Query): Match[] {
  const costs: EntryCosts = new Map();
  addLiteralNameMatches(index, query, costs);
  if (costs.size >= MAX_SUGGESTIONS) {
    const nameMatches = rankEntries(costs);
    const worstCost = nameMatches[MAX_SUGGESTIONS - 1]?.cost ?? Infinity;
    // No later step yields a cost below this penalty.
    if (worstCost < PENALTY.innerWords) return nameMatches;
  }

  const wordMatches = matchWords(index, query);
  addAllWordMatches(wordMatches, costs);
  const combinedMatches = matchCombinedWords(query, wordMatches, costs);
  addSimilarNameMatches(index, query, costs);
  removeLooseTagMatches(costs);
  addTransliteratedMatches(index, query, costs);
  if (costs.size > 0 || combinedMatches.length > 0) return rankEntries(costs, combinedMatches);

  const wordTexts = query.requiredWords.map((word) => word.written.text);
  return rankEntries(rankPartialMatches(wordTexts, wordMatches));
}

/**
 * Matches places to a query whose words name different things: "sushi salmiya", "cafe salmiya".
 * `singleEntryCosts` holds the entries that match the whole query on their own.
 */
function matchCombinedWords(
  query: Query,
  wordMatches: EntryCosts[],
  singleEntryCosts: EntryCosts,
): PlaceMatch[] {
  if (query.words.length < 2) return [];
  // "date night" suggests its collection, not each place in it.
  const namesOneAttribute = Array.from(singleEntryCosts.keys()).some(
    (entry) => entry.places.length > 0,
  );
  if (namesOneAttribute && !query.kind) return [];

  return (
    matchPlaces(wordMatches)
      .filter(({ entry }) => !namesOneAttribute || entry.kind === query.kind)
      // There can be many of them, so they must not displace a name that has one typo.
      .map((match) => ({ ...match, cost: match.cost + COST.oneTypo }))
  );
}

function rankEntries(costs: EntryCosts, combinedMatches: PlaceMatch[] = []): Match[] {
  const placeMatches: PlaceMatch[] = [];
  const tagMatches: TagMatch[] = [];
  costs.forEach((cost, entry) => {
    if (entry.type === 'place') {
      placeMatches.push({ entry, cost });
    } else if (entry.type === 'dish') {
      // `places` is in rank order, so the later ones cannot be among the best.
      for (const place of entry.places.slice(0, MAX_SUGGESTIONS)) {
        placeMatches.push({ entry: place, cost: cost + PENALTY.attribute, dish: entry.dish });
      }
    } else {
      tagMatches.push({ entry, cost });
    }
  });
  return selectBestMatches(placeMatches.concat(combinedMatches), tagMatches, MAX_SUGGESTIONS);
}

function createSuggestion(match: Match): Suggestion {
  const { type, id } = match.entry;
  return 'dish' in match && match.dish ? { type, id, dish: match.dish } : { type, id };
}

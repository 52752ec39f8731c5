import { PENALTY } from './costs';
import {
  addAllWordMatches,
  addLiteralNameMatches,
  addSimilarNameMatches,
  addTransliteratedMatches,
  matchWord,
} from './match-entries';
import { matchPlaces, type PlaceMatch } from './match-places';
import { parseQuery, type Query } from './query';
import { rankPartialMatches, selectBestMatches, type Match, type TagMatch } from './ranking';
import type { EntryCosts, SearchIndex, Suggestion } from './types';

const MAX_SUGGESTIONS = 8;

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

  const wordMatches = query.requiredWords.map((word) => matchWord(index, word));
  addAllWordMatches(wordMatches, costs);
  addSimilarNameMatches(index, query, costs);
  const combinedMatches = matchCombinedWords(wordMatches);
  if (costs.size === 0) addTransliteratedMatches(index, query, costs);
  if (costs.size > 0 || combinedMatches.length > 0) return rankEntries(costs, combinedMatches);

  const wordTexts = query.requiredWords.map((word) => word.written.text);
  return rankEntries(rankPartialMatches(wordTexts, wordMatches));
}

/** Matches places to a query such as "sushi salmiya", whose words name different things. */
function matchCombinedWords(wordMatches: EntryCosts[]): PlaceMatch[] {
  if (wordMatches.length < 2) return [];
  const singleEntryCosts: EntryCosts = new Map();
  addAllWordMatches(wordMatches, singleEntryCosts);
  // A query such as "date night" suggests its collection, not each place in it.
  if (Array.from(singleEntryCosts.keys()).some((entry) => entry.places.length > 0)) return [];

  const matches = matchPlaces(wordMatches);
  for (const match of matches) match.cost += PENALTY.innerWords;
  return matches;
}

function rankEntries(costs: EntryCosts, combinedMatches: PlaceMatch[] = []): Match[] {
  const placeMatches: PlaceMatch[] = [];
  const tagMatches: TagMatch[] = [];
  costs.forEach((cost, entry) => {
    if (entry.type === 'place') {
      placeMatches.push({ entry, cost });
    } else if (entry.type === 'dish') {
      // `places` is in rank order, so the later ones cannot be among the best.
      const dishCost = Math.max(cost, getMinDishCost(cost)) + PENALTY.attribute;
      for (const place of entry.places.slice(0, MAX_SUGGESTIONS)) {
        placeMatches.push({ entry: place, cost: dishCost, dish: entry.dish });
      }
    } else {
      tagMatches.push({ entry, cost });
    }
  });
  return selectBestMatches(placeMatches.concat(combinedMatches), tagMatches, MAX_SUGGESTIONS);
}

/** A dish ranks after a name that has the query as a word. Partial costs are negative. */
function getMinDishCost(cost: number): number {
  return cost < 0 ? cost : PENALTY.innerWords;
}

function createSuggestion(match: Match): Suggestion {
  const { type, id } = match.entry;
  return 'dish' in match && match.dish ? { type, id, dish: match.dish } : { type, id };
}

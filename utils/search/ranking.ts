import { COST } from './costs';
import type { PlaceMatch } from './match-places';
import type { Entry, EntryCosts, TagEntry } from './types';

/** More tags than this rank after the places of equal cost, so that "s" suggests places too. */
const MAX_LEADING_TAGS = 3;
const SURPLUS_TAG_PENALTY = 0.5;

/** A shorter word is the prefix of too many names to be evidence of a partial match. */
const MIN_PARTIAL_WORD_LENGTH = 3;

export interface TagMatch {
  entry: TagEntry;
  cost: number;
}

export type Match = PlaceMatch | TagMatch;

export function compareMatches(a: Match, b: Match): number {
  return a.cost - b.cost || a.entry.order - b.entry.order;
}

/** Returns the best `limit` matches in order, with each place or tag once. */
export function selectBestMatches(
  placeMatches: PlaceMatch[],
  tagMatches: TagMatch[],
  limit: number,
): Match[] {
  const bestMatches: Match[] = [];

  function insertMatch(match: Match): void {
    const worstMatch = bestMatches[limit - 1];
    if (worstMatch && compareMatches(match, worstMatch) >= 0) return;

    const duplicate = bestMatches.find(({ entry }) => entry === match.entry);
    if (duplicate && duplicate.cost <= match.cost) return;
    if (duplicate) bestMatches.splice(bestMatches.indexOf(duplicate), 1);

    const position = bestMatches.findIndex((other) => compareMatches(match, other) < 0);
    bestMatches.splice(position === -1 ? bestMatches.length : position, 0, match);
    bestMatches.splice(limit);
  }

  [...tagMatches].sort(compareMatches).forEach(({ entry, cost }, position) => {
    insertMatch({ entry, cost: position < MAX_LEADING_TAGS ? cost : cost + SURPLUS_TAG_PENALTY });
  });
  placeMatches.forEach(insertMatch);
  return bestMatches;
}

/**
 * Returns a cost for each entry that matches some of `wordTexts`. A word lowers the cost more when
 * it is rare and when its match is close. `wordMatches` is parallel to `wordTexts`.
 */
export function rankPartialMatches(wordTexts: string[], wordMatches: EntryCosts[]): EntryCosts {
  const costs = new Map<Entry, number>();
  wordMatches.forEach((matches, wordIndex) => {
    if (wordTexts[wordIndex]!.length < MIN_PARTIAL_WORD_LENGTH) return;
    const rarity = 1 / Math.log2(2 + matches.size);
    matches.forEach((cost, entry) => {
      // A prefix with typos or a variant prefix is too weak for a partial match.
      if (cost >= COST.oneTypoPrefix && cost !== COST.twoTypos) return;
      const closeness = 1 - cost / COST.transliteration;
      costs.set(entry, (costs.get(entry) ?? 0) - 100 * rarity * closeness);
    });
  });
  return costs;
}

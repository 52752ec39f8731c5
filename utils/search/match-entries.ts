import { COST, isLiteralCost, keepLowestCost, PENALTY } from './costs';
import {
  findLiteralTerms,
  findSimilarPrefixTerms,
  findSimilarTerms,
  type Dictionary,
  type TermCosts,
} from './dictionary';
import type { Query } from './query';
import { findTransliterations } from './transliteration';
import type { Entry, EntryCosts, SearchIndex } from './types';
import { getTypoAllowance, MAX_TYPOS } from './typos';
import { getJoinedSpellings, getWordSpellings, type Spelling, type Word } from './words';

/** Adds the entries whose name is the query or starts with it, ignoring spaces. */
export function addLiteralNameMatches(index: SearchIndex, query: Query, costs: EntryCosts): void {
  addMatches(index.names, getJoinedSpellings(query.words), costs, findLiteralTerms);
}

/** Adds the entries whose name, ignoring spaces, matches the query as a variant or with typos. */
export function addSimilarNameMatches(index: SearchIndex, query: Query, costs: EntryCosts): void {
  const spellings = getJoinedSpellings(query.words);
  addMatches(index.names, spellings, costs, findSimilarTerms);

  // The typo allowance counts only required words, or "مطعم ابج" would match every "مطعم ا…".
  const requiredText = query.requiredWords.map((word) => word.written.text).join('');
  addSimilarPrefixMatches(index.names, spellings, costs, getTypoAllowance(requiredText.length));
}

/**
 * Removes each tag that matches loosely while something matches better, so that "salmiya" does not
 * bring up all of Shamiya. A variant spelling yields only to another tag: برجر still finds برغر.
 */
export function removeLooseTagMatches(costs: EntryCosts): void {
  const looseTags: Entry[] = [];
  let lowestTagCost = Infinity;
  let hasExactMatch = false;
  costs.forEach((cost, entry) => {
    hasExactMatch ||= cost === COST.exact;
    if (entry.type === 'place' || entry.type === 'dish') return;
    lowestTagCost = Math.min(lowestTagCost, cost);
    if (!isLiteralCost(cost)) looseTags.push(entry);
  });

  for (const tag of looseTags) {
    const cost = costs.get(tag)!;
    if (cost > lowestTagCost || (hasExactMatch && cost >= COST.oneTypo)) costs.delete(tag);
  }
}

export function addTransliteratedMatches(
  index: SearchIndex,
  query: Query,
  costs: EntryCosts,
): void {
  for (const entry of findTransliterations(index.transliterations, query.words)) {
    keepLowestCost(costs, entry, COST.transliteration);
  }
}

/** For each required word, returns the entries that have it in one of their names. */
export function matchWords(index: SearchIndex, query: Query): EntryCosts[] {
  const lastWord = query.words[query.words.length - 1];
  return query.requiredWords.map((word) => matchWord(index, word, word === lastWord));
}

function matchWord(index: SearchIndex, word: Word, canBeIncomplete: boolean): EntryCosts {
  const costs: EntryCosts = new Map();
  const spellings = getWordSpellings(word);
  addMatches(index.words, spellings, costs, findLiteralTerms);
  addMatches(index.words, spellings, costs, findSimilarTerms);
  if (canBeIncomplete) addSimilarPrefixMatches(index.words, spellings, costs, MAX_TYPOS);
  // A whole name typed as one word, as in "pizzahut salmiya".
  for (const entry of index.names.valuesByTerm.get(word.written.text) ?? []) {
    costs.set(entry, COST.exact);
  }
  removeLooseTagMatches(costs);
  return costs;
}

/** Adds the entries that are in every item of `wordMatches`, at the cost of their worst word. */
export function addAllWordMatches(wordMatches: EntryCosts[], costs: EntryCosts): void {
  const [fewestMatches, ...otherMatches] = [...wordMatches].sort((a, b) => a.size - b.size);
  fewestMatches?.forEach((firstCost, entry) => {
    let cost = firstCost;
    for (const matches of otherMatches) cost = Math.max(cost, matches.get(entry) ?? Infinity);
    if (cost !== Infinity) keepLowestCost(costs, entry, cost + PENALTY.innerWords);
  });
}

/** A misspelled prefix is the slowest search, so it gets only the typos that could beat `costs`. */
function addSimilarPrefixMatches(
  dictionary: Dictionary<Entry>,
  spellings: Spelling[],
  costs: EntryCosts,
  allowance: number,
): void {
  for (const cost of costs.values()) if (cost < COST.twoTypos) return;
  const maxTypos = costs.size > 0 ? Math.min(allowance, 1) : allowance;
  addMatches(dictionary, spellings, costs, (_, spelling) =>
    findSimilarPrefixTerms(dictionary, spelling, maxTypos),
  );
}

/** `spellings` holds the text as written, then optionally a form with words omitted. */
function addMatches(
  dictionary: Dictionary<Entry>,
  spellings: Spelling[],
  costs: EntryCosts,
  findTerms: (dictionary: Dictionary<Entry>, spelling: Spelling) => TermCosts,
): void {
  spellings.forEach((spelling, spellingIndex) => {
    const penalty = spellingIndex === 0 ? 0 : PENALTY.omittedWord;
    findTerms(dictionary, spelling).forEach((cost, term) => {
      for (const entry of dictionary.valuesByTerm.get(term) ?? []) {
        keepLowestCost(costs, entry, cost + penalty);
      }
    });
  });
}

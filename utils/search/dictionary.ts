import { appendValue, findKeysWithPrefix } from './collections';
import { COST, keepLowestCost } from './costs';
import { buildTypoIndex, findTypoMatches, getTypoAllowance, type TypoIndex } from './typos';
import { isGenericWord, type Spelling } from './words';

/** Unrelated words share the shorter variant keys, so weaker evidence needs a longer key. */
const MIN_VARIANT_KEY_LENGTH = 3;
const MIN_WEAK_VARIANT_KEY_LENGTH = 5;

export interface TermTable<Value> {
  valuesByTerm: Map<string, Value[]>;
  termsByVariantKey: Map<string, string[]>;
}

/** Terms that can be found exactly, by prefix, by variant spelling and with typos. */
export interface Dictionary<Value> extends TermTable<Value> {
  sortedTerms: string[];
  sortedVariantKeys: string[];
  typoIndex: TypoIndex;
}

/** The cost of each matching term. */
export type TermCosts = Map<string, number>;

export function createTermTable<Value>(): TermTable<Value> {
  return { valuesByTerm: new Map(), termsByVariantKey: new Map() };
}

export function addTerm<Value>(table: TermTable<Value>, spelling: Spelling, value: Value): void {
  if (!table.valuesByTerm.has(spelling.text)) {
    appendValue(table.termsByVariantKey, spelling.variantKey, spelling.text);
  }
  appendValue(table.valuesByTerm, spelling.text, value);
}

export function buildDictionary<Value>(table: TermTable<Value>): Dictionary<Value> {
  const sortedTerms = Array.from(table.valuesByTerm.keys()).sort();
  return {
    ...table,
    sortedTerms,
    sortedVariantKeys: Array.from(table.termsByVariantKey.keys()).sort(),
    typoIndex: buildTypoIndex(sortedTerms),
  };
}

/** Returns the term equal to `spelling` and the terms that start with it. */
export function findLiteralTerms(dictionary: Dictionary<unknown>, { text }: Spelling): TermCosts {
  const costs: TermCosts = new Map();
  for (const term of findKeysWithPrefix(dictionary.sortedTerms, text)) {
    costs.set(term, term === text ? COST.exact : COST.prefix);
  }
  return costs;
}

/** Returns the whole terms that `spelling` matches as a variant or with typos. */
export function findSimilarTerms(
  dictionary: Dictionary<unknown>,
  { text, variantKey }: Spelling,
): TermCosts {
  const allowance = getTypoAllowance(text.length);
  if (allowance === 0) return new Map();
  const costs = findTypoMatches(dictionary.typoIndex, text, { wholeTerm: allowance, prefix: 0 });

  // A term of the dictionary is probably spelled as intended: "cake" finds neither cafe nor Coco.
  const isKnownTerm = dictionary.valuesByTerm.has(text);
  const minKeyLength = isKnownTerm ? MIN_WEAK_VARIANT_KEY_LENGTH : MIN_VARIANT_KEY_LENGTH;
  for (const term of dictionary.termsByVariantKey.get(variantKey) ?? []) {
    if (costs.get(term) === COST.oneTypo) costs.set(term, COST.closeVariant);
    else if (variantKey.length >= minKeyLength) keepLowestCost(costs, term, COST.variant);
  }
  if (isKnownTerm) {
    for (const term of costs.keys()) if (isGenericWord(term)) costs.delete(term);
  }
  return costs;
}

/** Returns the terms whose start `spelling` matches as a variant or with up to `maxTypos` typos. */
export function findSimilarPrefixTerms(
  dictionary: Dictionary<unknown>,
  { text, variantKey }: Spelling,
  maxTypos: number,
): TermCosts {
  const allowance = Math.min(getTypoAllowance(text.length), maxTypos);
  if (allowance === 0) return new Map();
  const limits = { wholeTerm: allowance, prefix: allowance };
  const costs = findTypoMatches(dictionary.typoIndex, text, limits);

  if (variantKey.length < MIN_WEAK_VARIANT_KEY_LENGTH) return costs;
  for (const key of findKeysWithPrefix(dictionary.sortedVariantKeys, variantKey)) {
    for (const term of dictionary.termsByVariantKey.get(key) ?? []) {
      keepLowestCost(costs, term, COST.variantPrefix);
    }
  }
  return costs;
}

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

/** Returns the terms that `spelling` matches as a variant or with typos. */
export function findSimilarTerms(
  dictionary: Dictionary<unknown>,
  { text, variantKey }: Spelling,
  maxPrefixTypos: number,
): TermCosts {
  const allowance = getTypoAllowance(text.length);
  if (allowance === 0) return new Map();

  // A term of the dictionary is a complete word, so "cake" finds neither "bakery" nor "cafe".
  const isKnownTerm = dictionary.valuesByTerm.has(text);
  const costs = findTypoMatches(dictionary.typoIndex, text, {
    wholeTerm: allowance,
    prefix: isKnownTerm ? 0 : Math.min(allowance, maxPrefixTypos),
  });
  if (isKnownTerm) {
    for (const term of costs.keys()) if (isGenericWord(term)) costs.delete(term);
  }

  addVariantTerms(dictionary, variantKey, isKnownTerm, costs);
  return costs;
}

function addVariantTerms(
  dictionary: Dictionary<unknown>,
  variantKey: string,
  isKnownTerm: boolean,
  costs: TermCosts,
): void {
  const isLongKey = variantKey.length >= MIN_WEAK_VARIANT_KEY_LENGTH;
  const allowsAnyDistance =
    isLongKey || (!isKnownTerm && variantKey.length >= MIN_VARIANT_KEY_LENGTH);
  for (const term of dictionary.termsByVariantKey.get(variantKey) ?? []) {
    if (costs.get(term) === COST.oneTypo) costs.set(term, COST.closeVariant);
    else if (allowsAnyDistance) keepLowestCost(costs, term, COST.variant);
  }

  if (isKnownTerm || !isLongKey) return;
  for (const key of findKeysWithPrefix(dictionary.sortedVariantKeys, variantKey)) {
    for (const term of dictionary.termsByVariantKey.get(key) ?? []) {
      keepLowestCost(costs, term, COST.variantPrefix);
    }
  }
}

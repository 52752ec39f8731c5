import { appendValue } from './collections';
import { COST } from './costs';

export const MAX_TYPOS = 2;

/** By typo count. */
const WHOLE_TERM_COSTS = [COST.exact, COST.oneTypo, COST.twoTypos];
const PREFIX_COSTS = [COST.prefix, COST.oneTypoPrefix, COST.twoTyposPrefix];

export interface TypoLimits {
  wholeTerm: number;
  /** For a match with only the start of a term. At most `wholeTerm`. */
  prefix: number;
}

interface TypoCandidate {
  term: string;
  letterMask: number;
}

/** Terms by each ordered pair among their leading letters. */
export type TypoIndex = Map<number, TypoCandidate[]>;

export function getTypoAllowance(characterCount: number): number {
  if (characterCount >= 7) return 2;
  return characterCount >= 4 ? 1 : 0;
}

export function buildTypoIndex(terms: string[]): TypoIndex {
  const typoIndex: TypoIndex = new Map();
  for (const term of terms) {
    const candidate = { term, letterMask: getLetterMask(term) };
    for (const pair of getLeadingPairs(term, MAX_TYPOS)) appendValue(typoIndex, pair, candidate);
  }
  return typoIndex;
}

/** Returns the cost of each term within `limits` of `text`. Two filters skip most comparisons. */
export function findTypoMatches(
  typoIndex: TypoIndex,
  text: string,
  limits: TypoLimits,
): Map<string, number> {
  const candidateTerms = new Set<string>();
  const textMask = getLetterMask(text);
  const minLength = text.length - limits.wholeTerm;
  for (const pair of getLeadingPairs(text, limits.wholeTerm)) {
    for (const { term, letterMask } of typoIndex.get(pair) ?? []) {
      // Each letter of `text` that the term lacks takes a typo. `n & (n - 1)` clears one bit.
      let missingLetters = textMask & ~letterMask;
      missingLetters &= missingLetters - 1;
      if (limits.wholeTerm === 2) missingLetters &= missingLetters - 1;
      if (missingLetters === 0 && term.length >= minLength) candidateTerms.add(term);
    }
  }

  const costs = new Map<string, number>();
  for (const term of candidateTerms) {
    const cost = getTypoCost(text, term, limits);
    if (cost !== Infinity) costs.set(term, cost);
  }
  return costs;
}

/** Returns the cost of the best alignment, or Infinity. A transposition is one typo. */
export function getTypoCost(text: string, term: string, limits: TypoLimits): number {
  const canMatchWholeTerm = term.length - text.length <= limits.wholeTerm;
  const maxTypos = canMatchWholeTerm ? limits.wholeTerm : limits.prefix;

  function alignFrom(textIndex: number, termIndex: number, typoCount: number): number {
    while (textIndex < text.length && text[textIndex] === term[termIndex]) {
      textIndex++;
      termIndex++;
    }
    if (textIndex >= text.length) {
      const wholeTermTypos = typoCount + Math.abs(term.length - termIndex);
      return Math.min(
        wholeTermTypos <= limits.wholeTerm ? WHOLE_TERM_COSTS[wholeTermTypos]! : Infinity,
        typoCount <= limits.prefix ? PREFIX_COSTS[typoCount]! : Infinity,
      );
    }
    if (typoCount === maxTypos) return Infinity;

    const isTransposition =
      text[textIndex] === term[termIndex + 1] && text[textIndex + 1] === term[termIndex];
    return Math.min(
      alignFrom(textIndex + 1, termIndex + 1, typoCount + 1), // substitution
      alignFrom(textIndex + 1, termIndex, typoCount + 1), // insertion
      alignFrom(textIndex, termIndex + 1, typoCount + 1), // deletion
      isTransposition ? alignFrom(textIndex + 2, termIndex + 2, typoCount + 1) : Infinity,
    );
  }

  return alignFrom(0, 0, 0);
}

/**
 * A typo removes at most one letter from a common subsequence. So two texts within `typoCount`
 * typos share an ordered pair among their first `typoCount + 2` letters.
 */
function getLeadingPairs(text: string, typoCount: number): number[] {
  const letterCount = Math.min(text.length, typoCount + 2);
  const pairs: number[] = [];
  for (let first = 0; first < letterCount; first++) {
    for (let second = first + 1; second < letterCount; second++) {
      pairs.push(text.charCodeAt(first) * 0x10000 + text.charCodeAt(second));
    }
  }
  return pairs;
}

/** One bit for each letter. Letters that share a bit only make the filter pass more terms. */
function getLetterMask(text: string): number {
  let mask = 0;
  for (let index = 0; index < text.length; index++) mask |= 1 << (text.charCodeAt(index) % 30);
  return mask;
}

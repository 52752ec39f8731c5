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

/** Groups of terms with the same leading letters, by each ordered triple of those letters. */
export type TypoIndex = Map<number, TypoCandidate[][]>;

export function getTypoAllowance(characterCount: number): number {
  if (characterCount >= 7) return 2;
  return characterCount >= 4 ? 1 : 0;
}

export function buildTypoIndex(terms: string[]): TypoIndex {
  const groups = new Map<string, TypoCandidate[]>();
  for (const term of terms) {
    appendValue(groups, term.slice(0, MAX_TYPOS + 3), { term, letterMask: getLetterMask(term) });
  }

  const typoIndex: TypoIndex = new Map();
  groups.forEach((group, leadingLetters) => {
    for (const triple of getLeadingTriples(leadingLetters, MAX_TYPOS)) {
      appendValue(typoIndex, triple, group);
    }
  });
  return typoIndex;
}

/** Returns the cost of each term within `limits` of `text`. Filters skip most comparisons. */
export function findTypoMatches(
  typoIndex: TypoIndex,
  text: string,
  limits: TypoLimits,
): Map<string, number> {
  const triples = getLeadingTriples(text, limits.wholeTerm);
  const groups = new Set(triples.flatMap((triple) => typoIndex.get(triple) ?? []));
  const textMask = getLetterMask(text);
  const minLength = text.length - limits.wholeTerm;
  const maxLength = limits.prefix > 0 ? Infinity : text.length + limits.wholeTerm;

  const costs = new Map<string, number>();
  groups.forEach((group) => {
    for (let index = 0; index < group.length; index++) {
      const { term, letterMask } = group[index]!;
      if (term.length < minLength || term.length > maxLength) continue;
      // Each letter that only one side has takes a typo, except after the end of a prefix.
      if (hasMoreBitsThan(textMask & ~letterMask, limits.wholeTerm)) continue;
      if (limits.prefix === 0 && hasMoreBitsThan(letterMask & ~textMask, limits.wholeTerm))
        continue;

      const cost = getTypoCost(text, term, limits);
      if (cost !== Infinity) costs.set(term, cost);
    }
  });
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
 * typos share an ordered triple among their first `typoCount + 3` letters. Returns their hashes.
 */
function getLeadingTriples(text: string, typoCount: number): number[] {
  const letterCount = Math.min(text.length, typoCount + 3);
  const triples: number[] = [];
  for (let first = 0; first < letterCount - 2; first++) {
    for (let second = first + 1; second < letterCount - 1; second++) {
      const pairHash = (text.charCodeAt(first) * 128 + text.charCodeAt(second)) * 128;
      for (let third = second + 1; third < letterCount; third++) {
        triples.push(pairHash + text.charCodeAt(third));
      }
    }
  }
  return triples;
}

/** One bit for each letter. Letters that share a bit only make the filter pass more terms. */
function getLetterMask(text: string): number {
  let mask = 0;
  for (let index = 0; index < text.length; index++) mask |= 1 << (text.charCodeAt(index) % 30);
  return mask;
}

/** `count` is 1 or 2. `bits & (bits - 1)` clears the lowest set bit. */
function hasMoreBitsThan(bits: number, count: number): boolean {
  const remainingBits = bits & (bits - 1);
  return (count === 1 ? remainingBits : remainingBits & (remainingBits - 1)) !== 0;
}

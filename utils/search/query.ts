import type { PlaceKind } from '@/types/catalog';

import { getRequiredWords, parseWord, splitWords, type Word } from './words';

/** Characters after this many are ignored. */
export const MAX_QUERY_LENGTH = 100;

export interface Query {
  words: Word[];
  /** The words that a full match must have. Empty only if `words` is. */
  requiredWords: Word[];
  /** The kind of place that a generic word of the query names. */
  kind?: PlaceKind;
}

export function parseQuery(text: string): Query {
  const words = splitWords(text.slice(0, MAX_QUERY_LENGTH)).map(parseWord);
  return {
    words,
    requiredWords: getRequiredWords(words),
    kind: words.find((word) => word.kind)?.kind,
  };
}

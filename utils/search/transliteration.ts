import { appendValue } from './collections';
import { isArabicText } from './normalize';
import { getConsonantKey } from './phonetic-keys';
import type { Entry, SearchIndex } from './types';
import { getJoinedSpellings, getRequiredWords, type Spelling, type Word } from './words';

/** With fewer consonants, unrelated words share a key. */
const MIN_NAME_CONSONANTS = 3;
const MIN_WORD_CONSONANTS = 4;

type Transliterations = SearchIndex['transliterations'];

/** Makes `entry` findable in the other script, if all its `names` are in one. */
export function addTransliterations(table: Transliterations, entry: Entry, names: Word[][]): void {
  const arabicNameCount = names.filter(hasArabicWord).length;
  if (arabicNameCount > 0 && arabicNameCount < names.length) return;

  function addSpelling(spelling: Spelling, minConsonants: number): void {
    const consonants = getConsonantKey(spelling.variantKey);
    if (consonants.length < minConsonants) return;
    appendValue(table, formatKey(consonants, arabicNameCount === 0), entry);
  }

  for (const words of names) {
    for (const spelling of getJoinedSpellings(words)) addSpelling(spelling, MIN_NAME_CONSONANTS);
    for (const word of getRequiredWords(words)) addSpelling(word.stem, MIN_WORD_CONSONANTS);
  }
}

/** Returns the entries with a name or a word that `words` transliterate. */
export function findTransliterations(table: Transliterations, words: Word[]): Entry[] {
  const isArabicQuery = hasArabicWord(words);
  return getJoinedSpellings(words).flatMap(
    (spelling) => table.get(formatKey(getConsonantKey(spelling.variantKey), isArabicQuery)) ?? [],
  );
}

function hasArabicWord(words: Word[]): boolean {
  return words.some((word) => isArabicText(word.written.text));
}

function formatKey(consonants: string, isForArabicQuery: boolean): string {
  return `${isForArabicQuery ? 'ar' : 'en'}:${consonants}`;
}

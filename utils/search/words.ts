import type { PlaceKind } from '@/types/catalog';

import { normalizeText } from './normalize';
import { getVariantKey } from './phonetic-keys';
import { getTypoCost, MAX_TYPOS } from './typos';

export interface Spelling {
  text: string;
  variantKey: string;
}

export interface Word {
  written: Spelling;
  /** Without an attached article or generic word. The same object as `written` when there is none. */
  stem: Spelling;
  isOptional: boolean;
  /** For a generic word, the kind of place that it names. */
  kind?: PlaceKind;
}

// These lists hold normalised text.
const FUNCTION_WORDS = new Set(
  'ال و ذا اند في al el ad an ar as ash at az the and n of in'.split(' '),
);
const RESTAURANT_WORDS = new Set('مطعم مطاعم ومطعم restaurant restaurants'.split(' '));
const CAFE_WORDS = new Set(
  'مقهي ومقهي قهوه كافيه وكافيه كافي كوفي كوفيه cafe kafe caffe cafee coffee coffe cofee'.split(
    ' ',
  ),
);

/** ال, alone or after و or ب, and لل; or al- and el- written without a separator. */
const ATTACHED_ARTICLE = /^(?:[وب]?ال|لل)(?=..)|^[ae]l(?=....)/;
/** A generic word typed without its space, as in "مطعمالبحر" and "costacafe". */
const ATTACHED_GENERIC_WORD = /^(?:مطعم|مقهي)(?=...)|(...)(?:cafe|coffee|restaurant|كافيه|كوفي)$/;

export function splitWords(text: string): string[] {
  const normalizedText = normalizeText(text);
  return normalizedText === '' ? [] : normalizedText.split(' ');
}

export function parseWord(text: string): Word {
  const written = createSpelling(text);
  const stemText = text.replace(ATTACHED_GENERIC_WORD, '$1').replace(ATTACHED_ARTICLE, '');
  const kind = getGenericKind(stemText);
  return {
    written,
    stem: stemText === text ? written : createSpelling(stemText),
    isOptional: kind !== undefined || FUNCTION_WORDS.has(text),
    kind,
  };
}

export function isGenericWord(text: string): boolean {
  return getGenericKind(text) !== undefined;
}

/** When every word is optional, as in "the cafe", every word is required. */
export function getRequiredWords(words: Word[]): Word[] {
  const requiredWords = words.filter((word) => !word.isOptional);
  return requiredWords.length > 0 ? requiredWords : words;
}

/** Returns the word as written, then its stem if that differs. */
export function getWordSpellings({ written, stem }: Word): Spelling[] {
  return stem === written ? [written] : [written, stem];
}

/** Returns the words joined as written, then without articles and optional words if that differs. */
export function getJoinedSpellings(words: Word[]): Spelling[] {
  const written = joinSpellings(words.map((word) => word.written));
  if (words.every((word) => !word.isOptional && word.stem === word.written)) return [written];

  const reduced = joinSpellings(getRequiredWords(words).map((word) => word.stem));
  return reduced.text === written.text ? [written] : [written, reduced];
}

function getGenericKind(text: string): PlaceKind | undefined {
  if (CAFE_WORDS.has(text)) return 'cafe';
  return RESTAURANT_WORDS.has(text) || isMisspelledRestaurant(text) ? 'restaurant' : undefined;
}

function isMisspelledRestaurant(text: string): boolean {
  if (!text.startsWith('res') || text.length < 'restaurant'.length - MAX_TYPOS) return false;
  return getTypoCost(text, 'restaurant', { wholeTerm: MAX_TYPOS, prefix: 0 }) !== Infinity;
}

function createSpelling(text: string): Spelling {
  return { text, variantKey: getVariantKey(text) };
}

function joinSpellings(spellings: Spelling[]): Spelling {
  const joined = { text: '', variantKey: '' };
  for (const spelling of spellings) {
    joined.text += spelling.text;
    joined.variantKey += spelling.variantKey;
  }
  return joined;
}

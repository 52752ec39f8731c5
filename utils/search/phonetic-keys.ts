import { isArabicText } from './normalize';

/** Each key replaces the spellings in its value, which are separated by spaces. */
type SpellingGroups = Record<string, string>;

/** Romanised Arabic has no fixed vowels (Mirqab, Morgab), so a key keeps only their positions. */
const LATIN_VARIANTS: SpellingGroups = {
  a: 'e i o u y aw ow',
  k: 'c q g j ck ch tch tsh gh kh',
  ks: 'x',
  s: 'z',
  sa: 'ce ci cy',
  x: 'sh',
  f: 'v ph',
  b: 'p',
  t: 'th',
  d: 'dh',
};

/** Digits that stand for Arabic letters in Latin text, as in "7alwa" and "5ubz". */
const ARABIZI_DIGITS: SpellingGroups = { '': '2', a: '3', kh: '5', t: '6', h: '7', q: '8', s: '9' };

const ARABIC_VARIANTS: SpellingGroups = {
  '': 'ا و ي',
  ج: 'غ ق ك تش',
  س: 'ص ز ذ',
  ت: 'ط ث',
  ض: 'ظ',
};

/** Maps the letters of a variant key, in either script, to one set of consonants. */
const CONSONANTS: SpellingGroups = {
  '': 'a w ع',
  b: 'ب',
  d: 'د ض',
  f: 'ف',
  h: 'ح ه',
  k: 'ج خ',
  l: 'ل',
  m: 'م',
  n: 'ن',
  r: 'ر',
  s: 'س',
  t: 'ت',
  x: 'ش',
};

const REPEATED_LETTERS = /(\D)\1+/g;
const ARABIZI_WORD = /^(?=.*[a-z]{2})(?!.*\d\d).*\d/;
const SILENT_ENDING = /([aeiou])h$|ه$/;

const replaceVariants = createReplacer({ ...LATIN_VARIANTS, ...ARABIC_VARIANTS });
const replaceArabiziDigits = createReplacer(ARABIZI_DIGITS);
const replaceConsonants = createReplacer(CONSONANTS);

function createReplacer(groups: SpellingGroups): (text: string) => string {
  const replacements = new Map<string, string>();
  for (const [replacement, spellings] of Object.entries(groups)) {
    for (const spelling of spellings.split(' ')) replacements.set(spelling, replacement);
  }
  const longestFirst = Array.from(replacements.keys()).sort((a, b) => b.length - a.length);
  const pattern = new RegExp(longestFirst.join('|'), 'g');
  return (text) => text.replace(pattern, (spelling) => replacements.get(spelling) ?? spelling);
}

/** Spellings of one normalised word in one script share a key: برجر and برغر, karak and qarrak. */
export function getVariantKey(word: string): string {
  const letters = ARABIZI_WORD.test(word) ? replaceArabiziDigits(word) : word;
  const key = replaceVariants(letters.replace(SILENT_ENDING, '$1').replace(REPEATED_LETTERS, '$1'));
  // In Arabic, equal letters that meet where a vowel was removed are separate consonants.
  return isArabicText(word) ? key : key.replace(REPEATED_LETTERS, '$1');
}

/** A word and its transliteration share a key: texas and تكساس. */
export function getConsonantKey(variantKey: string): string {
  return replaceConsonants(variantKey);
}

const LETTER_REPLACEMENTS: Record<string, string> = {
  ة: 'ه',
  ى: 'ي',
  ٱ: 'ا',
  ء: '',
  // Persian and Urdu keyboards
  ک: 'ك',
  ی: 'ي',
  ے: 'ي',
  ہ: 'ه',
  ھ: 'ه',
  ە: 'ه',
  ۃ: 'ه',
  // Gulf letters
  چ: 'ج',
  گ: 'ق',
  ڤ: 'ف',
  پ: 'ب',
  ژ: 'ز',
  // Latin letters that NFKD does not decompose
  ı: 'i',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
};

const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
/** Diacritics and hamza (M), tatweel (Lm), direction marks (Cf) and apostrophes. */
const IGNORED_CHARACTERS = /[\p{M}\p{Lm}\p{Cf}'‘’`]/gu;
/** Arabic-Indic and Persian digits. The low four bits of each code point are its value. */
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const SEPARATORS = /[^\p{L}\p{N}&]+/gu;
const OUTER_SEPARATORS = /^[ &]+|[ &]+$/g;
const AMPERSANDS = / ?&[ &]*/g;
/** Basic Latin and Arabic words with single spaces, which no step would change. */
const NORMALIZED_TEXT = /^[a-z0-9ابت-غف-وي]+( [a-z0-9ابت-غف-وي]+)*$/;

/** Returns lowercase words of letters and digits, separated by single spaces. Idempotent. */
export function normalizeText(text: string): string {
  const lowercaseText = text.toLowerCase();
  if (NORMALIZED_TEXT.test(lowercaseText)) return lowercaseText;

  // NFKD expands presentation forms, and splits أ إ آ ؤ ئ é into a base letter and a mark.
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(SEPARATORS, ' ')
    .replace(OUTER_SEPARATORS, '')
    .replace(AMPERSANDS, ' and ');
}

export function isArabicText(text: string): boolean {
  return /[ا-ي]/.test(text);
}

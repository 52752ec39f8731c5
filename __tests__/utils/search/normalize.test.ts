import { normalizeText } from '@/utils/search';

test.each([
  ['case and Latin accents', 'Crème VERT', 'creme vert'],
  ['alef variants', 'أإآٱ', 'اااا'],
  ['teh marbuta and alef maqsura', 'قهوة مقهى', 'قهوه مقهي'],
  ['diacritics and tatweel', 'سُـكَّر', 'سكر'],
  ['hamza on a carrier or alone', 'لؤلؤة طائر الجهراء', 'لولوه طاير الجهرا'],
  ['Persian and Urdu letters', 'کیک ہے', 'كيك هي'],
  ['Gulf letters', 'چگڤپ', 'جقفب'],
  ['Arabic-Indic and Persian digits', '٣٦٠ ۱۹', '360 19'],
  ['presentation forms', 'ﻛﺮﻙ ﻻ', 'كرك لا'],
  ['direction marks', '\u200fكرك\u202c', 'كرك'],
  ['apostrophes', "Mo's Mo’s Moʼs", 'mos mos mos'],
  ['punctuation and spacing', '  Al-Bait,\t(Sharq) ', 'al bait sharq'],
  ['an ampersand between words', 'Salt&Pepper', 'salt and pepper'],
  ['an ampersand alone', ' & ', ''],
])('normalizes %s', (_description, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

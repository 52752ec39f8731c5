import ar from '@/locales/ar.json';
import en from '@/locales/en.json';
import nativeAr from '@/locales/native/ar.json';
import nativeEn from '@/locales/native/en.json';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
// Arabic says these quantities with a word or the noun's form, without the number.
const SUFFIX_WITHOUT_COUNT = /_(zero|one|two)$/;

/** Each text with its key, such as `calendar.weekdays.0`. */
function listEntries(value: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(value).flatMap(([key, child]): [string, string][] =>
    typeof child === 'string' ? [[prefix + key, child]] : listEntries(child, `${prefix}${key}.`),
  );
}

function listBaseKeys(locale: object): string[] {
  return [...new Set(listEntries(locale).map(([key]) => key.replace(PLURAL_SUFFIX, '')))].sort();
}

function listPlaceholders(text: string): string[] {
  return (text.match(/{{\w+}}/g) ?? []).sort();
}

const englishTexts = new Map(listEntries(en));
const arabicTexts = new Map(listEntries(ar));
const pluralKeys = [...englishTexts.keys()]
  .filter((key) => key.endsWith('_other'))
  .map((key) => key.replace(PLURAL_SUFFIX, ''));

test('both languages have the same keys', () => {
  expect(listBaseKeys(ar)).toEqual(listBaseKeys(en));
});

test('both languages have the same native keys', () => {
  expect(listBaseKeys(nativeAr)).toEqual(listBaseKeys(nativeEn));
});

test('each Arabic text has the placeholders of the English one', () => {
  const mismatches = [...arabicTexts].filter(([key, text]) => {
    const isRequired = (name: string) => name !== '{{count}}' || !SUFFIX_WITHOUT_COUNT.test(key);
    const englishText = englishTexts.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
    return (
      listPlaceholders(text).filter(isRequired).join() !==
      listPlaceholders(englishText).filter(isRequired).join()
    );
  });

  expect(mismatches).toEqual([]);
});

test.each([
  ['English', englishTexts, ['one', 'other']],
  ['Arabic', arabicTexts, ['zero', 'one', 'two', 'few', 'many', 'other']],
])('each %s plural has every form', (_language, texts, forms) => {
  const expectedKeys = pluralKeys.flatMap((key) => forms.map((form) => `${key}_${form}`));

  expect([...texts.keys()].filter((key) => PLURAL_SUFFIX.test(key)).sort()).toEqual(
    expectedKeys.sort(),
  );
});

test('no text is empty', () => {
  expect([...englishTexts, ...arabicTexts].filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('every digit is 0–9', () => {
  const entries = [en, ar, nativeEn, nativeAr].flatMap((locale) => listEntries(locale));

  expect(entries.filter(([, text]) => /(?![0-9])\p{Nd}/u.test(text))).toEqual([]);
});

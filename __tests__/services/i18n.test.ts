import { getLocales, type Locale } from 'expo-localization';

// Hermes has no Intl.PluralRules. It has to be deleted before the module loads.
Reflect.deleteProperty(Intl, 'PluralRules');
const { getSystemLanguage, i18n } = require('@/services/i18n') as typeof import('@/services/i18n');

test.each([
  [0, 'لا أماكن'],
  [1, 'مكان واحد'],
  [2, 'مكانان'],
  [3, '3 أماكن'],
  [11, '11 مكانًا'],
  [100, '100 مكان'],
])('without the built-in Intl.PluralRules, %d places in Arabic is "%s"', (count, expected) => {
  expect(i18n.t('common.placeCount', { count, lng: 'ar' })).toBe(expected);
});

test('an apostrophe in a value is not escaped', () => {
  expect(i18n.t('saved.save', { name: "Mo's Diner" })).toBe("Save Mo's Diner");
});

test.each([
  [['ar', 'en'], 'ar'],
  [['en', 'ar'], 'en'],
  [['fr', 'ar'], 'ar'],
  [['fr'], 'en'],
])('the system language of a phone set to %j is %s', (languageCodes, expected) => {
  const locales = languageCodes.map((languageCode) => ({ languageCode }));
  jest.mocked(getLocales).mockReturnValueOnce(locales as [Locale, ...Locale[]]);

  expect(getSystemLanguage()).toBe(expected);
});

// Hermes has no Intl.PluralRules, without which Arabic gets only one of its six plural forms.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import ar from '@/locales/ar.json';
import en from '@/locales/en.json';
import type { Language } from '@/types/language';

export function getSystemLanguage(): Language {
  const locale = getLocales().find(({ languageCode }) => ['ar', 'en'].includes(languageCode ?? ''));
  return locale?.languageCode === 'ar' ? 'ar' : 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ar: { translation: ar } },
  lng: getSystemLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

import { createInstance } from 'i18next';

import ar from '@/locales/ar.json';
import en from '@/locales/en.json';

// The app's instance reads the phone's language, so it does not load in plain Node.
const i18n = createInstance();
void i18n.init({
  resources: { en: { translation: en }, ar: { translation: ar } },
  initAsync: false,
});

export const translateEnglish = i18n.getFixedT('en');
export const translateArabic = i18n.getFixedT('ar');

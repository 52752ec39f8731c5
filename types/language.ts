import type { TFunction } from 'i18next';

import type { Named } from './catalog';

export type Language = 'en' | 'ar';

export interface Localization {
  t: TFunction;
  language: Language;
  /** The name in the current language, ready for display. */
  getName: (record: Named) => string;
}

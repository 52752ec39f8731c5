import type { Named } from '@/types/catalog';
import type { Language } from '@/types/language';

const OPPOSITE_DIRECTION_LETTER: Record<Language, RegExp> = {
  en: /[\u0600-\u06FF]/,
  ar: /[A-Za-z]/,
};

/** The name without direction marks or logging, for sorting, URLs and screen readers. */
export function getPlainName(record: Named, language: Language): string {
  return (language === 'ar' && record.nameAr) || record.nameEn;
}

/** Stops a name in the other script, such as "7 Bars" in Arabic, from being reordered. */
export function isolateText(text: string, language: Language): string {
  return OPPOSITE_DIRECTION_LETTER[language].test(text) ? `\u2068${text}\u2069` : text;
}

export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Stops a line from breaking between a number and its unit. */
export function bindNumbersToUnits(text: string): string {
  return text.replace(/(\d) (?!·)/g, '$1\u00A0');
}

/** Joins the parts that are present, as in "Kuwaiti · Sharq". */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

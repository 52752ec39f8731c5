import type { Branch, Named, Place } from '@/types/catalog';
import type { Language } from '@/types/language';
import { isolateText } from '@/utils/localized-text';

const loggedFields = new Set<string>();

/** Falls back to English, and logs that once for each `field`. */
function selectText(language: Language, english: string, arabic: string, field: string): string {
  if (language === 'en') return english;
  // Ids repeat across record types, so the English text is part of the key.
  const fieldKey = `${field} ${english}`;
  if (arabic === '' && english !== '' && !loggedFields.has(fieldKey)) {
    loggedFields.add(fieldKey);
    console.warn(`${field} is empty; showing the English text`);
  }
  return arabic || english;
}

export function getDisplayName(record: Named & { id?: string }, language: Language): string {
  const field = `nameAr of "${record.id ?? record.nameEn}"`;
  return isolateText(selectText(language, record.nameEn, record.nameAr, field), language);
}

export function getDescription(place: Place, language: Language): string {
  const field = `descAr of "${place.id}"`;
  return isolateText(selectText(language, place.descEn, place.descAr, field), language);
}

export function getAddress(branch: Branch, language: Language): string {
  const { id, addressEn = '', addressAr = '' } = branch;
  const address = selectText(language, addressEn, addressAr, `addressAr of "${id}"`);
  return isolateText(address || addressAr, language);
}

import type { Named } from '@/types/catalog';
import type { Localization } from '@/types/language';

import { isolateText } from './localized-text';
import { normalizeText } from './search';

/** "Sharq (Sawaber)" when `typedText` is in an alias and not in a name, to explain the match. */
export function formatNameWithAlias(
  record: Named & { aliases?: string[] },
  typedText: string,
  { language, getName }: Localization,
): string {
  const containsText = (name: string): boolean =>
    normalizeText(name).includes(normalizeText(typedText));
  const alias = [record.nameEn, record.nameAr].some(containsText)
    ? undefined
    : record.aliases?.find(containsText);
  return alias ? `${getName(record)} (${isolateText(alias, language)})` : getName(record);
}

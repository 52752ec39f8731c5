import type { Audience, NamedRecord, SmokingPolicy } from '@/types/catalog';
import type { Filter } from '@/types/filters';
import type { Localization } from '@/types/language';

import type { CatalogIndex } from './catalog-index';
import { OPEN_NOW } from './filter-list';
import { formatPriceLevel } from './format-place';
import { formatChosenTime } from './format-time';
import { isolateText } from './localized-text';

export function formatQuery(query: string, { t, language }: Localization): string {
  return t('common.quoted', { text: isolateText(query, language) });
}

export function formatFilter(
  { key, value }: Filter,
  catalogIndex: CatalogIndex,
  localization: Localization,
  now: number,
): string {
  const { t, getName } = localization;
  const formatRecord = (recordsById: Map<string, NamedRecord>): string => {
    const record = recordsById.get(value);
    return record ? getName(record) : t('filters.removedOption');
  };

  switch (key) {
    case 'query':
      return formatQuery(value, localization);
    case 'time':
      return value === OPEN_NOW
        ? t('filters.openNow')
        : formatChosenTime(Date.parse(value), now, t);
    case 'bookable':
      return t('book.title');
    case 'price':
      return formatPriceLevel(Number(value), t);
    case 'audience':
      return t(`audiences.${value as Audience}`);
    case 'smoking':
      return t(`smoking.${value as SmokingPolicy}`);
    case 'category':
      return formatRecord(catalogIndex.categoriesById);
    case 'collection':
      return formatRecord(catalogIndex.collectionsById);
    case 'cuisine':
      return formatRecord(catalogIndex.cuisinesById);
    case 'amenity':
      return formatRecord(catalogIndex.amenitiesById);
    case 'district':
      return formatRecord(catalogIndex.districtsById);
    case 'governorate':
      return t('area.governorate', { name: formatRecord(catalogIndex.governoratesById) });
  }
}

import type { TFunction } from 'i18next';

import { PLACE_KINDS } from '@/constants/catalog';
import type { Branch, Place } from '@/types/catalog';
import type { Language } from '@/types/language';

import type { CatalogIndex } from './catalog-index';
import { getPlainName } from './localized-text';

/** What a screen reader says for each marker. */
export interface MarkerLabels {
  getPinLabel: (place: Place, branch: Branch) => string;
  getMallLabel: (mall: Place, placeCount: number) => string;
}

export function createMarkerLabels(
  { catalog }: CatalogIndex,
  t: TFunction,
  language: Language,
): MarkerLabels {
  // Translated once, not for each of thousands of pins.
  const separator = t('common.listSeparator');
  const kindNames = new Map(PLACE_KINDS.map((kind) => [kind, t(`kinds.${kind}`)]));
  const districtNames = new Map(
    catalog.districts.map((district) => [district.id, getPlainName(district, language)]),
  );

  return {
    getPinLabel: (place, { districtId }) =>
      `${getPlainName(place, language)}${separator}${kindNames.get(place.kind)}${separator}${districtNames.get(districtId)}`,
    getMallLabel: (mall, count) =>
      `${getPlainName(mall, language)}${separator}${t('mall.placesInside', { count })}`,
  };
}

import type { TFunction } from 'i18next';

import type { Branch, Place } from '@/types/catalog';
import type { Localization } from '@/types/language';

import { type CatalogIndex, findByIds, findMall } from './catalog-index';

const PRICE_LEVEL_KEYS = ['budget', 'moderate', 'upscale', 'splurge'] as const;
const METER_STEP = 50;
const KUWAITI_PHONE = /^(\+965)(\d{4})(\d{4})$/;

export function formatDistance(distanceMeters: number, t: TFunction): string {
  const roundedMeters = Math.max(METER_STEP, Math.round(distanceMeters / METER_STEP) * METER_STEP);
  if (roundedMeters < 1000) return t('distance.meters', { distance: roundedMeters });
  return t('distance.kilometers', { distance: (distanceMeters / 1000).toFixed(1) });
}

export function formatPriceLevel(priceLevel: number, t: TFunction): string {
  return t(`price.levels.${PRICE_LEVEL_KEYS[priceLevel - 1] ?? 'moderate'}`);
}

export function formatPhone(phone: string): string {
  return phone.replace(KUWAITI_PHONE, '$1 $2 $3');
}

/** What the place is: its first cuisine, else its kind. */
export function formatPlaceType(
  place: Place,
  catalogIndex: CatalogIndex,
  { t, getName }: Localization,
): string {
  const [cuisine] = findByIds(catalogIndex.cuisinesById, place.cuisineIds);
  return cuisine ? getName(cuisine) : t(`kinds.${place.kind}`);
}

/** The name of the district that all `branches` are in, if there is one. */
export function formatDistrict(
  branches: Branch[],
  catalogIndex: CatalogIndex,
  { getName }: Localization,
): string | undefined {
  const districtIds = [...new Set(branches.map((branch) => branch.districtId))];
  const [district] = findByIds(catalogIndex.districtsById, districtIds);
  return district && districtIds.length === 1 ? getName(district) : undefined;
}

/** "Sharq", or "The Avenues, Al Rai". */
export function formatBranchName(
  branch: Branch,
  catalogIndex: CatalogIndex,
  localization: Localization,
): string {
  const mall = findMall(catalogIndex, branch);
  const districtName = formatDistrict([branch], catalogIndex, localization);
  return [mall && localization.getName(mall.place), districtName]
    .filter(Boolean)
    .join(localization.t('common.listSeparator'));
}

/** "3 branches" for a chain. */
export function formatBranchCount(
  place: Place,
  catalogIndex: CatalogIndex,
  t: TFunction,
): string | undefined {
  const branchCount = catalogIndex.listingsByPlaceId.get(place.id)?.branches.length ?? 0;
  return branchCount > 1 ? t('place.branchCount', { count: branchCount }) : undefined;
}

import type { Branch } from '@/types/catalog';
import type { Listing } from '@/utils/catalog-index';
import {
  formatBranchCount,
  formatDistrict,
  formatPlaceType,
  formatPriceLevel,
} from '@/utils/format-place';
import type { Moment } from '@/utils/hours';
import { joinDetails } from '@/utils/localized-text';

import { useCatalog } from './useCatalog';
import { useDisplayedBranch } from './useDisplayedBranch';
import { useDistanceLabel } from './useDistanceLabel';
import { useLocalization } from './useLocalization';
import { type StatusLabel, useOpenStatus } from './useOpenStatus';

export interface PlaceSummary {
  branch: Branch;
  name: string;
  details: string;
  distance: string | undefined;
  status: StatusLabel;
  accessibilityLabel: string;
}

/** What a card or a row says about a place. A `note` replaces all that says where it is. */
export function usePlaceSummary(
  { place, branches }: Listing,
  chosenMoment?: Moment,
  note?: string,
): PlaceSummary {
  const catalogIndex = useCatalog();
  const localization = useLocalization();
  const { t, getName } = localization;
  const branch = useDisplayedBranch(branches, chosenMoment);
  const status = useOpenStatus(branch, chosenMoment);
  const distanceFromVisitor = useDistanceLabel(branch);

  const name = getName(place);
  const distance = note === undefined ? distanceFromVisitor : undefined;
  const location =
    note ??
    joinDetails([
      formatDistrict(distance ? [branch] : branches, catalogIndex, localization),
      formatBranchCount(place, catalogIndex, t),
    ]);
  const details = joinDetails([formatPlaceType(place, catalogIndex, localization), location]);
  const accessibilityLabel = joinDetails([
    name,
    details,
    formatPriceLevel(place.priceLevel, t),
    distance,
    status.type !== 'unknown' && status.text,
  ]);
  return { branch, name, details, distance, status, accessibilityLabel };
}

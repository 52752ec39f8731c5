import { Share } from 'react-native';

import { getGuideHost } from '@/constants/config';
import { getAddress } from '@/services/catalog-text';
import { showMessage } from '@/stores/message-store';
import type { Branch, Place } from '@/types/catalog';
import type { Listing } from '@/utils/catalog-index';
import { formatBranchName } from '@/utils/format-place';
import { buildPlaceLink } from '@/utils/guide-links';
import { joinDetails } from '@/utils/localized-text';

import { useCatalog } from './useCatalog';
import { useLocalization } from './useLocalization';

interface ShareActions {
  sharePlace: (place: Place, branch: Branch) => void;
  shareList: (listings: Listing[]) => void;
}

export function useShare(): ShareActions {
  const catalogIndex = useCatalog();
  const localization = useLocalization();
  const { t, language, getName } = localization;

  /** A chain in a list has no single `branch`. */
  function formatEntry(place: Place, branch: Branch | undefined): string {
    const location =
      branch &&
      joinDetails([
        formatBranchName(branch, catalogIndex, localization),
        getAddress(branch, language),
      ]);
    const link = buildPlaceLink(place.slug, getGuideHost());
    return [getName(place), location, link].filter(Boolean).join('\n');
  }

  function shareText(message: string): void {
    Share.share({ message }).catch(() => showMessage({ text: t('actions.failures.share') }));
  }

  return {
    sharePlace: (place, branch) => shareText(formatEntry(place, branch)),

    shareList(listings) {
      const entries = listings.map(({ place, branches }) =>
        formatEntry(place, branches.length === 1 ? branches[0] : undefined),
      );
      shareText([t('saved.shareHeading'), ...entries].join('\n\n'));
    },
  };
}

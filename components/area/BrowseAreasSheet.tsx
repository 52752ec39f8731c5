import type { ReactElement } from 'react';

import { useFilterCounter } from '@/hooks/useFilterCounter';
import { openResults } from '@/services/navigation';
import { updatePrefs } from '@/stores/prefs-store';
import type { Filter } from '@/types/filters';
import { NO_FILTERS } from '@/utils/filter-list';

import { AreaSheet } from './AreaSheet';

interface BrowseAreasSheetProps {
  onClose: () => void;
}

/** A tap on an area opens its Results. */
export function BrowseAreasSheet({ onClose }: BrowseAreasSheetProps): ReactElement {
  const counter = useFilterCounter(NO_FILTERS);

  function openArea(area: Filter): void {
    if (area.key === 'district') void updatePrefs({ lastDistrictId: area.value });
    onClose();
    openResults([area]);
  }
  return <AreaSheet counter={counter} onPressArea={openArea} onClose={onClose} />;
}

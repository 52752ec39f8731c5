import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaSheet } from '@/components/area/AreaSheet';
import { TextButton } from '@/components/ui/TextButton';
import { useFilterCounter } from '@/hooks/useFilterCounter';
import type { FilterControls } from '@/hooks/useFilters';
import { getGroupSelections } from '@/utils/filter-groups';
import { AREA_KEYS } from '@/utils/filter-list';

import { ShowPlacesButton } from './ShowPlacesButton';

interface AreaFilterSheetProps {
  controls: FilterControls;
  onShowPlaces: () => void;
  onClose: () => void;
}

export function AreaFilterSheet({
  controls,
  onShowPlaces,
  onClose,
}: AreaFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const counter = useFilterCounter(controls.filters);
  const selectedAreas = getGroupSelections(controls.selections, 'area');

  return (
    <AreaSheet
      counter={counter}
      selectedAreas={selectedAreas}
      action={
        selectedAreas.length > 0 && (
          <TextButton label={t('common.clear')} onPress={() => controls.clear(AREA_KEYS)} />
        )
      }
      footer={<ShowPlacesButton count={counter.matchCount} onPress={onShowPlaces} />}
      onPressArea={controls.toggle}
      onClose={onClose}
    />
  );
}

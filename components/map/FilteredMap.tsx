import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FilterSheet } from '@/components/filters/FilterSheet';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { FLOATING_SHADOW, GUTTER } from '@/constants/design-tokens';
import { useFilters } from '@/hooks/useFilters';
import { useMapMarkers } from '@/hooks/useMapMarkers';
import { setIsAppliedToMap, useFilterStore } from '@/stores/filter-store';
import { getActiveGroups, getUngroupedFilters } from '@/utils/filter-groups';
import { NO_FILTERS } from '@/utils/filter-list';

import { MapScreen } from './MapScreen';

interface FilteredMapProps {
  isPushed: boolean;
}

/** The map of every place, under the filters of Results unless they are switched off. */
export function FilteredMap({ isPushed }: FilteredMapProps): ReactElement {
  const { t } = useTranslation();
  const controls = useFilters('resultsFilters');
  const isApplied = useFilterStore((state) => state.isAppliedToMap);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const filters = isApplied ? controls.filters : NO_FILTERS;
  const { markers, fittedPoints } = useMapMarkers(filters, isPushed);
  const filterCount =
    getActiveGroups(controls.filters).length + getUngroupedFilters(controls.filters).length;

  const chips = (
    <>
      <Chip
        label={isPushed && filterCount > 0 ? undefined : t('filters.title')}
        aria-label={t('filters.title')}
        icon={SlidersHorizontal}
        style={styles.floating}
        onPress={() => setIsSheetOpen(true)}
      />
      {filterCount > 0 && (
        <Chip
          role="switch"
          aria-checked={isApplied}
          label={t('map.applyFilters', { count: filterCount })}
          icon={isApplied ? Check : undefined}
          variant={isApplied ? 'filled' : 'outlined'}
          style={styles.floating}
          onPress={() => setIsAppliedToMap(!isApplied)}
        />
      )}
    </>
  );

  const noMatchesMessage = markers.length === 0 && (
    <Notice
      icon={SearchX}
      tone="primary"
      text={t('results.noMatchTitle')}
      action={{ label: t('results.clearLast'), onPress: controls.clearLast }}
      style={[styles.floating, styles.message]}
    />
  );

  return (
    <>
      <MapScreen
        markers={markers}
        fittedPoints={fittedPoints}
        filters={filters}
        isPushed={isPushed}
        controls={chips}
        message={noMatchesMessage}
      />
      {isSheetOpen && (
        <FilterSheet controls={controls} showsPreset onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  floating: { boxShadow: FLOATING_SHADOW },
  message: { marginHorizontal: GUTTER },
});

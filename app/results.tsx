import { router, useLocalSearchParams } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterBar } from '@/components/filters/FilterBar';
import { FilterSheet } from '@/components/filters/FilterSheet';
import { ResultsList } from '@/components/results/ResultsList';
import { Chip } from '@/components/ui/Chip';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCatalog } from '@/hooks/useCatalog';
import { useFilters } from '@/hooks/useFilters';
import { useResultsTitle } from '@/hooks/useResultsTitle';
import { setIsAppliedToMap } from '@/stores/filter-store';
import { getActiveGroups, getFilterSet } from '@/utils/filter-groups';

function openMap(): void {
  setIsAppliedToMap(true);
  router.navigate('/results-map');
}

export default function ResultsScreen(): ReactElement {
  const { t } = useTranslation();
  const catalogIndex = useCatalog();
  const controls = useFilters('resultsFilters');
  // A tapped chip responds first, and the list behind its sheet follows.
  const deferredControls = useDeferredValue(controls);
  const title = useResultsTitle(controls.selections);
  const { sheet } = useLocalSearchParams<{ sheet?: string }>();
  const [isSheetOpen, setIsSheetOpen] = useState(sheet === 'all');
  const activeCount = getActiveGroups(controls.selections).length;

  return (
    <Screen>
      <ScreenHeader
        title={title}
        hasBackButton
        action={<RoundButton label={t('place.showOnMap')} icon={MapIcon} onPress={openMap} />}
      />
      <FilterBar
        controls={controls}
        offeredGroups={getFilterSet(catalogIndex, controls.selections)}
        leading={
          <Chip
            label={activeCount > 0 ? String(activeCount) : undefined}
            aria-label={t('filters.title')}
            icon={SlidersHorizontal}
            variant="tonal"
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      <ResultsList controls={deferredControls} />
      {isSheetOpen && <FilterSheet controls={controls} onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}

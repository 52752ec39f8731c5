import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SheetTitle } from '@/components/ui/SheetTitle';
import { TextButton } from '@/components/ui/TextButton';
import { useCatalog } from '@/hooks/useCatalog';
import { useFilterCounter } from '@/hooks/useFilterCounter';
import { useFilterLabel } from '@/hooks/useFilterLabel';
import type { FilterControls } from '@/hooks/useFilters';
import {
  getFilterSet,
  getGroupSelections,
  getUngroupedFilters,
  getVisibleGroups,
} from '@/utils/filter-groups';

import { AreaFilterSheet } from './AreaFilterSheet';
import { OptionChips } from './OptionChips';
import { ShowPlacesButton } from './ShowPlacesButton';
import { TimeOptions } from './TimeOptions';

interface FilterSheetProps {
  controls: FilterControls;
  /** For a screen whose title does not name the category, collection or query. */
  showsPreset?: boolean;
  onClose: () => void;
}

/** The full sheet, with every filter. */
export function FilterSheet({ controls, showsPreset, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const catalogIndex = useCatalog();
  const counter = useFilterCounter(controls.filters);
  const [isAreaSheetOpen, setIsAreaSheetOpen] = useState(false);

  const { selections } = controls;
  const areaLabel = useFilterLabel(getGroupSelections(selections, 'area'));
  const presetFilters = getUngroupedFilters(selections);
  const presetLabel = useFilterLabel(presetFilters);
  const offeredGroups = [...getFilterSet(catalogIndex, selections), 'smoking' as const];
  const groups = getVisibleGroups(catalogIndex.catalog, offeredGroups, selections).filter(
    (group) => group !== 'area',
  );

  const clearableFilters = selections.filter(
    (filter) => showsPreset || !presetFilters.includes(filter),
  );
  const clearButton = clearableFilters.length > 0 && (
    <TextButton
      label={t('filters.clearAll')}
      onPress={() => controls.clear(clearableFilters.map(({ key }) => key))}
    />
  );

  return (
    <>
      <Sheet
        height="100%"
        header={<SheetTitle title={t('filters.title')} action={clearButton} />}
        footer={<ShowPlacesButton count={counter.matchCount} onPress={onClose} />}
        onClose={onClose}
      >
        {showsPreset && presetLabel && (
          <Row>
            <Chip
              label={presetLabel}
              aria-label={t('filters.remove', { filter: presetLabel })}
              trailingIcon={X}
              variant="filled"
              onPress={() => controls.clear(presetFilters.map(({ key }) => key))}
            />
          </Row>
        )}
        <Card>
          <ListRow
            title={t('area.title')}
            icon={MapPin}
            value={areaLabel ?? t('area.all')}
            trailing={<Icon source={ChevronRight} size={18} />}
            onPress={() => setIsAreaSheetOpen(true)}
          />
        </Card>
        {groups.map((group) => (
          <Section key={group} title={t(`filters.groups.${group}`)} isSmall>
            {group === 'time' ? (
              <TimeOptions controls={controls} counter={counter} />
            ) : (
              <OptionChips group={group} controls={controls} counter={counter} isCollapsible />
            )}
          </Section>
        ))}
      </Sheet>
      {isAreaSheetOpen && (
        <AreaFilterSheet
          controls={controls}
          onShowPlaces={onClose}
          onClose={() => setIsAreaSheetOpen(false)}
        />
      )}
    </>
  );
}

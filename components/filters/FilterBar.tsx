import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { HorizontalScroller } from '@/components/ui/HorizontalScroller';
import { useCatalog } from '@/hooks/useCatalog';
import { useFilterLabel } from '@/hooks/useFilterLabel';
import type { FilterControls } from '@/hooks/useFilters';
import type { Filter } from '@/types/filters';
import { type FilterGroup, getGroupSelections, getVisibleGroups } from '@/utils/filter-groups';

import { AreaFilterSheet } from './AreaFilterSheet';
import { GroupSheet } from './GroupSheet';

interface GroupChipProps {
  group: FilterGroup;
  selections: Filter[];
  onPress: () => void;
}

function GroupChip({ group, selections, onPress }: GroupChipProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`filters.groups.${group}`);
  const value = useFilterLabel(getGroupSelections(selections, group));
  return (
    <Chip
      label={value ?? title}
      aria-label={value ? `${title}: ${value}` : title}
      aria-selected={value !== undefined}
      trailingIcon={ChevronDown}
      variant={value ? 'filled' : 'outlined'}
      onPress={onPress}
    />
  );
}

interface FilterBarProps {
  controls: FilterControls;
  offeredGroups: FilterGroup[];
  leading?: ReactNode;
}

/** A chip for each filter. It shows the filter's value and opens its sheet. */
export function FilterBar({ controls, offeredGroups, leading }: FilterBarProps): ReactElement {
  const { catalog } = useCatalog();
  const [openGroup, setOpenGroup] = useState<FilterGroup>();
  const closeSheet = (): void => setOpenGroup(undefined);

  return (
    <>
      <HorizontalScroller>
        {leading}
        {getVisibleGroups(catalog, offeredGroups, controls.selections).map((group) => (
          <GroupChip
            key={group}
            group={group}
            selections={controls.selections}
            onPress={() => setOpenGroup(group)}
          />
        ))}
      </HorizontalScroller>
      {openGroup === 'area' ? (
        <AreaFilterSheet controls={controls} onShowPlaces={closeSheet} onClose={closeSheet} />
      ) : (
        openGroup && <GroupSheet group={openGroup} controls={controls} onClose={closeSheet} />
      )}
    </>
  );
}

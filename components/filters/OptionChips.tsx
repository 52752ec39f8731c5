import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { getFeedIcon } from '@/constants/icons';
import { useCatalog } from '@/hooks/useCatalog';
import type { FilterControls } from '@/hooks/useFilters';
import { useLocalization } from '@/hooks/useLocalization';
import { useClockStore } from '@/stores/clock-store';
import type { FilterCounter } from '@/utils/filter-counts';
import { getOptions, type OptionGroup } from '@/utils/filter-groups';
import { hasFilter } from '@/utils/filter-list';
import { formatFilter } from '@/utils/format-filter';

import { OptionChip } from './OptionChip';

const COLLAPSED_OPTION_COUNT = 8;

interface OptionChipsProps {
  group: OptionGroup;
  controls: FilterControls;
  counter: FilterCounter;
  isCollapsible?: boolean;
}

export function OptionChips({
  group,
  controls,
  counter,
  isCollapsible = false,
}: OptionChipsProps): ReactElement {
  const catalogIndex = useCatalog();
  const localization = useLocalization();
  const now = useClockStore((state) => state.now);
  const counts = useMemo(() => counter.countOptions(group), [counter, group]);
  const [isCollapsed, setIsCollapsed] = useState(isCollapsible);

  // In a long list, options with places come first. The order then holds, so no chip moves on a tap.
  const [options] = useState(() => {
    const feedOptions = getOptions(catalogIndex.catalog, group);
    if (feedOptions.length <= COLLAPSED_OPTION_COUNT) return feedOptions;
    return [
      ...feedOptions.filter(({ value }) => counts.has(value)),
      ...feedOptions.filter(({ value }) => !counts.has(value)),
    ];
  });

  const isSelected = (value: string): boolean =>
    hasFilter(controls.selections, { key: group, value });
  const visibleOptions = options.filter(
    ({ value }, index) => !isCollapsed || index < COLLAPSED_OPTION_COUNT || isSelected(value),
  );
  const hiddenCount = options.length - visibleOptions.length;

  return (
    <Row wraps>
      {visibleOptions.map(({ value, icon }) => (
        <OptionChip
          key={value}
          label={formatFilter({ key: group, value }, catalogIndex, localization, now)}
          icon={icon ? getFeedIcon(icon) : undefined}
          priceLevel={group === 'price' ? Number(value) : undefined}
          count={counts.get(value) ?? 0}
          isSelected={isSelected(value)}
          onPress={() => controls.toggle({ key: group, value })}
        />
      ))}
      {hiddenCount > 0 && (
        <Chip
          label={localization.t('filters.moreOptions', { total: hiddenCount })}
          icon={Plus}
          variant="tonal"
          onPress={() => setIsCollapsed(false)}
        />
      )}
    </Row>
  );
}

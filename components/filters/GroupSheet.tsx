import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import { SheetTitle } from '@/components/ui/SheetTitle';
import { TextButton } from '@/components/ui/TextButton';
import { useCatalog } from '@/hooks/useCatalog';
import { useFilterCounter } from '@/hooks/useFilterCounter';
import type { FilterControls } from '@/hooks/useFilters';
import { getGroupSelections, getOptions, type OptionGroup } from '@/utils/filter-groups';

import { OptionChips } from './OptionChips';
import { ShowPlacesButton } from './ShowPlacesButton';
import { TimeOptions } from './TimeOptions';

/** With more, the button has to be pinned to stay in view. */
const MAX_FITTED_OPTIONS = 12;

interface GroupSheetProps {
  group: OptionGroup | 'time';
  controls: FilterControls;
  onClose: () => void;
}

/** The small sheet of one chip. */
export function GroupSheet({ group, controls, onClose }: GroupSheetProps): ReactElement {
  const { t } = useTranslation();
  const { catalog } = useCatalog();
  const counter = useFilterCounter(controls.filters);
  const isLong = group !== 'time' && getOptions(catalog, group).length > MAX_FITTED_OPTIONS;
  const clearButton = getGroupSelections(controls.selections, group).length > 0 && (
    <TextButton label={t('common.clear')} onPress={() => controls.clear([group])} />
  );

  return (
    <Sheet
      height={isLong ? '85%' : undefined}
      header={<SheetTitle title={t(`filters.groups.${group}`)} action={clearButton} />}
      footer={<ShowPlacesButton count={counter.matchCount} onPress={onClose} />}
      onClose={onClose}
    >
      {group === 'time' ? (
        <TimeOptions controls={controls} counter={counter} />
      ) : (
        <OptionChips group={group} controls={controls} counter={counter} />
      )}
    </Sheet>
  );
}

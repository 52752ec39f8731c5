import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { Filter } from '@/types/filters';
import type { AreaCounts } from '@/utils/filter-counts';
import { hasFilter } from '@/utils/filter-list';

/** What every row of the area sheet needs. */
export interface AreaChoice {
  counts: AreaCounts;
  /** Absent where a tap opens the area instead of selecting it. */
  selectedAreas: Filter[] | undefined;
  onPressArea: (area: Filter) => void;
}

interface AreaRowProps {
  area: { key: keyof AreaCounts; value: string };
  title: string;
  description?: string;
  icon?: LucideIcon;
  choice: AreaChoice;
}

export function AreaRow({ area, choice, ...rowProps }: AreaRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const count = choice.counts[area.key].get(area.value) ?? 0;
  const isSelected = choice.selectedAreas && hasFilter(choice.selectedAreas, area);

  return (
    <ListRow
      {...rowProps}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      color={count === 0 ? colors.onSurfaceVariant : undefined}
      value={t('common.placeCount', { count })}
      trailing={
        isSelected === undefined ? (
          <Icon source={ChevronRight} size={18} color={colors.onSurfaceVariant} />
        ) : (
          <SelectionMark isSelected={isSelected} isSquare />
        )
      }
      onPress={() => {
        Keyboard.dismiss();
        choice.onPressArea(area);
      }}
    />
  );
}

import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { SPACING } from '@/constants/design-tokens';
import type { FilterControls } from '@/hooks/useFilters';
import type { FilterCounter } from '@/utils/filter-counts';
import { getGroupSelections } from '@/utils/filter-groups';
import { createTimeFilter, getChosenTime, hasFilter, OPEN_NOW_FILTER } from '@/utils/filter-list';

import { OpenAtPicker } from './OpenAtPicker';
import { OptionChip } from './OptionChip';

interface TimeOptionsProps {
  controls: FilterControls;
  counter: FilterCounter;
}

export function TimeOptions({ controls, counter }: TimeOptionsProps): ReactElement {
  const { t } = useTranslation();
  const timeFilters = getGroupSelections(controls.selections, 'time');
  const chosenTime = getChosenTime(timeFilters);
  const counts = useMemo(() => counter.countTimes(), [counter]);
  const [isPickerOpen, setIsPickerOpen] = useState(chosenTime !== undefined);

  return (
    <View style={styles.options}>
      <Row wraps>
        <OptionChip
          role="radio"
          label={t('filters.anyTime')}
          count={counts.anyTime}
          isSelected={timeFilters.length === 0}
          onPress={() => {
            setIsPickerOpen(false);
            controls.clear(['time']);
          }}
        />
        <OptionChip
          role="radio"
          label={t('filters.openNow')}
          count={counts.openNow}
          isSelected={hasFilter(timeFilters, OPEN_NOW_FILTER)}
          onPress={() => {
            setIsPickerOpen(false);
            controls.toggle(OPEN_NOW_FILTER);
          }}
        />
        <OptionChip
          role="radio"
          label={t('filters.openAt')}
          isSelected={chosenTime !== undefined}
          onPress={() => setIsPickerOpen(true)}
        />
      </Row>
      {isPickerOpen && (
        <OpenAtPicker
          chosenTime={chosenTime}
          onChoose={(timestamp) => controls.toggle(createTimeFilter(timestamp))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.md },
});

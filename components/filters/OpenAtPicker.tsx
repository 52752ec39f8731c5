import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { HorizontalScroller } from '@/components/ui/HorizontalScroller';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { GUTTER, SPACING } from '@/constants/design-tokens';
import { useClockStore } from '@/stores/clock-store';
import { formatClockTime, formatWeekday } from '@/utils/format-time';
import { isDeviceInKuwaitTime, toKuwaitTime, toTimestamp } from '@/utils/kuwait-time';
import { findSlotPage, getSlotMinutes } from '@/utils/time-slots';
import { getComingDays } from '@/utils/week-schedule';

import { OptionChip } from './OptionChip';

const TIME_CHIP_WIDTH = 76;

interface OpenAtPickerProps {
  chosenTime: number | undefined;
  onChoose: (timestamp: number) => void;
}

/** Any half hour of the coming seven days. */
export function OpenAtPicker({ chosenTime, onChoose }: OpenAtPickerProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { now, moment } = useClockStore();

  const [initialPage] = useState(() => findSlotPage(chosenTime ?? now));
  const [date, setDate] = useState(initialPage.date);
  const [dayPart, setDayPart] = useState(initialPage.dayPart);

  const relativeDayNames = [t('calendar.today'), t('calendar.tomorrow')];
  const dayPartNames = t('filters.dayParts', { returnObjects: true });

  /** A time that is already chosen moves to the new day. */
  function selectDate(newDate: string): void {
    setDate(newDate);
    if (chosenTime === undefined) return;
    const movedTime = toTimestamp(newDate, toKuwaitTime(chosenTime).minuteOfDay);
    if (movedTime >= now && movedTime !== chosenTime) onChoose(movedTime);
  }

  return (
    <View style={styles.picker}>
      <HorizontalScroller style={styles.days}>
        {getComingDays(moment.today.date).map((day, dayOffset) => (
          <OptionChip
            key={day.date}
            role="radio"
            label={relativeDayNames[dayOffset] ?? formatWeekday(day.weekday, t)}
            isSelected={day.date === date}
            onPress={() => selectDate(day.date)}
          />
        ))}
      </HorizontalScroller>
      <SegmentedControl
        segments={dayPartNames.map((label, value) => ({ label, value }))}
        selectedValue={dayPart}
        onSelect={setDayPart}
      />
      <Row wraps>
        {getSlotMinutes(dayPart).map((minuteOfDay) => {
          const timestamp = toTimestamp(date, minuteOfDay);
          return (
            <Chip
              key={minuteOfDay}
              role="radio"
              aria-checked={timestamp === chosenTime}
              label={formatClockTime(minuteOfDay, t)}
              variant={timestamp === chosenTime ? 'filled' : 'outlined'}
              disabled={timestamp < now}
              style={[styles.time, { flexBasis: TIME_CHIP_WIDTH * fontScale }]}
              onPress={() => onChoose(timestamp)}
            />
          );
        })}
      </Row>
      {!isDeviceInKuwaitTime() && (
        <AppText variant="caption" isSecondary>
          {t('time.kuwaitTime')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.md },
  days: { marginHorizontal: -GUTTER },
  time: { flexGrow: 1, paddingHorizontal: 0 },
});

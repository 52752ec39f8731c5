import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RADII, SPACING } from '@/constants/design-tokens';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useLocalization } from '@/hooks/useLocalization';
import { useClockStore } from '@/stores/clock-store';
import type { Schedule } from '@/types/catalog';
import { formatDayHours, formatPeriod } from '@/utils/format-schedule';
import { formatDate, formatWeekday } from '@/utils/format-time';
import { isDeviceInKuwaitTime } from '@/utils/kuwait-time';
import { joinDetails } from '@/utils/localized-text';
import { getWeekSchedule } from '@/utils/week-schedule';

interface HoursTableProps {
  schedule: Schedule;
}

export function HoursTable({ schedule }: HoursTableProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { colors } = useAppTheme();
  const date = useClockStore(({ moment }) => moment.today.date);
  const { days, periods } = getWeekSchedule(schedule, date);

  if (days.every(({ intervals }) => intervals === null)) {
    return (
      <Card style={styles.card}>
        <AppText isSecondary style={styles.row}>
          {t('hours.notListed')}
        </AppText>
      </Card>
    );
  }

  return (
    <Card style={styles.card}>
      {periods.map((period, index) => (
        <Notice
          key={index}
          icon={CalendarClock}
          tone="warning"
          text={formatPeriod(period, date, localization)}
          style={styles.period}
        />
      ))}
      {days.map((daySchedule) => {
        const { day } = daySchedule;
        const isToday = day.date === date;
        const textProps = isToday ? ({ variant: 'label', color: colors.primary } as const) : {};
        const dateLabel = periods.length > 0 && formatDate(day.date, 'dayMonth', t);
        return (
          <Row
            key={day.date}
            accessible
            role="listitem"
            wraps
            style={[styles.row, isToday && { backgroundColor: colors.primaryContainer }]}
          >
            <AppText {...textProps}>
              {joinDetails([formatWeekday(day.weekday, t), isToday ? t('hours.today') : dateLabel])}
            </AppText>
            <View style={styles.intervals}>
              {formatDayHours(daySchedule, t).map((text) => (
                <AppText key={text} {...textProps}>
                  {text}
                </AppText>
              ))}
            </View>
          </Row>
        );
      })}
      {!isDeviceInKuwaitTime() && (
        <AppText variant="caption" isSecondary style={styles.row}>
          {t('time.kuwaitTime')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 6 },
  period: { marginBottom: SPACING.xs },
  row: {
    alignItems: 'flex-start',
    rowGap: 0,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADII.thumbnail,
  },
  intervals: { flexGrow: 1, alignItems: 'flex-end' },
});

import type { TFunction } from 'i18next';

import type { SpecialHours } from '@/types/catalog';
import type { Localization } from '@/types/language';

import { formatDate, formatInterval } from './format-time';
import type { DaySchedule } from './week-schedule';

/** "Ramadan · until 9 Mar", as seen on the Kuwait `date`. */
export function formatPeriod(
  period: SpecialHours,
  date: string,
  { t, getName }: Localization,
): string {
  const values = {
    name: getName(period),
    from: formatDate(period.from, 'dayMonth', t),
    to: formatDate(period.to, 'dayMonth', t),
  };
  if (period.from === period.to) return t('hours.periodOn', values);
  return t(period.from <= date ? 'hours.periodUntil' : 'hours.periodFromTo', values);
}

export function formatDayHours({ intervals }: DaySchedule, t: TFunction): string[] {
  if (!intervals) return [t('hours.notListed')];
  if (intervals.length === 0) return [t('status.closed')];
  return intervals.map((interval) => formatInterval(interval, t));
}

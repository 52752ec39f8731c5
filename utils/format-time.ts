import type { TFunction } from 'i18next';

import type { Interval } from './hours';
import { MINUTES_PER_DAY, MS_PER_MINUTE, toKuwaitTime } from './kuwait-time';
import type { NextOpening, OpenStatus } from './open-status';

const NOON = 12 * 60;

// Names come from the locale files, because Intl would give Arabic its own digits on some phones.
export function formatWeekday(weekday: number, t: TFunction): string {
  return t('calendar.weekdays', { returnObjects: true })[weekday] ?? '';
}

/** `date` is `YYYY-MM-DD`. */
export function formatDate(
  date: string,
  pattern: 'dayMonth' | 'monthYear' | 'fullDate',
  t: TFunction,
): string {
  const [year = 0, month = 0, day = 0] = date.split('-').map(Number);
  const monthName = t('calendar.months', { returnObjects: true })[month - 1] ?? '';
  return t(`calendar.${pattern}`, { day, month: monthName, year });
}

/** "12 am", "7:30 pm". */
export function formatClockTime(minuteCount: number, t: TFunction): string {
  const minuteOfDay = minuteCount % MINUTES_PER_DAY;
  const hour = Math.floor(minuteOfDay / 60) % 12 || 12;
  const minute = minuteOfDay % 60;
  const time = minute === 0 ? `${hour}` : `${hour}:${String(minute).padStart(2, '0')}`;
  return t(minuteOfDay < NOON ? 'time.am' : 'time.pm', { time });
}

/** As `formatClockTime`, with "midnight" for 12 am. */
function formatTime(minuteOfDay: number, t: TFunction): string {
  return minuteOfDay === 0 ? t('time.midnight') : formatClockTime(minuteOfDay, t);
}

export function formatInterval({ start, end }: Interval, t: TFunction): string {
  if (start === 0 && end === MINUTES_PER_DAY) return t('status.allDay');
  if (end - start === MINUTES_PER_DAY) {
    return t('hours.allDayFrom', { time: formatClockTime(start, t) });
  }
  return t('hours.range', {
    open: formatClockTime(start, t),
    close: formatTime(end % MINUTES_PER_DAY, t),
  });
}

/** "Open at 2 am" within the coming 24 hours, otherwise "Open Friday 2 am". */
export function formatChosenTime(timestamp: number, now: number, t: TFunction): string {
  const { today, minuteOfDay } = toKuwaitTime(timestamp);
  const isWithinOneDay = timestamp - now < MINUTES_PER_DAY * MS_PER_MINUTE;
  if (isWithinOneDay) return t('filters.openAtTime', { time: formatTime(minuteOfDay, t) });
  return t('filters.openOnDay', {
    day: formatWeekday(today.weekday, t),
    time: formatClockTime(minuteOfDay, t),
  });
}

function formatNextOpening(opening: NextOpening, t: TFunction): string {
  const time = formatClockTime(opening.minuteOfDay, t);
  if (opening.minutesUntilOpen < MINUTES_PER_DAY) return t('status.opensAt', { time });
  if (opening.dayOffset < 7) {
    return t('status.opensOnDay', { day: formatWeekday(opening.day.weekday, t), time });
  }
  return t('status.opensOnDate', { date: formatDate(opening.day.date, 'dayMonth', t) });
}

export function formatOpenStatus(status: OpenStatus, t: TFunction): string {
  switch (status.type) {
    case 'allDay':
      return t('status.allDay');
    case 'open':
      return t('status.openUntil', { time: formatTime(status.closingMinuteOfDay, t) });
    case 'closingSoon':
      return t('status.closesSoon', { time: formatTime(status.closingMinuteOfDay, t) });
    case 'closed':
      return status.nextOpening ? formatNextOpening(status.nextOpening, t) : t('status.closed');
    case 'unknown':
      return t('hours.notListed');
  }
}

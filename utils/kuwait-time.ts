import { TZDate } from '@date-fns/tz';
import { getHours, getMinutes, lightFormat } from 'date-fns';

// An offset, because Hermes may reject the name Asia/Kuwait. Kuwait has no daylight saving.
const KUWAIT_OFFSET = '+03:00';
export const KUWAIT_OFFSET_MINUTES = 180;

export const MINUTES_PER_DAY = 24 * 60;
export const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;

export interface KuwaitDay {
  /** `YYYY-MM-DD`. */
  date: string;
  /** 0 is Sunday. */
  weekday: number;
}

export interface KuwaitTime {
  today: KuwaitDay;
  yesterday: KuwaitDay;
  minuteOfDay: number;
}

/** The day `dayOffset` days after `date`, which is `YYYY-MM-DD`. */
export function getKuwaitDay(date: string, dayOffset = 0): KuwaitDay {
  const utcMidnight = new Date(Date.parse(date) + dayOffset * MS_PER_DAY);
  return { date: utcMidnight.toISOString().slice(0, 10), weekday: utcMidnight.getUTCDay() };
}

/** Slow on Hermes: call it once per operation, never once per branch. */
export function toKuwaitTime(timestamp: number): KuwaitTime {
  const zonedDate = new TZDate(timestamp, KUWAIT_OFFSET);
  const date = lightFormat(zonedDate, 'yyyy-MM-dd');
  return {
    today: getKuwaitDay(date),
    yesterday: getKuwaitDay(date, -1),
    minuteOfDay: getHours(zonedDate) * 60 + getMinutes(zonedDate),
  };
}

/** The timestamp `minuteCount` minutes after the start of the Kuwait `date`. */
export function toTimestamp(date: string, minuteCount: number): number {
  return Date.parse(date) + (minuteCount - KUWAIT_OFFSET_MINUTES) * MS_PER_MINUTE;
}

export function isDeviceInKuwaitTime(): boolean {
  return new Date().getTimezoneOffset() === -KUWAIT_OFFSET_MINUTES;
}

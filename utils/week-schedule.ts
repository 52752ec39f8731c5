import type { Schedule, SpecialHours } from '@/types/catalog';

import { findSpecialHours, getIntervals, hasKnownHours, type Interval } from './hours';
import { getKuwaitDay, type KuwaitDay } from './kuwait-time';

export interface DaySchedule {
  day: KuwaitDay;
  /** Empty when closed, null when unknown. */
  intervals: Interval[] | null;
}

export interface WeekSchedule {
  days: DaySchedule[];
  /** The special periods that apply on any of `days`. */
  periods: SpecialHours[];
}

export function getComingDays(date: string): KuwaitDay[] {
  return Array.from({ length: 7 }, (_, dayOffset) => getKuwaitDay(date, dayOffset));
}

function getDaysSinceSaturday({ day }: DaySchedule): number {
  return (day.weekday + 1) % 7;
}

/**
 * The seven days from the Kuwait `date`: in date order when special hours apply to any of them,
 * otherwise from Saturday to Friday.
 */
export function getWeekSchedule(schedule: Schedule, date: string): WeekSchedule {
  const comingDays = getComingDays(date);
  const periods = [...new Set(comingDays.flatMap((day) => findSpecialHours(schedule, day) ?? []))];
  const days = comingDays.map((day) => ({
    day,
    intervals: hasKnownHours(schedule, day) ? getIntervals(schedule, day) : null,
  }));

  if (periods.length === 0) days.sort((a, b) => getDaysSinceSaturday(a) - getDaysSinceSaturday(b));
  return { days, periods };
}

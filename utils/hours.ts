import type { Hours, Schedule, SpecialHours } from '@/types/catalog';

import { type KuwaitDay, type KuwaitTime, MINUTES_PER_DAY, toKuwaitTime } from './kuwait-time';

/** A time at which opening hours are evaluated. */
export interface Moment extends KuwaitTime {
  /** A time that the visitor chose includes the closing minute; the current time does not. */
  isChosen: boolean;
}

/** Minutes from the start of the day on which the interval opens. `end` can exceed one day. */
export interface Interval {
  start: number;
  end: number;
}

export function getLiveMoment(timestamp: number): Moment {
  return { ...toKuwaitTime(timestamp), isChosen: false };
}

export function getChosenMoment(timestamp: number): Moment {
  return { ...toKuwaitTime(timestamp), isChosen: true };
}

// Memoized: a catalog has only a few dozen distinct `HH:mm` values.
const minutesByTime: Record<string, number> = {};

function toMinuteOfDay(time: string): number {
  return (minutesByTime[time] ??= Number(time.slice(0, -3)) * 60 + Number(time.slice(-2)));
}

function toInterval({ open, close }: Hours): Interval {
  const start = toMinuteOfDay(open);
  const end = toMinuteOfDay(close);
  return { start, end: end <= start ? end + MINUTES_PER_DAY : end };
}

/** Of overlapping periods, the one that starts last applies, such as a closure during Ramadan. */
export function findSpecialHours(schedule: Schedule, day: KuwaitDay): SpecialHours | undefined {
  if (!schedule.specialHours) return undefined;
  let latestPeriod: SpecialHours | undefined;
  for (const period of schedule.specialHours) {
    const coversDay = period.from <= day.date && day.date <= period.to;
    if (coversDay && (!latestPeriod || period.from >= latestPeriod.from)) latestPeriod = period;
  }
  return latestPeriod;
}

export function hasKnownHours(schedule: Schedule, day: KuwaitDay): boolean {
  return schedule.hours.length > 0 || findSpecialHours(schedule, day) !== undefined;
}

function getApplicableHours(schedule: Schedule, day: KuwaitDay): Hours[] {
  return findSpecialHours(schedule, day)?.hours ?? schedule.hours;
}

/** The intervals that open on `day`, in order, with touching and overlapping ones merged. */
export function getIntervals(schedule: Schedule, day: KuwaitDay): Interval[] {
  const intervals = getApplicableHours(schedule, day)
    .filter((hours) => hours.day === day.weekday)
    .map(toInterval)
    .sort((a, b) => a.start - b.start);

  const mergedIntervals: Interval[] = [];
  for (const interval of intervals) {
    const previous = mergedIntervals.at(-1);
    if (previous && interval.start <= previous.end) {
      previous.end = Math.max(previous.end, interval.end);
    } else {
      mergedIntervals.push(interval);
    }
  }
  return mergedIntervals;
}

function coversMinute(
  schedule: Schedule,
  day: KuwaitDay,
  minute: number,
  includesEnd: boolean,
): boolean {
  const { weekday } = day;
  for (const hours of getApplicableHours(schedule, day)) {
    if (hours.day !== weekday) continue;
    const { start, end } = toInterval(hours);
    if (start <= minute && (includesEnd ? minute <= end : minute < end)) return true;
  }
  return false;
}

export function isOpen(schedule: Schedule, moment: Moment): boolean {
  const { today, yesterday, minuteOfDay, isChosen } = moment;
  return (
    coversMinute(schedule, today, minuteOfDay, isChosen) ||
    coversMinute(schedule, yesterday, minuteOfDay + MINUTES_PER_DAY, isChosen)
  );
}

/** Whether weekly `hours` cover `instant`, excluding the closing minute. */
export function isOpenAt(hours: Hours[], instant: Date): boolean {
  return isOpen({ hours }, getLiveMoment(instant.getTime()));
}

import { MS_PER_MINUTE, toKuwaitTime } from './kuwait-time';

const SLOT_MINUTES = 30;
const SLOT_MS = SLOT_MINUTES * MS_PER_MINUTE;
const DAY_PART_MINUTES = 6 * 60;

/** The Kuwait date and the quarter of the day, 0 to 3, of the first half hour from `timestamp`. */
export function findSlotPage(timestamp: number): { date: string; dayPart: number } {
  const { today, minuteOfDay } = toKuwaitTime(Math.ceil(timestamp / SLOT_MS) * SLOT_MS);
  return { date: today.date, dayPart: Math.floor(minuteOfDay / DAY_PART_MINUTES) };
}

/** The half hours of `dayPart`, as minutes of the day. */
export function getSlotMinutes(dayPart: number): number[] {
  return Array.from(
    { length: DAY_PART_MINUTES / SLOT_MINUTES },
    (_, index) => dayPart * DAY_PART_MINUTES + index * SLOT_MINUTES,
  );
}

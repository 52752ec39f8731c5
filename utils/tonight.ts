import { getKuwaitDay, MINUTES_PER_DAY, toKuwaitTime, toTimestamp } from './kuwait-time';

const TEN_PM = 22 * 60;
const TWO_AM = 2 * 60;

export interface TonightOption {
  id: 'tenPm' | 'midnight' | 'twoAm';
  timestamp: number;
  /** The day that names the option. Midnight is named after the day that it ends. */
  weekday: number;
  hasPassed: boolean;
}

export function getTonightOptions(now: number): TonightOption[] {
  const { today, minuteOfDay } = toKuwaitTime(now);
  const twoAmDay = minuteOfDay <= TWO_AM ? today : getKuwaitDay(today.date, 1);

  return [
    {
      id: 'tenPm',
      timestamp: toTimestamp(today.date, TEN_PM),
      weekday: today.weekday,
      hasPassed: minuteOfDay > TEN_PM,
    },
    {
      id: 'midnight',
      timestamp: toTimestamp(today.date, MINUTES_PER_DAY),
      weekday: today.weekday,
      hasPassed: false,
    },
    {
      id: 'twoAm',
      timestamp: toTimestamp(twoAmDay.date, TWO_AM),
      weekday: twoAmDay.weekday,
      hasPassed: false,
    },
  ];
}

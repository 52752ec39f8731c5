import type { Hours, SpecialHours } from '@/types/catalog';

const SUNDAY_TO_WEDNESDAY = [0, 1, 2, 3];
const THURSDAY = 4;
const FRIDAY = 5;
const SATURDAY = 6;
const EVERY_DAY = [...SUNDAY_TO_WEDNESDAY, THURSDAY, FRIDAY, SATURDAY];
const EXCEPT_FRIDAY = [...SUNDAY_TO_WEDNESDAY, THURSDAY, SATURDAY];

function buildHours(open: string, close: string, days: number[] = EVERY_DAY): Hours[] {
  return days.map((day) => ({ day, open, close }));
}

export const SCHEDULES = {
  morning: buildHours('06:00', '14:00'),
  daytime: buildHours('07:00', '17:00'),
  earlyToEvening: buildHours('06:30', '22:00'),
  earlyToMidnight: buildHours('07:00', '00:00'),
  earlyToLate: buildHours('08:00', '02:00'),
  lunchAndDinner: buildHours('12:00', '23:00'),
  lunchToLate: buildHours('12:00', '01:00'),
  lunchToDawn: buildHours('11:30', '04:00'),
  lateWeekends: [
    ...buildHours('12:00', '00:00', [...SUNDAY_TO_WEDNESDAY, SATURDAY]),
    ...buildHours('12:00', '02:00', [THURSDAY, FRIDAY]),
  ],
  afterFridayPrayer: [
    ...buildHours('10:00', '23:30', EXCEPT_FRIDAY),
    ...buildHours('13:00', '23:30', [FRIDAY]),
  ],
  split: [...buildHours('12:30', '15:30'), ...buildHours('19:00', '23:30')],
  dinnerClosedSunday: buildHours('19:00', '23:30', EVERY_DAY.slice(1)),
  overnight: buildHours('18:00', '02:00'),
  weekendsOnly: buildHours('08:00', '20:00', [THURSDAY, FRIDAY, SATURDAY]),
  mall: [
    ...buildHours('10:00', '23:00', [...SUNDAY_TO_WEDNESDAY, SATURDAY]),
    ...buildHours('10:00', '00:00', [THURSDAY, FRIDAY]),
  ],
  twentyFourHours: buildHours('00:00', '00:00'),
  unknown: [],
} satisfies Record<string, Hours[]>;

const RAMADAN = { from: '2027-02-08', to: '2027-03-09', nameEn: 'Ramadan', nameAr: 'رمضان' };

export const SPECIAL_HOURS = {
  ramadanIftar: { ...RAMADAN, hours: buildHours('17:30', '03:00') },
  ramadanEvening: { ...RAMADAN, hours: buildHours('19:30', '02:30') },
  eid: {
    from: '2027-03-10',
    to: '2027-03-12',
    nameEn: 'Eid al-Fitr',
    nameAr: 'عيد الفطر',
    hours: buildHours('08:00', '01:00'),
  },
  renovation: {
    from: '2027-01-03',
    to: '2027-02-07',
    nameEn: 'Renovation',
    nameAr: 'أعمال التجديد',
    hours: [],
  },
} satisfies Record<string, SpecialHours>;

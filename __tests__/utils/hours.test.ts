import {
  buildDailyHours,
  FRIDAY,
  MONDAY,
  parseKuwaitTime,
  SATURDAY,
  SUNDAY,
  TUESDAY,
} from '@/test/builders';
import type { Schedule, SpecialHours } from '@/types/catalog';
import { formatOpenStatus } from '@/utils/format-time';
import { getChosenMoment, getLiveMoment, isOpen, isOpenAt } from '@/utils/hours';
import { findLongestOpenBranch, getOpenStatus } from '@/utils/open-status';

import { translateEnglish } from './translators';

// 2027-01-08 is a Friday.
const FRIDAY_NIGHT = [{ day: FRIDAY, open: '18:00', close: '02:00' }];

function getBadge(schedule: Schedule, time: string, getMoment = getLiveMoment): string {
  const moment = getMoment(parseKuwaitTime(time).getTime());
  return formatOpenStatus(getOpenStatus(schedule, moment), translateEnglish);
}

describe('isOpenAt', () => {
  test.each([
    ['closed before the opening minute', '2027-01-08T17:59', false],
    ['open at the opening minute', '2027-01-08T18:00', true],
    ['open after midnight', '2027-01-09T01:00', true],
    ['closed at the closing minute', '2027-01-09T02:00', false],
    ['closed early on its own day', '2027-01-08T01:00', false],
  ])('an overnight interval is %s', (_title, time, expected) => {
    expect(isOpenAt(FRIDAY_NIGHT, parseKuwaitTime(time))).toBe(expected);
  });

  test("Saturday's overnight interval continues into Sunday", () => {
    const hours = [{ day: SATURDAY, open: '20:00', close: '03:00' }];

    expect(isOpenAt(hours, parseKuwaitTime('2027-01-10T02:00'))).toBe(true);
  });

  test('the time is read in Kuwait, not in the zone of the process', () => {
    const instant = new Date('2027-01-08T22:30Z');

    expect(instant.getHours()).toBe(17);
    expect(isOpenAt(FRIDAY_NIGHT, instant)).toBe(true);
  });

  test.each([
    ['00:00', '2027-01-12T23:59', true],
    ['00:00', '2027-01-13T00:00', false],
    ['10:00', '2027-01-13T09:59', true],
    ['10:00', '2027-01-12T09:59', false],
  ])('Tuesday from and to %s is 24 hours: at %s, open is %s', (bound, time, expected) => {
    const hours = [{ day: TUESDAY, open: bound, close: bound }];

    expect(isOpenAt(hours, parseKuwaitTime(time))).toBe(expected);
  });

  test('unknown hours are never open', () => {
    expect(isOpenAt([], parseKuwaitTime('2027-01-08T12:00'))).toBe(false);
  });
});

describe('a chosen time', () => {
  test.each([
    ['02:00', '2027-01-09T02:00', true],
    ['02:00', '2027-01-09T02:01', false],
    ['00:00', '2027-01-09T00:00', true],
  ])('includes the closing minute %s: at %s, open is %s', (close, time, expected) => {
    const hours = [{ day: FRIDAY, open: '18:00', close }];

    expect(isOpen({ hours }, getChosenMoment(parseKuwaitTime(time).getTime()))).toBe(expected);
  });

  test('is never closing soon', () => {
    const badge = getBadge({ hours: FRIDAY_NIGHT }, '2027-01-09T02:00', getChosenMoment);

    expect(badge).toBe('Open until 2 am');
  });
});

describe('the badge', () => {
  test.each([
    ['2027-01-08T12:00', 'Closed · opens 6 pm'],
    ['2027-01-09T00:59', 'Open until 2 am'],
    ['2027-01-09T01:00', 'Closes soon · 2 am'],
    ['2027-01-09T02:00', 'Closed · opens Friday 6 pm'],
  ])('of Friday 18:00–02:00 at %s is "%s"', (time, expected) => {
    expect(getBadge({ hours: FRIDAY_NIGHT }, time)).toBe(expected);
  });

  test('merges intervals that touch at midnight', () => {
    const hours = [
      { day: MONDAY, open: '19:00', close: '00:00' },
      { day: TUESDAY, open: '00:00', close: '03:00' },
    ];

    expect(getBadge({ hours }, '2027-01-11T23:45')).toBe('Open until 3 am');
  });

  test.each(['00:00', '12:00', '23:59'])(
    'of a place that never closes has no time at %s',
    (time) => {
      const hours = buildDailyHours('00:00', '00:00');

      expect(getBadge({ hours }, `2027-01-09T${time}`)).toBe('Open 24 hours');
    },
  );

  test('names the next shift between two shifts', () => {
    const hours = [
      { day: SUNDAY, open: '19:00', close: '23:00' },
      { day: SUNDAY, open: '12:00', close: '15:30' },
    ];

    expect(getBadge({ hours }, '2027-01-10T17:00')).toBe('Closed · opens 7 pm');
  });

  test('skips closed days', () => {
    const hours = [
      { day: SATURDAY, open: '13:00', close: '01:00' },
      { day: TUESDAY, open: '17:00', close: '23:00' },
    ];

    expect(getBadge({ hours }, '2027-01-10T12:00')).toBe('Closed · opens Tuesday 5 pm');
  });

  test('names the date when the next opening is on the same weekday', () => {
    const hours = [{ day: FRIDAY, open: '07:00', close: '11:00' }];

    expect(getBadge({ hours }, '2027-01-08T12:00')).toBe('Closed · opens 15 Jan');
  });

  test('says midnight for a close of 00:00', () => {
    const hours = buildDailyHours('12:00', '00:00');

    expect(getBadge({ hours }, '2027-01-08T20:00')).toBe('Open until midnight');
  });

  test('does not call unknown hours closed', () => {
    expect(getBadge({ hours: [] }, '2027-01-08T20:00')).toBe('Hours not listed');
  });
});

describe('special hours', () => {
  function buildPeriod(from: string, to: string, hours: SpecialHours['hours']): SpecialHours {
    return { nameEn: 'Period', nameAr: '', from, to, hours };
  }

  const hours = buildDailyHours('12:00', '01:00');
  const ramadan = buildPeriod('2027-02-08', '2027-03-09', buildDailyHours('18:00', '04:00'));

  test.each([
    ['the evening before keeps its overnight hours', '2027-02-08T00:30', 'Closes soon · 1 am'],
    ['the evening before is not extended', '2027-02-08T02:00', 'Closed · opens 6 pm'],
    ['the first day has the special hours', '2027-02-08T13:00', 'Closed · opens 6 pm'],
    ['the last night runs to its end', '2027-03-10T02:00', 'Open until 4 am'],
    ['the day after has the weekly hours', '2027-03-10T05:00', 'Closed · opens 12 pm'],
    ['the night after has the weekly hours', '2027-03-11T02:00', 'Closed · opens 12 pm'],
  ])('Ramadan: %s', (_title, time, expected) => {
    expect(getBadge({ hours, specialHours: [ramadan] }, time)).toBe(expected);
  });

  test('Eid follows Ramadan with its own hours', () => {
    const eid = buildPeriod('2027-03-10', '2027-03-12', buildDailyHours('06:00', '23:00'));

    expect(getBadge({ hours, specialHours: [ramadan, eid] }, '2027-03-10T05:00')).toBe(
      'Closed · opens 6 am',
    );
  });

  test('a closure names the date of reopening', () => {
    const specialHours = [buildPeriod('2027-01-01', '2027-01-31', [])];

    expect(getBadge({ hours, specialHours }, '2027-01-08T20:00')).toBe('Closed · opens 1 Feb');
  });

  test('a closure during Ramadan applies, in either order', () => {
    const closure = buildPeriod('2027-02-15', '2027-02-16', []);

    const badges = [
      getBadge({ hours, specialHours: [ramadan, closure] }, '2027-02-15T20:00'),
      getBadge({ hours, specialHours: [closure, ramadan] }, '2027-02-15T20:00'),
    ];

    expect(badges).toEqual(['Closed · opens Wednesday 6 pm', 'Closed · opens Wednesday 6 pm']);
  });

  test('a closure ends the 24-hour badge the day before', () => {
    const schedule = {
      hours: buildDailyHours('00:00', '00:00'),
      specialHours: [buildPeriod('2027-01-09', '2027-01-09', [])],
    };

    expect(getBadge(schedule, '2027-01-08T20:00')).toBe('Open until midnight');
  });

  test('apply to a branch whose weekly hours are unknown', () => {
    expect(getBadge({ hours: [], specialHours: [ramadan] }, '2027-02-15T20:00')).toBe(
      'Open until 4 am',
    );
  });
});

describe('findLongestOpenBranch', () => {
  const branches = [
    { id: 'unknown', hours: [] },
    { id: 'day', hours: buildDailyHours('07:00', '21:00') },
    { id: 'night', hours: buildDailyHours('18:00', '02:00') },
  ];

  test.each([
    ['the only open branch', '12:00', 'day'],
    ['the branch that closes last', '20:00', 'night'],
    ['the branch that opens first when all are closed', '04:00', 'day'],
  ])('returns %s', (_title, time, expectedId) => {
    const moment = getLiveMoment(parseKuwaitTime(`2027-01-08T${time}`).getTime());

    expect(findLongestOpenBranch(branches, moment).id).toBe(expectedId);
  });
});

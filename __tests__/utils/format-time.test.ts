import { parseKuwaitTime } from '@/test/builders';
import { formatChosenTime, formatClockTime, formatDate, formatInterval } from '@/utils/format-time';

import { translateArabic, translateEnglish } from './translators';

test.each([
  [0, '12 am'],
  [5, '12:05 am'],
  [719, '11:59 am'],
  [720, '12 pm'],
  [1170, '7:30 pm'],
])('minute %d of the day is "%s"', (minuteOfDay, expected) => {
  expect(formatClockTime(minuteOfDay, translateEnglish)).toBe(expected);
});

test.each([
  [720, 1440, '12 pm – midnight'],
  [1080, 1560, '6 pm – 2 am'],
  [0, 1440, 'Open 24 hours'],
  [600, 2040, '24 hours from 10 am'],
])('the interval from minute %d to %d is "%s"', (start, end, expected) => {
  expect(formatInterval({ start, end }, translateEnglish)).toBe(expected);
});

test('an Arabic interval is written with words, so that its times are not reordered', () => {
  expect(formatInterval({ start: 450, end: 1380 }, translateArabic)).toBe('من 7:30 ص إلى 11 م');
});

test('a date is not shifted by the zone of the process', () => {
  expect(formatDate('2027-01-01', 'fullDate', translateEnglish)).toBe('1 Jan 2027');
});

test.each([
  ['2027-01-08T00:00', 'Open at midnight'],
  ['2027-01-08T19:30', 'Open at 7:30 pm'],
  ['2027-01-08T20:00', 'Open Friday 8 pm'],
])('on Thursday at 20:00, the chosen time %s is "%s"', (time, expected) => {
  const now = parseKuwaitTime('2027-01-07T20:00').getTime();

  expect(formatChosenTime(parseKuwaitTime(time).getTime(), now, translateEnglish)).toBe(expected);
});

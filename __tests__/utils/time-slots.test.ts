import { parseKuwaitTime } from '@/test/builders';
import { findSlotPage } from '@/utils/time-slots';

test.each([
  ['2027-01-07T17:30', { date: '2027-01-07', dayPart: 2 }],
  ['2027-01-07T17:45', { date: '2027-01-07', dayPart: 3 }],
  ['2027-01-07T23:45', { date: '2027-01-08', dayPart: 0 }],
])('at %s the picker opens on a page with a time that has not passed', (time, expectedPage) => {
  expect(findSlotPage(parseKuwaitTime(time).getTime())).toEqual(expectedPage);
});

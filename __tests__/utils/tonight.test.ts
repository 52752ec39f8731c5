import { FRIDAY, parseKuwaitTime, SATURDAY } from '@/test/builders';
import { getTonightOptions } from '@/utils/tonight';

function getOptions(time: string) {
  const [tenPm, midnight, twoAm] = getTonightOptions(parseKuwaitTime(time).getTime());
  return { tenPm, midnight, twoAm };
}

test('10 pm is today, and midnight and 2 am are on the next calendar day', () => {
  const options = Object.values(getOptions('2027-12-31T20:00'));

  expect(options.map(({ timestamp }) => new Date(timestamp))).toEqual([
    parseKuwaitTime('2027-12-31T22:00'),
    parseKuwaitTime('2028-01-01T00:00'),
    parseKuwaitTime('2028-01-01T02:00'),
  ]);
});

test('midnight is named after the day that it ends, and 2 am after its own day', () => {
  const { midnight, twoAm } = getOptions('2027-01-08T20:00');

  expect([midnight.weekday, twoAm.weekday]).toEqual([FRIDAY, SATURDAY]);
});

test.each([
  ['2027-01-09T00:00', '2027-01-09T02:00'],
  ['2027-01-09T02:00', '2027-01-09T02:00'],
  ['2027-01-09T02:01', '2027-01-10T02:00'],
])('at %s, 2 am is %s', (time, expectedTime) => {
  expect(new Date(getOptions(time).twoAm.timestamp)).toEqual(parseKuwaitTime(expectedTime));
});

test.each([
  ['2027-01-08T22:00', false],
  ['2027-01-08T22:01', true],
  ['2027-01-09T00:30', false],
])('at %s, hasPassed of 10 pm is %s', (time, expected) => {
  expect(getOptions(time).tenPm.hasPassed).toBe(expected);
});

import { buildDailyHours, SUNDAY } from '@/test/builders';
import { getWeekSchedule } from '@/utils/week-schedule';

const SUNDAY_DATE = '2027-01-10';
const hours = buildDailyHours('12:00', '23:00');

function buildClosure(from: string, to: string) {
  return { nameEn: 'Renovation', nameAr: '', from, to, hours: [] };
}

test('an ordinary week runs from Saturday to Friday', () => {
  const { days } = getWeekSchedule({ hours }, SUNDAY_DATE);

  expect(days.map(({ day }) => day.weekday)).toEqual([6, 0, 1, 2, 3, 4, 5]);
});

test('touching shifts merge', () => {
  const shifts = [
    { day: SUNDAY, open: '15:00', close: '23:00' },
    { day: SUNDAY, open: '12:00', close: '15:00' },
  ];

  const { days } = getWeekSchedule({ hours: shifts }, SUNDAY_DATE);

  expect(days[1].intervals).toEqual([{ start: 720, end: 1380 }]);
});

test('a day without an interval is closed', () => {
  const { days } = getWeekSchedule({ hours: hours.slice(0, 1) }, SUNDAY_DATE);

  expect(days[2].intervals).toEqual([]);
});

test('without any hours, a day is unknown', () => {
  expect(getWeekSchedule({ hours: [] }, SUNDAY_DATE).days[2].intervals).toBeNull();
});

test('a week with special hours runs from today, each day with what applies on it', () => {
  const specialHours = [buildClosure('2027-01-11', '2027-01-12')];

  const { days } = getWeekSchedule({ hours, specialHours }, SUNDAY_DATE);

  expect(days.map(({ day, intervals }) => [day.date, intervals?.length])).toEqual([
    ['2027-01-10', 1],
    ['2027-01-11', 0],
    ['2027-01-12', 0],
    ['2027-01-13', 1],
    ['2027-01-14', 1],
    ['2027-01-15', 1],
    ['2027-01-16', 1],
  ]);
});

test('only the periods of the coming seven days are named', () => {
  const specialHours = [
    buildClosure('2027-01-01', '2027-01-09'),
    buildClosure('2027-01-15', '2027-01-16'),
    buildClosure('2027-01-17', '2027-01-20'),
  ];

  const { periods } = getWeekSchedule({ hours, specialHours }, SUNDAY_DATE);

  expect(periods.map(({ from }) => from)).toEqual(['2027-01-15']);
});

import { FAHAHEEL, SALMIYA, SHARQ } from '@/test/builders';
import { findNearest, getDistanceMeters, sortByDistance } from '@/utils/distance';
import { formatDistance } from '@/utils/format-place';

import { translateArabic, translateEnglish } from './translators';

test('a degree of latitude is 111,195 m', () => {
  expect(getDistanceMeters({ lat: 29, lng: 48 }, { lat: 30, lng: 48 })).toBeCloseTo(111_195, 0);
});

test('a degree of longitude at 60° north is half as long', () => {
  expect(getDistanceMeters({ lat: 60, lng: 47 }, { lat: 60, lng: 48 })).toBeCloseTo(55_597, 0);
});

test('findNearest returns the closest point', () => {
  expect(findNearest([FAHAHEEL, SHARQ], SALMIYA)).toBe(SHARQ);
});

test('sortByDistance puts the closest point first', () => {
  expect(sortByDistance([FAHAHEEL, SALMIYA, SHARQ], SHARQ)).toEqual([SHARQ, SALMIYA, FAHAHEEL]);
});

test.each([
  [0, '50 m'],
  [24, '50 m'],
  [324, '300 m'],
  [325, '350 m'],
  [974, '950 m'],
  [980, '1.0 km'],
  [1049, '1.0 km'],
  [1060, '1.1 km'],
  [28_440, '28.4 km'],
])('%d m reads "%s"', (distanceMeters, expected) => {
  expect(formatDistance(distanceMeters, translateEnglish)).toBe(expected);
});

test('Arabic distances use the digits 0–9', () => {
  expect(formatDistance(2340, translateArabic)).toBe('2.3 كم');
});

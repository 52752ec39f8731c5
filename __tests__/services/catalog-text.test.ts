import { getAddress, getDescription, getDisplayName } from '@/services/catalog-text';
import { buildBranch, buildPlace } from '@/test/builders';

const warn = jest.spyOn(console, 'warn').mockImplementation();

beforeEach(() => warn.mockClear());

test('a missing Arabic name falls back to English, isolated so that it is not reordered', () => {
  expect(getDisplayName(buildPlace({ id: '7 Bars' }), 'ar')).toBe('\u20687 Bars\u2069');
});

test('a missing Arabic address falls back to English', () => {
  const branch = buildBranch({ placeId: 'sidra', addressEn: 'Gate 2' });

  expect(getAddress(branch, 'ar')).toBe('\u2068Gate 2\u2069');
});

test('the fallback is logged once per field', () => {
  const place = buildPlace({ id: 'bunn', descEn: 'Coffee.' });

  getDisplayName(place, 'ar');
  getDisplayName(place, 'ar');
  getDescription(place, 'ar');
  getDescription(place, 'ar');

  expect(warn.mock.calls).toEqual([
    ['nameAr of "bunn" is empty; showing the English text'],
    ['descAr of "bunn" is empty; showing the English text'],
  ]);
});

test('nothing is logged in English', () => {
  expect(getDisplayName(buildPlace({ id: 'Dar' }), 'en')).toBe('Dar');
  expect(warn).not.toHaveBeenCalled();
});

test('nothing is logged for a text that is empty in both languages', () => {
  expect(getDescription(buildPlace({ id: 'umi' }), 'ar')).toBe('');
  expect(warn).not.toHaveBeenCalled();
});

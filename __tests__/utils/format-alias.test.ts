import type { Localization } from '@/types/language';
import { formatNameWithAlias } from '@/utils/format-alias';

const sharq = { nameEn: 'Sharq', nameAr: 'شرق', aliases: ['Sawaber', 'Al Sharq'] };
const english = { language: 'en', getName: ({ nameEn }) => nameEn } as Localization;

test('a match by alias names the alias', () => {
  expect(formatNameWithAlias(sharq, 'saw', english)).toBe('Sharq (Sawaber)');
});

test('a match by name needs no alias', () => {
  expect(formatNameWithAlias(sharq, 'sha', english)).toBe('Sharq');
});

import { buildBranch, buildCatalog, buildPlace } from '@/test/builders';
import type { Catalog, District } from '@/types/catalog';
import { buildSearchIndex, searchPlaces } from '@/utils/search';

import { buildNameIndex } from './helpers';

function search(fields: Partial<Catalog>, query: string) {
  return searchPlaces(buildSearchIndex(buildCatalog(fields)), query);
}

function searchNames(names: string[], query: string): string[] {
  return searchPlaces(buildNameIndex(names), query).map((result) => result.placeId);
}

function buildDistrict(id: string): District {
  return { id, nameEn: id, nameAr: '', governorateId: 'capital', aliases: [] };
}

function buildBranches(placeId: string, districtIds: string[]) {
  return districtIds.map((districtId) => buildBranch({ placeId, districtId }));
}

test.each(['sidra', 'سدرة', 'lote', 'harees', 'kuwaiti', 'casual', 'date night', 'valet'])(
  '%s matches a field of the place',
  (query) => {
    const place = buildPlace({
      id: 'sidra',
      nameAr: 'السدرة',
      aliases: ['Lote Tree'],
      dishes: [{ nameEn: 'Harees', nameAr: 'هريس' }],
      cuisineIds: ['kuwaiti'],
      collectionIds: ['date-night'],
      amenityIds: ['valet'],
    });

    expect(search({ places: [place] }, query)).toEqual([{ placeId: 'sidra' }]);
  },
);

test('every match is returned, beyond 8', () => {
  const names = [...'abcdefghij'].map((letter) => `Mint ${letter}`);

  expect(searchNames(names, 'mint')).toHaveLength(10);
});

test('exact comes before prefix, and prefix before typo', () => {
  expect(searchNames(['Kebab', 'Kababji', 'Kabab'], 'kabab')).toEqual([
    'Kabab',
    'Kababji',
    'Kebab',
  ]);
});

test('a match by name comes before a match by cuisine', () => {
  const places = [
    buildPlace({ id: 'maki', rank: 1, cuisineIds: ['sushi'] }),
    buildPlace({ id: 'finger', nameEn: 'Finger Sushi', rank: 2 }),
  ];

  expect(search({ places }, 'sushi')).toEqual([{ placeId: 'finger' }, { placeId: 'maki' }]);
});

test('a partial match is not a result', () => {
  expect(searchNames(['Golden Spoon'], 'golden xqzv')).toEqual([]);
});

test('a query without letters has no results', () => {
  expect(searchNames(['Mint'], '?!')).toEqual([]);
});

test('a generic word puts its kind of place first', () => {
  const places = [
    buildPlace({ id: 'maki', rank: 1 }),
    buildPlace({ id: 'bunn', rank: 2, kind: 'cafe' }),
  ];

  expect(search({ places }, 'cafe salmiya').map(({ placeId }) => placeId)).toEqual([
    'bunn',
    'maki',
  ]);
});

describe('districts', () => {
  test.each(['sushi salmiya', 'سوشي السالمية', 'sushi in salmia'])(
    '%s finds sushi places with a branch there, and names that district',
    (query) => {
      const places = ['maki', 'edo'].map((id) => buildPlace({ id, cuisineIds: ['sushi'] }));
      const branches = [
        ...buildBranches('maki', ['sharq', 'salmiya']),
        ...buildBranches('edo', ['sharq']),
      ];

      expect(search({ places, branches }, query)).toEqual([
        { placeId: 'maki', districtIds: ['salmiya'] },
      ]);
    },
  );

  test('a word that is also in the name sets no district', () => {
    const places = [buildPlace({ id: 'grill', nameEn: 'Salmiya Grill' })];

    expect(search({ places }, 'grill salmiya')).toEqual([{ placeId: 'grill' }]);
  });

  test('a district does not match its near namesake', () => {
    const districts = ['salmiya', 'shamiya'].map(buildDistrict);
    const branches = buildBranches('sidra', ['shamiya']);

    expect(search({ districts, branches }, 'salmiya')).toEqual([]);
  });

  test('the words of a district must describe one branch', () => {
    const districts = ['Sabah Al Salem', 'Sabah Al Nasser', 'Abdullah Al Salem'].map(buildDistrict);
    const branches = buildBranches('sidra', ['Sabah Al Nasser', 'Abdullah Al Salem']);

    expect(search({ districts, branches }, 'sabah al salem')).toEqual([]);
  });

  test("a mall's name finds the branch inside it", () => {
    const places = [buildPlace({ id: 'sidra' }), buildPlace({ id: 'avenues', kind: 'mall' })];
    const branches = [
      buildBranch({ placeId: 'sidra', districtId: 'sharq', mallId: 'avenues' }),
      buildBranch({ placeId: 'sidra', districtId: 'salmiya' }),
    ];

    expect(search({ places, branches }, 'sidra avenues')).toEqual([
      { placeId: 'sidra', districtIds: ['sharq'] },
    ]);
  });
});

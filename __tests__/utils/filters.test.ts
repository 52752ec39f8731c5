import {
  buildBranch,
  buildCatalog,
  buildDailyHours,
  buildPlace,
  parseKuwaitTime,
} from '@/test/builders';
import type { Filter, FilterKey } from '@/types/filters';
import { buildCatalogIndex } from '@/utils/catalog-index';
import { createFilterCounter } from '@/utils/filter-counts';
import { createTimeFilter, OPEN_NOW_FILTER, toggleFilter } from '@/utils/filter-list';
import { filterListings } from '@/utils/filter-listings';

const NOW = parseKuwaitTime('2027-01-07T20:00').getTime();
const MIDNIGHT_FILTER = createTimeFilter(parseKuwaitTime('2027-01-08T00:00').getTime());

const catalogIndex = buildCatalogIndex(
  buildCatalog({
    places: [
      buildPlace({
        id: 'umi',
        rank: 2,
        cuisineIds: ['sushi'],
        priceLevel: 4,
        amenityIds: ['valet'],
      }),
      buildPlace({
        id: 'sidra',
        rank: 1,
        cuisineIds: ['kuwaiti'],
        amenityIds: ['valet', 'prayer'],
        audiences: ['family'],
      }),
      buildPlace({ id: 'roma', rank: 3, cuisineIds: ['italian'], smoking: 'outdoor' }),
      buildPlace({ id: 'marina', kind: 'mall' }),
    ],
    branches: [
      buildBranch({
        placeId: 'sidra',
        districtId: 'sharq',
        hours: buildDailyHours('12:00', '00:00'),
      }),
      buildBranch({
        placeId: 'sidra',
        districtId: 'salmiya',
        hours: buildDailyHours('07:00', '20:00'),
      }),
      buildBranch({ placeId: 'sidra', districtId: 'jabriya' }),
      buildBranch({
        placeId: 'umi',
        districtId: 'jabriya',
        hours: buildDailyHours('12:00', '23:00'),
      }),
      buildBranch({ placeId: 'roma', districtId: 'fahaheel' }),
    ],
  }),
);

function buildFilters(key: FilterKey, ...values: string[]): Filter[] {
  return values.map((value) => ({ key, value }));
}

function countWithFilters(filters: Filter[]) {
  return createFilterCounter(catalogIndex, filters, NOW);
}

describe('filterListings', () => {
  test.each<[string, Filter[], string[]]>([
    ['no filter lists every place but malls, by rank', [], ['sidra', 'umi', 'roma']],
    ['cuisines are ORed', buildFilters('cuisine', 'sushi', 'italian'), ['umi', 'roma']],
    ['amenities are ANDed', buildFilters('amenity', 'valet', 'prayer'), ['sidra']],
    ['an audience matches', buildFilters('audience', 'family'), ['sidra']],
    ['a smoking policy matches', buildFilters('smoking', 'outdoor'), ['roma']],
    [
      'different filters are ANDed',
      [...buildFilters('amenity', 'valet'), ...buildFilters('price', '2')],
      ['sidra'],
    ],
    [
      'a governorate stands for its districts',
      buildFilters('governorate', 'hawalli'),
      ['sidra', 'umi'],
    ],
    [
      'a governorate and a district are ORed',
      [...buildFilters('governorate', 'capital'), ...buildFilters('district', 'fahaheel')],
      ['sidra', 'roma'],
    ],
    ['unknown hours match no time', [OPEN_NOW_FILTER], ['sidra', 'umi']],
    ['a chosen time includes the closing minute', [MIDNIGHT_FILTER], ['sidra']],
    [
      'Open now excludes the closing minute',
      [OPEN_NOW_FILTER, ...buildFilters('district', 'salmiya')],
      [],
    ],
    [
      'one branch has to satisfy both area and time',
      [MIDNIGHT_FILTER, ...buildFilters('governorate', 'hawalli')],
      [],
    ],
    ['a query does not list a mall', buildFilters('query', 'marina'), []],
  ])('%s', (_title, filters, expectedIds) => {
    const listings = filterListings(catalogIndex, filters, NOW);

    expect(listings.map(({ place }) => place.id)).toEqual(expectedIds);
  });

  test('a chain keeps only its matching branches', () => {
    const [sidra] = filterListings(catalogIndex, [OPEN_NOW_FILTER], NOW);

    expect(sidra.branches.map(({ id }) => id)).toEqual(['sidra-sharq']);
  });
});

describe('counts', () => {
  test("an option is counted under the other filters, and not under its own filter's values", () => {
    const counter = countWithFilters([
      ...buildFilters('cuisine', 'sushi'),
      ...buildFilters('price', '2'),
    ]);

    expect(Object.fromEntries(counter.countOptions('cuisine'))).toEqual({ kuwaiti: 1, italian: 1 });
  });

  test('an amenity is counted under the chosen amenities', () => {
    const counter = countWithFilters(buildFilters('amenity', 'prayer'));

    expect(Object.fromEntries(counter.countOptions('amenity'))).toEqual({ valet: 1, prayer: 1 });
  });

  test('the time options are not counted under the chosen time', () => {
    expect(countWithFilters([MIDNIGHT_FILTER]).countTimes()).toEqual({ anyTime: 3, openNow: 2 });
  });

  test('a governorate counts a chain once', () => {
    const { governorate } = countWithFilters([]).countAreas();

    expect(Object.fromEntries(governorate)).toEqual({ capital: 1, hawalli: 2, ahmadi: 1 });
  });

  test('a district counts only branches that satisfy the time', () => {
    const { district } = countWithFilters([OPEN_NOW_FILTER]).countAreas();

    expect(Object.fromEntries(district)).toEqual({ sharq: 1, jabriya: 1 });
  });
});

describe('toggleFilter', () => {
  const [sushi, italian] = buildFilters('cuisine', 'sushi', 'italian');

  test('appends a new selection', () => {
    expect(toggleFilter([sushi], italian)).toEqual([sushi, italian]);
  });

  test('removes an existing selection', () => {
    expect(toggleFilter([sushi, italian], sushi)).toEqual([italian]);
  });

  test('replaces the time, which becomes the latest selection', () => {
    expect(toggleFilter([OPEN_NOW_FILTER, sushi], MIDNIGHT_FILTER)).toEqual([
      sushi,
      MIDNIGHT_FILTER,
    ]);
  });
});

import { buildBranch, buildCatalog, buildPlace } from '@/test/builders';
import type { Catalog } from '@/types/catalog';
import { buildSearchIndex, getSuggestions, MAX_QUERY_LENGTH } from '@/utils/search';

import { suggestNames } from './helpers';

const MACHBOOS = { nameEn: 'Chicken machboos', nameAr: 'مچبوس دجاج' };

function suggest(fields: Partial<Catalog>, query: string) {
  return getSuggestions(buildSearchIndex(buildCatalog(fields)), query);
}

describe('targets', () => {
  test.each([
    ['سالميه', 'district', 'salmiya'],
    ['italain', 'cuisine', 'italian'],
    ['casual', 'category', 'casual'],
    ['date night', 'collection', 'date-night'],
    ['مصلى', 'amenity', 'prayer'],
  ])('%s suggests the %s', (query, type, id) => {
    const places = [buildPlace({ id: 'sidra', collectionIds: ['date-night'] })];

    expect(suggest({ places }, query)).toEqual([{ type, id }]);
  });

  test('a place is found by an alias', () => {
    const places = [buildPlace({ id: 'kfc', aliases: ['Kentucky'] })];

    expect(suggest({ places }, 'kent')).toEqual([{ type: 'place', id: 'kfc' }]);
  });

  test('a chain is suggested once', () => {
    const branches = ['salmiya', 'sharq'].map((districtId) =>
      buildBranch({ placeId: 'sidra', districtId }),
    );

    expect(suggest({ branches }, 'sidra')).toEqual([{ type: 'place', id: 'sidra' }]);
  });
});

describe('dishes', () => {
  test.each(['machboos', 'مچبوس', 'مكبوس', 'majbous'])('%s names the matching dish', (query) => {
    const places = [buildPlace({ id: 'sidra', dishes: [MACHBOOS] })];

    expect(suggest({ places }, query)).toEqual([{ type: 'place', id: 'sidra', dish: MACHBOOS }]);
  });

  test('a place that matches by name comes first, without a dish', () => {
    const places = [
      buildPlace({ id: 'sidra', rank: 1, dishes: [MACHBOOS] }),
      buildPlace({ id: 'dar', nameEn: 'Dar Machboos', rank: 2, dishes: [MACHBOOS] }),
    ];

    expect(suggest({ places }, 'machboos')).toEqual([
      { type: 'place', id: 'dar' },
      { type: 'place', id: 'sidra', dish: MACHBOOS },
    ]);
  });
});

describe('order', () => {
  test('exact comes before prefix, and prefix before typo', () => {
    expect(suggestNames(['Kebab', 'Kababji', 'Kabab'], 'kabab')).toEqual([
      'Kabab',
      'Kababji',
      'Kebab',
    ]);
  });

  test('the start of a name comes before a later word', () => {
    expect(suggestNames(['Smash Burger', 'Burger Hub'], 'burger')).toEqual([
      'Burger Hub',
      'Smash Burger',
    ]);
  });

  test('editorial rank orders equal matches', () => {
    const places = [buildPlace({ id: 'mint', rank: 2 }), buildPlace({ id: 'milk', rank: 1 })];

    expect(suggest({ places }, 'mi').map(({ id }) => id)).toEqual(['milk', 'mint']);
  });

  test('only the best 8 are suggested', () => {
    const names = [...'jihgfedcba'].map((letter) => `M${letter}`);

    expect(suggestNames(names, 'm')).toEqual(['Mj', 'Mi', 'Mh', 'Mg', 'Mf', 'Me', 'Md', 'Mc']);
  });

  test('a tag with places comes before the places, and an empty one after', () => {
    expect(
      suggest({}, 's')
        .map(({ id }) => id)
        .slice(0, 3),
    ).toEqual(['salmiya', 'sidra', 'sharq']);
  });

  test('at most three tags come before an equally good place', () => {
    const cuisines = ['ta', 'te', 'ti', 'to'].map((id) => ({ id, nameEn: id, nameAr: '' }));
    const places = [buildPlace({ id: 'tuk', cuisineIds: ['ta', 'te', 'ti', 'to'] })];

    expect(suggest({ cuisines, places }, 't')[3]).toEqual({ type: 'place', id: 'tuk' });
  });
});

describe('several words', () => {
  const places = [
    buildPlace({ id: 'maki', cuisineIds: ['sushi'] }),
    buildPlace({ id: 'edo', cuisineIds: ['sushi'] }),
    buildPlace({ id: 'bunn', kind: 'cafe' }),
  ];
  const branches = [buildBranch({ placeId: 'edo', districtId: 'sharq' })];

  test('the words of a name match in any order', () => {
    expect(suggestNames(['Karak Shebak'], 'shebak karak')).toEqual(['Karak Shebak']);
  });

  test('a cuisine and a district suggest the places with both', () => {
    expect(suggest({ places, branches }, 'sushi salmiya')).toEqual([{ type: 'place', id: 'maki' }]);
  });

  test('a generic word and a district suggest the district and its places of that kind', () => {
    expect(suggest({ places, branches }, 'cafe salmiya')).toEqual([
      { type: 'district', id: 'salmiya' },
      { type: 'place', id: 'bunn' },
    ]);
  });

  test('without a full match, the best partial match comes first', () => {
    expect(suggestNames(['Golden Fork', 'Golden Spoon', 'Mint'], 'golden spoon xqzv')).toEqual([
      'Golden Spoon',
      'Golden Fork',
    ]);
  });

  test('a full match hides the partial matches', () => {
    expect(suggestNames(['Golden Fork', 'Golden Spoon'], 'golden spoon')).toEqual(['Golden Spoon']);
  });
});

test('characters after MAX_QUERY_LENGTH are ignored', () => {
  expect(suggestNames(['Mint'], `${' '.repeat(MAX_QUERY_LENGTH)}mint`)).toEqual([]);
});

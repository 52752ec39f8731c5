import { buildCatalog, buildPlace } from '@/test/builders';
import type { Catalog } from '@/types/catalog';
import { buildCatalogIndex } from '@/utils/catalog-index';
import { buildHomeSections } from '@/utils/home-sections';

function getSectionPlaceIds(fields: Partial<Catalog>) {
  return buildHomeSections(buildCatalogIndex(buildCatalog(fields))).map(({ listings }) =>
    listings.map(({ place }) => place.id),
  );
}

test('two collections do not start with the same place', () => {
  const collectionIds = ['date-night', 'family'];
  const collections = collectionIds.map((id) => ({ id, nameEn: id, nameAr: '' }));
  const places = [
    buildPlace({ id: 'sidra', rank: 1, collectionIds }),
    buildPlace({ id: 'nori', rank: 2, collectionIds }),
  ];

  expect(getSectionPlaceIds({ collections, places })).toEqual([
    ['sidra', 'nori'],
    ['nori', 'sidra'],
  ]);
});

test('a carousel holds at most 8 places', () => {
  const places = Array.from({ length: 9 }, (_, index) =>
    buildPlace({ id: `place-${index}`, collectionIds: ['date-night'] }),
  );

  expect(getSectionPlaceIds({ places })[0]).toHaveLength(8);
});

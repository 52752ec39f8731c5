import { buildBranch, buildPlace, FAHAHEEL, SALMIYA, SHARQ } from '@/test/builders';
import type { Coordinates } from '@/types/catalog';
import type { Listing } from '@/utils/catalog-index';
import { sortByName, sortByNearestBranch } from '@/utils/sort-listings';

function buildListing(id: string, nameAr = '', positions: Coordinates[] = [SALMIYA]): Listing {
  return {
    place: buildPlace({ id, nameAr }),
    branches: positions.map((position) => buildBranch({ placeId: id, ...position })),
  };
}

function getIds(listings: Listing[]): string[] {
  return listings.map(({ place }) => place.id);
}

test('English names sort without regard to case or accents', () => {
  const listings = [buildListing('Zaad'), buildListing('Éclair'), buildListing('bunn')];

  expect(getIds(sortByName(listings, 'en'))).toEqual(['bunn', 'Éclair', 'Zaad']);
});

test('in Arabic, places sort by their Arabic names, before those without one', () => {
  const listings = [
    buildListing('Alto'),
    buildListing('Sidra', 'سدرة'),
    buildListing('Zaad', 'زاد'),
  ];

  expect(getIds(sortByName(listings, 'ar'))).toEqual(['Zaad', 'Sidra', 'Alto']);
});

test('a chain sorts by its nearest branch', () => {
  const listings = [
    buildListing('single', '', [SHARQ]),
    buildListing('chain', '', [FAHAHEEL, SALMIYA]),
  ];

  expect(getIds(sortByNearestBranch(listings, SALMIYA))).toEqual(['chain', 'single']);
});

test('places at the same distance keep their editorial order', () => {
  const listings = [buildListing('second'), buildListing('first')];

  expect(getIds(sortByNearestBranch(listings, SHARQ))).toEqual(['second', 'first']);
});

import {
  buildBranch,
  buildCatalog,
  buildDailyHours,
  buildPlace,
  parseKuwaitTime,
  SALMIYA,
} from '@/test/builders';
import type { Branch, PlaceKind } from '@/types/catalog';
import { buildCatalogIndex } from '@/utils/catalog-index';
import { findCoffeeAndDessert, findOpenNearby } from '@/utils/nearby';

const NOW = parseKuwaitTime('2027-01-07T20:00').getTime();
const METERS_PER_DEGREE = 111_195;

interface Neighbor extends Partial<Branch> {
  placeId: string;
  kind?: PlaceKind;
  /** North of Salmiya. */
  distanceMeters?: number;
}

function indexNeighbors(neighbors: Neighbor[]) {
  const places = neighbors.map(({ placeId, kind = 'cafe' }) => buildPlace({ id: placeId, kind }));
  const branches = neighbors.map(({ kind: _kind, distanceMeters = 100, ...fields }) =>
    buildBranch({
      lat: SALMIYA.lat + distanceMeters / METERS_PER_DEGREE,
      hours: buildDailyHours('07:00', '23:00'),
      ...fields,
    }),
  );
  return buildCatalogIndex(buildCatalog({ places, branches }));
}

describe('findCoffeeAndDessert', () => {
  function findIds(neighbors: Neighbor[], mallId?: string): string[] {
    const origin = buildBranch({ placeId: 'sidra', mallId });
    return findCoffeeAndDessert(indexNeighbors(neighbors), origin, NOW).map(
      ({ place }) => place.id,
    );
  }

  test('lists only cafes and sweet shops', () => {
    const kinds: PlaceKind[] = ['restaurant', 'cafe', 'sweet', 'fastfood', 'mall', 'other'];

    expect(findIds(kinds.map((kind) => ({ placeId: kind, kind })))).toEqual(['cafe', 'sweet']);
  });

  test('lists places within 2 km, nearest first', () => {
    const ids = findIds([
      { placeId: 'outside', distanceMeters: 2010 },
      { placeId: 'edge', distanceMeters: 1990 },
      { placeId: 'near', distanceMeters: 50 },
    ]);

    expect(ids).toEqual(['near', 'edge']);
  });

  test('lists places that are open in 90 minutes, whatever they are now', () => {
    const ids = findIds([
      { placeId: 'closes', hours: buildDailyHours('07:00', '21:30') },
      { placeId: 'opens', hours: buildDailyHours('21:30', '02:00') },
      { placeId: 'unknown', hours: [] },
    ]);

    expect(ids).toEqual(['opens']);
  });

  test('puts the same mall before a nearer place', () => {
    const neighbors = [
      { placeId: 'street', distanceMeters: 50 },
      { placeId: 'inside', distanceMeters: 600, mallId: 'marina' },
    ];

    expect(findIds(neighbors, 'marina')).toEqual(['inside', 'street']);
  });

  test('lists at most 6', () => {
    expect(findIds([...'abcdefg'].map((placeId) => ({ placeId })))).toHaveLength(6);
  });
});

test('findOpenNearby lists the open places, nearest first', () => {
  const catalogIndex = indexNeighbors([
    { placeId: 'far', distanceMeters: 9000 },
    { placeId: 'closed', distanceMeters: 10, hours: buildDailyHours('07:00', '20:00') },
    { placeId: 'near', distanceMeters: 500 },
  ]);

  const listings = findOpenNearby(catalogIndex, SALMIYA, NOW);

  expect(listings.map(({ place }) => place.id)).toEqual(['near', 'far']);
});

test('findOpenNearby lists nothing for a visitor abroad', () => {
  const catalogIndex = indexNeighbors([{ placeId: 'near', distanceMeters: 500 }]);
  const london = { lat: 51.5, lng: -0.13 };

  expect(findOpenNearby(catalogIndex, london, NOW)).toEqual([]);
});

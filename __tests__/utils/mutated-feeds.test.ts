import * as fc from 'fast-check';

import { parseCatalog } from '@/services/catalog/parse-catalog';
import { buildBranch, buildCatalog, buildDailyHours, buildPlace, SALMIYA } from '@/test/builders';
import type { Catalog } from '@/types/catalog';
import type { Filter } from '@/types/filters';
import { buildCatalogIndex } from '@/utils/catalog-index';
import { createFilterCounter } from '@/utils/filter-counts';
import { filterListings } from '@/utils/filter-listings';
import { getLiveMoment } from '@/utils/hours';
import { buildMapMarkers } from '@/utils/map-markers';
import { createMarkerLabels } from '@/utils/marker-labels';
import { getOpenStatus } from '@/utils/open-status';
import { getSuggestions } from '@/utils/search';
import { sortByName, sortByNearestBranch } from '@/utils/sort-listings';

import { anyFilters, anyTimestamp } from './arbitraries';
import { translateArabic } from './translators';

type JsonContainer = Record<string, unknown>;

const hours = buildDailyHours('18:00', '02:00').slice(4, 6);
const feed = buildCatalog({
  places: [
    buildPlace({
      id: 'sidra',
      nameAr: 'سدرة',
      cuisineIds: ['kuwaiti'],
      amenityIds: ['valet'],
      audiences: ['family'],
      aliases: ['Sedra'],
      dishes: [{ nameEn: 'Machboos', nameAr: 'مچبوس' }],
    }),
    buildPlace({ id: 'marina', kind: 'mall' }),
  ],
  branches: [
    buildBranch({ placeId: 'sidra', mallId: 'marina', hours }),
    buildBranch({
      placeId: 'sidra',
      districtId: 'sharq',
      specialHours: [{ nameEn: 'Eid', nameAr: '', from: '2027-01-08', to: '2027-01-10', hours }],
    }),
  ],
});

function listPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

const anyReplacement = fc.oneof(
  fc.constantFrom(undefined, null, true, [], {}, 0, -1, 6, 1.5, 1e308),
  fc.constantFrom('', ' ', '?!', 'ال', 'cafe', 'mall', '__proto__', 'constructor', '\ud83d'),
  fc.constantFrom('sidra', 'marina', 'sharq', '9:00', '24:00', '0000-01-01', '9999-12-31'),
  fc.string({ unit: 'binary' }),
);
const anyMutations = fc.array(fc.tuple(fc.constantFrom(...listPaths(feed)), anyReplacement), {
  minLength: 1,
  maxLength: 3,
});

/** Returns undefined if `parseCatalog` rejects the mutated feed. */
function parseMutatedFeed(mutations: [string[], unknown][]): Catalog | undefined {
  const mutatedFeed: JsonContainer = JSON.parse(JSON.stringify(feed));
  for (const [path, replacement] of mutations) {
    const parent = path
      .slice(0, -1)
      .reduce<unknown>((value, key) => (value as JsonContainer | undefined)?.[key], mutatedFeed);
    if (typeof parent === 'object' && parent !== null) {
      (parent as JsonContainer)[path.at(-1)!] = structuredClone(replacement);
    }
  }
  try {
    return parseCatalog(mutatedFeed);
  } catch {
    return undefined;
  }
}

function browseCatalog(catalog: Catalog, filters: Filter[], now: number): void {
  const catalogIndex = buildCatalogIndex(catalog);
  const labels = createMarkerLabels(catalogIndex, translateArabic, 'ar');

  const listings = filterListings(catalogIndex, filters, now);
  sortByName(listings, 'ar');
  sortByNearestBranch(catalogIndex.listings, SALMIYA);
  createFilterCounter(catalogIndex, filters, now).countAreas();
  catalog.branches.forEach((branch) => getOpenStatus(branch, getLiveMoment(now)));
  buildMapMarkers(catalogIndex, filters, now, labels);

  for (const query of ['s', 'machbos', 'مطعم سدره', catalog.places[0].nameEn]) {
    getSuggestions(catalogIndex.getSearchIndex(), query);
    filterListings(catalogIndex, [{ key: 'query', value: query }, ...filters], now);
  }
}

test('no mutated feed that parseCatalog accepts crashes filtering, search or marker building', () => {
  // parseCatalog logs each value that it drops.
  jest.spyOn(console, 'warn').mockImplementation();

  fc.assert(
    fc.property(anyMutations, anyFilters, anyTimestamp, (mutations, filters, now) => {
      const catalog = parseMutatedFeed(mutations);
      fc.pre(catalog !== undefined);

      expect(() => browseCatalog(catalog, filters, now)).not.toThrow();
    }),
    { seed: 965, numRuns: 500 },
  );
});

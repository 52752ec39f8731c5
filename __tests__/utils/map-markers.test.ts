import { buildBranch, buildCatalog, buildPlace, SHARQ } from '@/test/builders';
import type { Branch } from '@/types/catalog';
import type { Filter } from '@/types/filters';
import { buildCatalogIndex } from '@/utils/catalog-index';
import { buildMapMarkers } from '@/utils/map-markers';
import { createMarkerLabels } from '@/utils/marker-labels';

import { translateEnglish } from './translators';

const places = [
  buildPlace({ id: 'Sidra', cuisineIds: ['kuwaiti'] }),
  buildPlace({ id: 'Bunn', kind: 'cafe' }),
  buildPlace({ id: 'Marina', kind: 'mall' }),
];

function buildMarkers(branches: Branch[], filters: Filter[] = []) {
  const catalogIndex = buildCatalogIndex(buildCatalog({ places, branches }));
  const labels = createMarkerLabels(catalogIndex, translateEnglish, 'en');
  return buildMapMarkers(catalogIndex, filters, 0, labels);
}

function getLabels(branches: Branch[], filters?: Filter[]): string[] {
  return buildMarkers(branches, filters).map(({ label }) => label);
}

const mallBranches = [
  buildBranch({ placeId: 'Sidra', mallId: 'Marina' }),
  buildBranch({ placeId: 'Bunn', mallId: 'Marina' }),
];

test("a pin has its branch's position and its place's kind", () => {
  const markers = buildMarkers([buildBranch({ placeId: 'Bunn', districtId: 'sharq', ...SHARQ })]);

  expect(markers).toContainEqual({
    id: 'Bunn-sharq',
    placeId: 'Bunn',
    kind: 'cafe',
    lat: 29.382,
    lng: 47.986,
    placeCount: 1,
    label: 'Bunn, Cafe, Sharq',
  });
});

test('two branches at one coordinate, outside any mall, keep a pin each', () => {
  const pins = buildMarkers([]).filter(({ kind }) => kind !== 'mall');

  expect(pins.map(({ id }) => id)).toEqual(['Sidra-salmiya', 'Bunn-salmiya']);
});

test("a mall is one badge, in place of its places' pins", () => {
  expect(getLabels(mallBranches)).toEqual(['Marina, 2 places inside']);
});

test('a chain with two branches in one mall is counted once', () => {
  const kiosk = buildBranch({ id: 'kiosk', placeId: 'Bunn', mallId: 'Marina' });

  expect(buildMarkers([...mallBranches, kiosk]).map(({ placeCount }) => placeCount)).toEqual([2]);
});

test('a badge counts only the places that match the filters', () => {
  expect(getLabels(mallBranches, [{ key: 'cuisine', value: 'kuwaiti' }])).toEqual([
    'Marina, 1 place inside',
  ]);
});

test('a mall without a matching place has no badge', () => {
  expect(getLabels(mallBranches, [{ key: 'cuisine', value: 'sushi' }])).toEqual([]);
});

test('a chain has pins only for its matching branches', () => {
  const branches = [
    buildBranch({ placeId: 'Bunn', districtId: 'sharq' }),
    buildBranch({ placeId: 'Bunn', districtId: 'jabriya' }),
  ];

  expect(getLabels(branches, [{ key: 'district', value: 'sharq' }])).toEqual(['Bunn, Cafe, Sharq']);
});

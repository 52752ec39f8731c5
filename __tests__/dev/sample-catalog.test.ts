import { buildSampleCatalog } from '@/dev/sample/build-sample-catalog';
import { parseCatalog } from '@/services/catalog/parse-catalog';

const catalog = buildSampleCatalog('http://localhost:4010');
const { places, branches } = catalog;

function getBranches(placeId: string) {
  return branches.filter((branch) => branch.placeId === placeId);
}

function getPlacesInDistrict(districtId: string) {
  return places.filter(({ id }) =>
    getBranches(id).some((branch) => branch.districtId === districtId),
  );
}

test('the sample passes parseCatalog without a warning', () => {
  const warn = jest.spyOn(console, 'warn');

  const parsedCatalog = parseCatalog(JSON.parse(JSON.stringify(catalog)));

  expect(parsedCatalog.places).toHaveLength(places.length);
  expect(warn).not.toHaveBeenCalled();
});

test('there are at least 80 places besides the malls', () => {
  expect(places.filter(({ kind }) => kind !== 'mall').length).toBeGreaterThanOrEqual(80);
});

test.each(['descEn', 'descAr', 'nameEn', 'nameAr'] as const)(
  'every place has its own %s',
  (key) => {
    expect(new Set(places.map((place) => place[key])).size).toBe(places.length);
  },
);

test('every place has at least 3 different images', () => {
  expect(places.filter(({ photos }) => new Set(photos).size < 3)).toEqual([]);
});

test('all six governorates have a branch', () => {
  const districts = catalog.districts.filter(({ id }) => getPlacesInDistrict(id).length > 0);

  expect(new Set(districts.map(({ governorateId }) => governorateId)).size).toBe(6);
});

test.each([
  ['categories', 'categoryIds'],
  ['cuisines', 'cuisineIds'],
  ['amenities', 'amenityIds'],
  ['collections', 'collectionIds'],
] as const)('each of the %s has a place', (tagKey, placeKey) => {
  const usedIds = new Set(places.flatMap((place) => place[placeKey]));

  expect(catalog[tagKey].filter(({ id }) => !usedIds.has(id))).toEqual([]);
});

test('The Avenues holds exactly 12 places', () => {
  const mallBranches = branches.filter(({ mallId }) => mallId === 'the-avenues');

  expect(new Set(mallBranches.map(({ placeId }) => placeId)).size).toBe(12);
});

test('the first place is a chain with 3 branches', () => {
  expect(getBranches(places[0].id).map(({ id }) => id)).toEqual([
    'sidra-courtyard-sharq',
    'sidra-courtyard-the-avenues',
    'sidra-courtyard-mahboula',
  ]);
});

test('exactly one pair of branches outside malls shares coordinates', () => {
  const positions = branches.filter(({ mallId }) => !mallId).map(({ lat, lng }) => `${lat},${lng}`);

  expect(positions.length - new Set(positions).size).toBe(1);
});

test('Kaito opens from 18:00 to 02:00 on Friday', () => {
  expect(getBranches('kaito')[0].hours).toContainEqual({ day: 5, open: '18:00', close: '02:00' });
});

test('a cafe is laptop friendly and has a prayer room', () => {
  expect(places).toContainEqual(
    expect.objectContaining({
      categoryIds: ['cafes'],
      amenityIds: expect.arrayContaining(['laptop-friendly', 'prayer-room']),
    }),
  );
});

test('Salmiya has Kuwaiti food with a family section and valet parking', () => {
  expect(getPlacesInDistrict('salmiya')).toContainEqual(
    expect.objectContaining({
      cuisineIds: ['kuwaiti'],
      amenityIds: expect.arrayContaining(['family-section', 'valet']),
    }),
  );
});

test('Salmiya has sushi', () => {
  expect(getPlacesInDistrict('salmiya').flatMap(({ cuisineIds }) => cuisineIds)).toContain('sushi');
});

test('only Suhail is bookable with neither a link nor a phone', () => {
  const matches = places.filter(
    ({ id, bookable, bookingUrl }) =>
      bookable && !bookingUrl && getBranches(id).every(({ phone }) => !phone),
  );

  expect(matches.map(({ slug }) => slug)).toEqual(['suhail']);
});

test('every link goes to example.com', () => {
  const urls = places.flatMap(({ menuUrl, bookingUrl }) =>
    [menuUrl ?? [], bookingUrl ?? []].flat(),
  );

  expect(new Set(urls.map((url) => new URL(url).host))).toEqual(new Set(['example.com']));
});

test('every phone number is in the unassignable range', () => {
  const numbers = branches.flatMap(({ phone, whatsapp }) => [phone ?? [], whatsapp ?? []].flat());

  expect(numbers.filter((number) => !/^\+9650555\d{4}$/.test(number))).toEqual([]);
});

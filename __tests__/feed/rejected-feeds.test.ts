import { parseCatalog } from '@/services/catalog/parse-catalog';
import { buildBranch, buildCatalog, buildPlace, FRIDAY } from '@/test/builders';

import {
  buildFeed,
  buildFeedWithBranch,
  buildFeedWithDistrict,
  buildFeedWithPlace,
} from './feed-builders';

const INTERVAL = { day: FRIDAY, open: '18:00', close: '02:00' };
const RAMADAN = { nameEn: 'Ramadan', from: '2027-02-08', to: '2027-03-08', hours: [] };

test.each([
  [null, '(root) null must be of type object'],
  [[], '(root) [] must be of type object'],
])('%j is not a feed', (feed, expectedMessage) => {
  expect(() => parseCatalog(feed)).toThrow(expectedMessage);
});

test.each([
  ['version "2" must be of type number', { version: '2' }],
  ['version -1 must not be negative', { version: -1 }],
  ['publishedAt "today" must be an ISO 8601 date or timestamp', { publishedAt: 'today' }],
  ['amenities (missing) must be of type array', { amenities: undefined }],
  ['places [] must not be empty', { places: [], branches: [] }],
  ['places[0] null must be of type object', { places: [null] }],
])('a feed is rejected: %s', (expectedMessage, fields) => {
  expect(() => parseCatalog(buildFeed(fields))).toThrow(expectedMessage);
});

test.each([
  ['id "" must not be empty', { id: '' }],
  ['slug " " must not be empty', { slug: ' ' }],
  ['nameEn (missing) must be of type string', { nameEn: undefined }],
  ['nameAr 7 must be of type string', { nameAr: 7 }],
  ['kind 3 must be of type string', { kind: 3 }],
  ['priceLevel 0 must be from 1 to 4', { priceLevel: 0 }],
  ['priceLevel 5 must be from 1 to 4', { priceLevel: 5 }],
  ['priceLevel 2.5 must be an integer', { priceLevel: 2.5 }],
  ['smoking "shisha" must be one of none, outdoor, allowed', { smoking: 'shisha' }],
  ['bookable "yes" must be of type boolean', { bookable: 'yes' }],
  ['rank Infinity must be of type number', { rank: JSON.parse('1e999') }],
  ['verifiedAt "2026-02-30" must be an ISO 8601 date', { verifiedAt: '2026-02-30' }],
  ['verifiedAt "01/02/2026" must be an ISO 8601 date', { verifiedAt: '01/02/2026' }],
  ['dishes[0].nameEn "" must not be empty', { dishes: [{ nameEn: '' }] }],
  ['categoryIds[0] "x" does not match any categories[].id', { categoryIds: ['x'] }],
  ['cuisineIds[1] "x" does not match any cuisines[].id', { cuisineIds: ['sushi', 'x'] }],
  ['amenityIds[0] "toString" does not match any amenities[].id', { amenityIds: ['toString'] }],
  ['collectionIds[0] "x" does not match any collections[].id', { collectionIds: ['x'] }],
])('a place is rejected: %s', (expectedMessage, fields) => {
  expect(() => parseCatalog(buildFeedWithPlace(fields))).toThrow(`places[0].${expectedMessage}`);
});

test.each([
  ['placeId "p9" does not match any places[].id', { placeId: 'p9' }],
  ['districtId "x" does not match any districts[].id', { districtId: 'x' }],
  ['mallId "x" does not match any places[].id of kind "mall"', { mallId: 'x' }],
  ['mallId "sidra" does not match any places[].id of kind "mall"', { mallId: 'sidra' }],
  ['lat 48.07 must be from 28.5 to 30.11 to be in Kuwait', { lat: 48.07, lng: 29.33 }],
  ['lng 0 must be from 46.5 to 48.85 to be in Kuwait', { lng: 0 }],
  ['lat "29.33" must be of type number', { lat: '29.33' }],
  ['phone 22223333 must be of type string', { phone: 22223333 }],
  ['hours[0].day 7 must be from 0 to 6', { hours: [{ ...INTERVAL, day: 7 }] }],
  ['hours[0].open "9 am" must be a time', { hours: [{ ...INTERVAL, open: '9 am' }] }],
  ['hours[0].close "24:30" must be a time', { hours: [{ ...INTERVAL, close: '24:30' }] }],
  ['specialHours[0].from "8/2" must be a date', { specialHours: [{ ...RAMADAN, from: '8/2' }] }],
  [
    'specialHours[0].to "2027-02-07" must not be before "from"',
    { specialHours: [{ ...RAMADAN, to: '2027-02-07' }] },
  ],
])('a branch is rejected: %s', (expectedMessage, fields) => {
  expect(() => parseCatalog(buildFeedWithBranch(fields))).toThrow(`branches[0].${expectedMessage}`);
});

test.each([
  ['governorateId "x" does not match any governorates[].id', { governorateId: 'x' }],
  ['lat 25.2 must be from 28.5 to 30.11 to be in Kuwait', { lat: 25.2, lng: 48 }],
])('a district is rejected: %s', (expectedMessage, fields) => {
  expect(() => parseCatalog(buildFeedWithDistrict(fields))).toThrow(
    `districts[0].${expectedMessage}`,
  );
});

test.each([
  'governorates',
  'districts',
  'categories',
  'cuisines',
  'amenities',
  'collections',
  'places',
  'branches',
] as const)('a duplicate id in %s is rejected', (listName) => {
  const record = buildCatalog()[listName][0]!;

  expect(() => parseCatalog(buildFeed({ [listName]: [record, record] }))).toThrow(
    `${listName}[1].id "${record.id}" duplicates ${listName}[0].id`,
  );
});

test('a duplicate slug is rejected', () => {
  const places = [buildPlace({ id: 'a', slug: 'sidra' }), buildPlace({ id: 'b', slug: 'sidra' })];

  expect(() => parseCatalog(buildCatalog({ places }))).toThrow(
    'places[1].slug "sidra" duplicates places[0].slug',
  );
});

test('a place with no branch is rejected', () => {
  const places = [buildPlace({ id: 'a' }), buildPlace({ id: 'b' })];
  const branches = [buildBranch({ placeId: 'a' })];

  expect(() => parseCatalog(buildFeed({ places, branches }))).toThrow(
    'places[1].id "b" does not match any branches[].placeId',
  );
});

test('a long value is truncated in the error', () => {
  expect(() => parseCatalog(buildFeed({ places: 'x'.repeat(1000) }))).toThrow(
    `places "${'x'.repeat(79)}… must be of type array`,
  );
});

import { parseCatalog } from '@/services/catalog/parse-catalog';

import { buildFeedWithBranch, buildFeedWithPlace } from './feed-builders';

const warn = jest.spyOn(console, 'warn').mockImplementation();

afterEach(() => warn.mockClear());

test.each([
  ['phone', '22223333'],
  ['phone', '0096522223333'],
  ['phone', '+96522223333 / +96522224444'],
  ['whatsapp', 'wa.me/96555556666'],
])('%s %j is dropped', (field, value) => {
  const catalog = parseCatalog(buildFeedWithBranch({ [field]: value }));

  expect(catalog.branches[0]).not.toHaveProperty(field);
});

test.each([
  ['menuUrl', 'www.example.com/menu'],
  ['menuUrl', 'https://'],
  ['bookingUrl', 'tel:+96522223333'],
  ['bookingUrl', 'javascript:void(0)'],
])('%s %j is dropped', (field, value) => {
  const catalog = parseCatalog(buildFeedWithPlace({ [field]: value }));

  expect(catalog.places[0]).not.toHaveProperty(field);
});

test('a photo that is not an http(s) URL is dropped, and the others are kept', () => {
  const catalog = parseCatalog(
    buildFeedWithPlace({ photos: ['a.jpg', 'https://example.com/b.jpg'] }),
  );

  expect(catalog.places[0]?.photos).toEqual(['https://example.com/b.jpg']);
});

test('a dropped phone number is logged with its path and value', () => {
  parseCatalog(buildFeedWithBranch({ phone: '2222 3333' }));

  expect(warn.mock.calls).toEqual([
    ['Catalog value dropped: branches[0].phone "2222 3333" is not an E.164 phone number'],
  ]);
});

test('a dropped URL is logged with its path and value', () => {
  parseCatalog(buildFeedWithPlace({ photos: ['https://example.com/a.jpg', 'b.jpg'] }));

  expect(warn.mock.calls).toEqual([
    ['Catalog value dropped: places[0].photos[1] "b.jpg" is not an http(s) URL'],
  ]);
});

test('an empty optional value is not logged', () => {
  parseCatalog(buildFeedWithBranch({ phone: '', whatsapp: null }));

  expect(warn).not.toHaveBeenCalled();
});

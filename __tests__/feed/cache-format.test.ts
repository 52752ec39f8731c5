import { deserializeCatalog, serializeCatalog } from '@/services/catalog/catalog-cache';
import { buildCatalog } from '@/test/builders';

import { buildFeedWithPlace } from './feed-builders';

test('a serialized catalog is read back unchanged', () => {
  expect(deserializeCatalog(serializeCatalog(buildCatalog()))).toEqual({
    catalog: buildCatalog(),
    hasOutdatedSchema: false,
  });
});

test('a catalog in the current schema is not validated again', () => {
  const text = serializeCatalog(buildCatalog({ places: [] }));

  expect(deserializeCatalog(text).catalog.places).toEqual([]);
});

test('a catalog in another schema is parsed again and marked as outdated', () => {
  const text = JSON.stringify({ schemaVersion: 0, catalog: buildFeedWithPlace({ nameAr: null }) });

  expect(deserializeCatalog(text)).toEqual({ catalog: buildCatalog(), hasOutdatedSchema: true });
});

test('an invalid catalog in another schema throws', () => {
  const text = JSON.stringify({ schemaVersion: 0, catalog: buildCatalog({ places: [] }) });

  expect(() => deserializeCatalog(text)).toThrow('places [] must not be empty');
});

test.each(['', 'null', '{"schemaVersion":1}', '{"schemaVersion":1,"catalog":{"vers'])(
  'the corrupt text %j throws',
  (text) => {
    expect(() => deserializeCatalog(text)).toThrow();
  },
);

import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { type CatalogServer, startCatalogServer } from '@/dev/server/catalog-server';
import type { CatalogCache } from '@/services/catalog/catalog-cache';
import { refreshCatalog, type RefreshOptions } from '@/services/catalog/refresh-catalog';
import { buildCatalog } from '@/test/builders';
import { createMemoryCatalogCache } from '@/test/memory-catalog-cache';
import type { Catalog } from '@/types/catalog';

const CACHED_CATALOG = buildCatalog({ version: 5 });
const NEWER_CATALOG = buildCatalog({ version: 6 });
const NEWER_JSON = JSON.stringify(NEWER_CATALOG, null, 2);
const HTML_PAGE = '<!doctype html><title>Sign in to Wi-Fi</title>';

const warn = jest.spyOn(console, 'warn').mockImplementation();

let feedDirectory: string;
let server: CatalogServer;
let cache: CatalogCache;

function writeFeedFile(fileName: string, content: string): Promise<void> {
  return writeFile(path.join(feedDirectory, 'catalog', fileName), content);
}

async function publishCatalog(catalog: Catalog): Promise<void> {
  const { version, publishedAt } = catalog;
  await writeFeedFile('catalog.json', JSON.stringify(catalog));
  await writeFeedFile('meta.json', JSON.stringify({ version, publishedAt }));
}

async function refreshFromServer(options: Partial<RefreshOptions> = {}): Promise<Catalog | null> {
  return refreshCatalog({ catalogUrl: server.url, cache, current: await cache.read(), ...options });
}

function escapeArabic(json: string): string {
  return json.replace(/[\u0600-\u06ff]/g, (letter) => `\\u0${letter.charCodeAt(0).toString(16)}`);
}

beforeEach(async () => {
  feedDirectory = await mkdtemp(path.join(tmpdir(), 'zwara-feed-'));
  await mkdir(path.join(feedDirectory, 'catalog'));
  await publishCatalog(NEWER_CATALOG);
  server = await startCatalogServer({ port: 0, host: '127.0.0.1', feedDirectory });
  cache = createMemoryCatalogCache(CACHED_CATALOG);
});

afterEach(async () => {
  jest.useRealTimers();
  warn.mockClear();
  await server.close();
  await rm(feedDirectory, { recursive: true });
});

describe('versions', () => {
  test('the first launch downloads the catalog', async () => {
    expect(await refreshFromServer({ current: null })).toEqual(NEWER_CATALOG);
  });

  test('a bumped version replaces the cache', async () => {
    await publishCatalog(CACHED_CATALOG);
    server.setSwitches({ bump: 1 });

    await refreshFromServer();

    expect((await cache.read())?.catalog).toEqual(NEWER_CATALOG);
  });

  test.each([5, 4])('version %d does not replace version 5', async (version) => {
    await publishCatalog(buildCatalog({ version }));

    expect(await refreshFromServer()).toBeNull();
  });

  test('a catalog.json ahead of meta.json is accepted', async () => {
    await writeFeedFile('catalog.json', JSON.stringify(buildCatalog({ version: 7 })));

    expect((await refreshFromServer())?.version).toBe(7);
  });

  test('an outdated schema forces a download of the same version', async () => {
    const current = { catalog: NEWER_CATALOG, hasOutdatedSchema: true };

    expect(await refreshFromServer({ current })).toEqual(NEWER_CATALOG);
  });

  test('an outdated schema does not force a download of an older version', async () => {
    const current = { catalog: buildCatalog({ version: 7 }), hasOutdatedSchema: true };

    expect(await refreshFromServer({ current })).toBeNull();
  });
});

test('catalogUrl may end with a slash', async () => {
  expect(await refreshFromServer({ catalogUrl: `${server.url}/` })).toEqual(NEWER_CATALOG);
});

test.each([
  ['a byte order mark', `\ufeff${NEWER_JSON}`],
  ['CRLF line endings', NEWER_JSON.replaceAll('\n', '\r\n')],
  ['escaped Arabic', escapeArabic(NEWER_JSON)],
])('a feed with %s loads like a clean one', async (_description, content) => {
  await writeFeedFile('catalog.json', content);

  expect(await refreshFromServer()).toEqual(NEWER_CATALOG);
});

test('a response that takes over 10 s times out', async () => {
  server.setSwitches({ delay: 60_000 });
  jest.useFakeTimers();

  const rejection = expect(refreshFromServer()).rejects.toThrow('timeout after 10000 ms');
  await jest.advanceTimersByTimeAsync(10_000);

  await rejection;
});

describe.each([
  {
    fault: 'status 500',
    injectFault: () => server.setSwitches({ fail: true }),
    expectedMessage: /meta\.json: HTTP status 500/,
  },
  {
    fault: 'an HTML page with status 200',
    injectFault: () => writeFeedFile('meta.json', HTML_PAGE),
    expectedMessage: /meta\.json: .*JSON/,
  },
  {
    fault: 'a meta.json with no version',
    injectFault: () => writeFeedFile('meta.json', '{}'),
    expectedMessage: /meta\.json: version \(missing\) must be of type number/,
  },
  {
    fault: 'a truncated body',
    injectFault: () => writeFeedFile('catalog.json', NEWER_JSON.slice(0, 500)),
    expectedMessage: /catalog\.json\?v=6: .*JSON/,
  },
  {
    fault: 'a meta.json ahead of catalog.json',
    injectFault: () => writeFeedFile('catalog.json', JSON.stringify(CACHED_CATALOG)),
    expectedMessage: /version 5 is older than version 6 in meta\.json/,
  },
  {
    fault: 'an invalid catalog',
    injectFault: () => publishCatalog(buildCatalog({ version: 6, places: [] })),
    expectedMessage: /places \[\] must not be empty/,
  },
  {
    fault: 'a feed over 50 MB',
    injectFault: () => writeFeedFile('catalog.json', NEWER_JSON + ' '.repeat(50_000_000)),
    expectedMessage: /exceeds the limit of 50000000 bytes/,
  },
])('$fault', ({ injectFault, expectedMessage }) => {
  beforeEach(async () => {
    await injectFault();
  });

  test('rejects the refresh', async () => {
    await expect(refreshFromServer()).rejects.toThrow(expectedMessage);
  });

  test('is logged', async () => {
    await Promise.allSettled([refreshFromServer()]);

    expect(warn.mock.calls).toEqual([[expect.stringMatching(expectedMessage)]]);
  });

  test('leaves the cache unchanged', async () => {
    await Promise.allSettled([refreshFromServer()]);

    expect((await cache.read())?.catalog).toEqual(CACHED_CATALOG);
  });
});

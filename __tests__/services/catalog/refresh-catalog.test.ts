import { fileCatalogCache } from '@/services/catalog/file-catalog-cache';
import { refreshCatalog } from '@/services/catalog/refresh-catalog';
import { buildCatalog } from '@/test/builders';
import type { Catalog } from '@/types/catalog';

import { listFileNames, mockFullDisk, resetFileSystem } from './file-system-faults';

const CATALOG = buildCatalog({ version: 2 });

/** A catalog is also a valid meta.json, so one body answers both requests. */
function mockFeed(body: string = JSON.stringify(CATALOG)): void {
  jest.spyOn(globalThis, 'fetch').mockImplementation(async () => new Response(body));
}

function refreshFileCache(): Promise<Catalog | null> {
  return refreshCatalog({
    catalogUrl: 'https://feed.test',
    cache: fileCatalogCache,
    current: null,
  });
}

beforeEach(() => {
  resetFileSystem();
  jest.spyOn(console, 'warn').mockImplementation();
  mockFeed();
});

afterEach(() => jest.useRealTimers());

test('requests bypass HTTP caches and carry no cookies', async () => {
  await refreshFileCache();

  const options = expect.objectContaining({
    headers: { 'Cache-Control': 'no-cache' },
    credentials: 'omit',
  });
  expect(jest.mocked(fetch).mock.calls).toEqual([
    ['https://feed.test/catalog/meta.json', options],
    ['https://feed.test/catalog/catalog.json?v=2', options],
  ]);
});

test("a byte order mark, which expo/fetch's text() keeps, is ignored", async () => {
  jest.mocked(fetch).mockImplementation(async () => {
    const response = new Response();
    response.text = async () => `\ufeff${JSON.stringify(CATALOG)}`;
    return response;
  });

  expect(await refreshFileCache()).toEqual(CATALOG);
});

test('a body that is still downloading after 10 s times out', async () => {
  jest.useFakeTimers();
  jest.mocked(fetch).mockImplementation(async (_url, options) => {
    const response = new Response();
    // On Android, an aborted download resolves with the bytes received so far.
    response.text = () =>
      new Promise((resolve) => {
        options?.signal?.addEventListener('abort', () => resolve(''));
      });
    return response;
  });

  const rejection = expect(refreshFileCache()).rejects.toThrow('meta.json: timeout after 10000 ms');
  await jest.advanceTimersByTimeAsync(10_000);

  await rejection;
});

test('a body over 50 MB is rejected without a Content-Length header', async () => {
  jest.mocked(fetch).mockResolvedValue(new Response(new ArrayBuffer(50_000_001)));

  await expect(refreshFileCache()).rejects.toThrow('body of 50000001 bytes exceeds the limit');
});

describe('a full disk', () => {
  beforeEach(mockFullDisk);

  test('still resolves the downloaded catalog', async () => {
    expect(await refreshFileCache()).toEqual(CATALOG);
  });

  test('is logged', async () => {
    await refreshFileCache();

    expect(console.warn).toHaveBeenCalledWith(
      'Catalog version 2 was not cached: Error: No space left on device',
    );
  });
});

describe('two refreshes at once', () => {
  test('both resolve the catalog', async () => {
    expect(await Promise.all([refreshFileCache(), refreshFileCache()])).toEqual([CATALOG, CATALOG]);
  });

  test('request each feed file once', async () => {
    await Promise.all([refreshFileCache(), refreshFileCache()]);

    expect(fetch).toHaveBeenCalledTimes(2);
  });

  test('leave one cache file', async () => {
    await Promise.all([refreshFileCache(), refreshFileCache()]);

    expect(listFileNames()).toEqual(['catalog-2.json']);
  });
});

test('a failed refresh does not block the next one', async () => {
  jest.mocked(fetch).mockRejectedValueOnce(new Error('Network request failed'));
  await Promise.allSettled([refreshFileCache()]);

  expect(await refreshFileCache()).toEqual(CATALOG);
});

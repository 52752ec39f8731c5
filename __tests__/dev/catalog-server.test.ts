import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';

import { startCatalogServer } from '@/dev/server/catalog-server';
import type { CatalogServer, CatalogServerOptions } from '@/dev/server/catalog-server';
import type { Catalog } from '@/types/catalog';

let server: CatalogServer | undefined;
let temporaryDirectory: string;

beforeEach(async () => {
  temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'catalog-server-'));
});

afterEach(async () => {
  await server?.close();
  server = undefined;
  await rm(temporaryDirectory, { recursive: true });
});

async function startServer(options: CatalogServerOptions = {}): Promise<string> {
  server = await startCatalogServer({ port: 0, host: '127.0.0.1', ...options });
  return server.url;
}

async function writeFiles(contentByPath: Record<string, string>): Promise<string> {
  for (const [relativePath, content] of Object.entries(contentByPath)) {
    const filePath = path.join(temporaryDirectory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
  return temporaryDirectory;
}

async function fetchCatalog(url: string): Promise<Catalog> {
  return (await fetch(`${url}/catalog/catalog.json?v=1`)).json();
}

async function fetchText(url: string): Promise<string> {
  return (await fetch(url)).text();
}

function postSwitches(url: string, body: string): Promise<Response> {
  return fetch(`${url}/switches`, { method: 'POST', body });
}

describe('the sample feed', () => {
  test('meta.json has the version and publication time', async () => {
    const url = await startServer();

    const response = await fetch(`${url}/catalog/meta.json`);

    expect(await response.json()).toEqual({ version: 1, publishedAt: '2027-01-03T06:00:00.000Z' });
  });

  test('photo URLs use the host that the client requested', async () => {
    const url = (await startServer()).replace('127.0.0.1', 'localhost');

    const { places } = await fetchCatalog(url);

    expect(places[0].photos[0]).toBe(`${url}/artwork/rice-0-0.jpg`);
  });

  test('a photo URL returns a JPEG', async () => {
    const { places } = await fetchCatalog(await startServer());

    const response = await fetch(places[0].photos[0]);

    const metadata = await sharp(Buffer.from(await response.arrayBuffer())).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', width: 1200, height: 800 });
  });

  test('a preflight request is allowed from any origin with any header', async () => {
    const url = await startServer();

    const response = await fetch(`${url}/catalog/meta.json`, { method: 'OPTIONS' });

    expect(response.status).toBe(204);
    expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
    expect(response.headers.get('Access-Control-Allow-Headers')).toBe('*');
  });

  test.each(['/', '/catalog/other.json', '/artwork/unknown-0-0.jpg', '/photos/rice-01.jpg'])(
    '%s is not found',
    async (urlPath) => {
      const url = await startServer();

      expect((await fetch(url + urlPath)).status).toBe(404);
    },
  );
});

describe('switches', () => {
  test('bump raises the version in both files', async () => {
    const url = await startServer();

    await postSwitches(url, 'bump=2');

    expect(JSON.parse(await fetchText(`${url}/catalog/meta.json`)).version).toBe(3);
    expect((await fetchCatalog(url)).version).toBe(3);
  });

  test('fail returns status 500', async () => {
    const url = await startServer();

    await postSwitches(url, 'fail=true');

    expect((await fetch(`${url}/catalog/meta.json`)).status).toBe(500);
  });

  test('setSwitches replaces an initial switch', async () => {
    const url = await startServer({ switches: { fail: true } });

    server?.setSwitches({ fail: false });

    expect((await fetch(`${url}/catalog/meta.json`)).status).toBe(200);
  });

  test('delay makes a request time out', async () => {
    const url = await startServer({ switches: { delay: 60_000 } });

    const request = fetch(`${url}/catalog/meta.json`, { signal: AbortSignal.timeout(300) });

    await expect(request).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  test('setting one switch keeps the others', async () => {
    const url = await startServer({ switches: { bump: 4 } });

    const response = await postSwitches(url, 'delay=50');

    expect(await response.json()).toEqual({ delay: 50, fail: false, bump: 4 });
  });

  test.each([
    ['delay=-1', 'Switch delay must be an integer from 0 to 999999999, received "-1"'],
    ['fail=maybe', 'Switch fail must be true or false, received "maybe"'],
    ['slow=1', 'Unknown switch "slow"; expected delay, fail or bump'],
  ])('%s is rejected', async (body, expectedMessage) => {
    const response = await postSwitches(await startServer(), body);

    expect(response.status).toBe(400);
    expect(await response.text()).toContain(expectedMessage);
  });
});

describe('a feed directory', () => {
  const FEED_FILES = {
    'catalog/meta.json': '{ "version": 7 }',
    'catalog/catalog.json': '{ "truncated',
  };

  test('files are served unchanged, even when invalid', async () => {
    const url = await startServer({ feedDirectory: await writeFiles(FEED_FILES) });

    expect(await fetchText(`${url}/catalog/catalog.json`)).toBe('{ "truncated');
  });

  test('bump is added to the version in the file', async () => {
    const feedDirectory = await writeFiles(FEED_FILES);
    const url = await startServer({ feedDirectory, switches: { bump: 1 } });

    expect(await fetchText(`${url}/catalog/meta.json`)).toBe('{"version":8}');
  });

  test('a missing file is named at startup', async () => {
    const feedDirectory = await writeFiles({ 'catalog/meta.json': '{}' });

    await expect(startServer({ feedDirectory })).rejects.toThrow(
      'does not contain catalog/catalog.json',
    );
  });
});

describe('a photo directory', () => {
  test('a photograph replaces the artwork with the same subject', async () => {
    const url = await startServer({ photoDirectory: await writeFiles({ 'rice-01.jpg': 'rice' }) });

    const { places } = await fetchCatalog(url);

    expect(await fetchText(places[0].photos[0])).toBe('rice');
  });

  test('a subject without a photograph keeps its artwork', async () => {
    const url = await startServer({ photoDirectory: await writeFiles({ 'rice-01.jpg': 'rice' }) });

    const { places } = await fetchCatalog(url);

    expect(places[0].photos[1]).toContain('/artwork/interior-');
  });

  test('successive covers with one subject use different photographs', async () => {
    const photoDirectory = await writeFiles({ 'sushi-01.jpg': '', 'sushi-02.jpg': '' });

    const { places } = await fetchCatalog(await startServer({ photoDirectory }));

    const coverNames = places
      .map(({ photos }) => path.basename(photos[0]))
      .filter((name) => name.startsWith('sushi'));
    expect(coverNames).toEqual(['sushi-01.jpg', 'sushi-02.jpg', 'sushi-01.jpg']);
  });

  test.each(['..%2Frice-02.jpg', 'notes.txt'])('/photos/%s is not served', async (fileName) => {
    await writeFiles({ 'photos/rice-01.jpg': '', 'photos/notes.txt': '', 'rice-02.jpg': '' });
    const url = await startServer({ photoDirectory: path.join(temporaryDirectory, 'photos') });

    expect((await fetch(`${url}/photos/${fileName}`)).status).toBe(404);
  });

  test('a missing directory is named at startup', async () => {
    const photoDirectory = path.join(temporaryDirectory, 'missing');

    await expect(startServer({ photoDirectory })).rejects.toThrow(
      `"${photoDirectory}" is not a readable directory`,
    );
  });

  test('a directory without photographs is rejected at startup', async () => {
    await expect(startServer({ photoDirectory: temporaryDirectory })).rejects.toThrow(
      'has no file named <subject>-<number>.jpg',
    );
  });
});

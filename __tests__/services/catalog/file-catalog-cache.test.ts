import { Directory, File, Paths } from 'expo-file-system';

import { serializeCatalog } from '@/services/catalog/catalog-cache';
import { fileCatalogCache } from '@/services/catalog/file-catalog-cache';
import { buildCatalog } from '@/test/builders';

import {
  listFileNames,
  mockFileOperations,
  mockFullDisk,
  resetFileSystem,
} from './file-system-faults';

const OUTDATED_CONTENT = JSON.stringify({ schemaVersion: 0, catalog: buildCatalog() });

function createFile(name: string, content: string): void {
  new File(Paths.document, name).write(content);
}

function writeVersion(version: number): Promise<void> {
  return fileCatalogCache.write(buildCatalog({ version }));
}

async function readVersion(): Promise<number | undefined> {
  return (await fileCatalogCache.read())?.catalog.version;
}

async function interruptWrite(version: number, operationLimit: number): Promise<void> {
  mockFileOperations(operationLimit);
  await Promise.allSettled([writeVersion(version)]);
  mockFileOperations();
}

beforeEach(() => {
  resetFileSystem();
  jest.spyOn(console, 'warn').mockImplementation();
});

test('an empty cache reads as null', async () => {
  expect(await fileCatalogCache.read()).toBeNull();
});

test('a written catalog is read back', async () => {
  await fileCatalogCache.write(buildCatalog());

  expect(await fileCatalogCache.read()).toEqual({
    catalog: buildCatalog(),
    hasOutdatedSchema: false,
  });
});

test('a newer version replaces the older file', async () => {
  await writeVersion(1);
  await writeVersion(2);

  expect(listFileNames()).toEqual(['catalog-2.json']);
});

test('version 10 is newer than version 9', async () => {
  createFile('catalog-10.json', serializeCatalog(buildCatalog({ version: 10 })));
  createFile('catalog-9.json', serializeCatalog(buildCatalog({ version: 9 })));

  expect(await readVersion()).toBe(10);
});

test('unrelated files are kept', async () => {
  createFile('notes.json', '{}');

  await writeVersion(1);

  expect(listFileNames()).toEqual(['catalog-1.json', 'notes.json']);
});

test('rewriting a version leaves one file', async () => {
  await writeVersion(1);
  await writeVersion(1);
  await writeVersion(1);

  expect(listFileNames()).toEqual(['catalog-1-r2.json']);
});

describe('a full disk', () => {
  beforeEach(async () => {
    await writeVersion(1);
    mockFullDisk();
  });

  test('rejects the write', async () => {
    await expect(writeVersion(2)).rejects.toThrow('No space left on device');
  });

  test('leaves the previous file and no partial one', async () => {
    await Promise.allSettled([writeVersion(2)]);

    expect(listFileNames()).toEqual(['catalog-1.json']);
  });
});

describe.each([
  { step: 'before the write', operationLimit: 0, isReplaced: false },
  { step: 'during the write', operationLimit: 1, isReplaced: false },
  { step: 'after the write', operationLimit: 2, isReplaced: false },
  { step: 'after the move', operationLimit: 3, isReplaced: true },
  { step: 'after the deletion', operationLimit: 4, isReplaced: true },
])('an interruption $step', ({ operationLimit, isReplaced }) => {
  test('leaves a complete catalog', async () => {
    await writeVersion(1);

    await interruptWrite(2, operationLimit);

    expect(await readVersion()).toBe(isReplaced ? 2 : 1);
  });

  test('leaves a complete catalog when a version is rewritten in a new schema', async () => {
    createFile('catalog-1.json', OUTDATED_CONTENT);

    await interruptWrite(1, operationLimit);

    expect(await fileCatalogCache.read()).toEqual({
      catalog: buildCatalog(),
      hasOutdatedSchema: !isReplaced,
    });
  });

  test('is cleaned up by the next write', async () => {
    await writeVersion(1);
    await interruptWrite(2, operationLimit);

    await writeVersion(3);

    expect(listFileNames()).toEqual(['catalog-3.json']);
  });
});

describe('a corrupt file', () => {
  test('is skipped in favor of an older version', async () => {
    await writeVersion(1);
    createFile('catalog-2.json', '{"schemaVersion":1,"cat');

    expect(await readVersion()).toBe(1);
  });

  test('reads as null when it is the only file', async () => {
    createFile('catalog-1.json', '');

    expect(await fileCatalogCache.read()).toBeNull();
  });

  test('is deleted', async () => {
    createFile('catalog-1.json', '');

    await fileCatalogCache.read();

    expect(listFileNames()).toEqual([]);
  });
});

test('a file is still there after a transient read error', async () => {
  await writeVersion(1);
  jest.spyOn(File.prototype, 'text').mockRejectedValueOnce(new Error('I/O error'));

  expect([await readVersion(), await readVersion()]).toEqual([undefined, 1]);
});

test('a directory that cannot be listed reads as null', async () => {
  await writeVersion(1);
  jest.spyOn(Directory.prototype, 'list').mockImplementationOnce(() => {
    throw new Error('I/O error');
  });

  expect(await fileCatalogCache.read()).toBeNull();
});

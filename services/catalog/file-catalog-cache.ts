import { File, Paths } from 'expo-file-system';

import type { Catalog } from '@/types/catalog';

import {
  type CachedCatalog,
  type CatalogCache,
  deserializeCatalog,
  serializeCatalog,
} from './catalog-cache';

const TEMPORARY_FILE_NAME = 'catalog.tmp';
const CACHE_FILE_PATTERN = /^catalog-(.+?)(?:-r(\d+))?\.json$/;

interface CacheFile {
  name: string;
  version: number;
  /** 0 for the first write of a version, and one more for each rewrite. */
  revision: number;
}

function formatFileName(version: number, revision: number): string {
  return revision === 0 ? `catalog-${version}.json` : `catalog-${version}-r${revision}.json`;
}

/** Newest first. */
function listCacheFiles(): CacheFile[] {
  return Paths.document
    .list()
    .flatMap(({ name }) => {
      const match = CACHE_FILE_PATTERN.exec(name);
      return match ? { name, version: Number(match[1]), revision: Number(match[2] ?? 0) } : [];
    })
    .sort((first, second) => second.version - first.version || second.revision - first.revision);
}

/** Takes a name, because `move` changes the URI of a `File` object. A failure is only logged. */
function deleteFile(name: string): void {
  try {
    const file = new File(Paths.document, name);
    if (file.exists) file.delete();
  } catch (error) {
    console.warn(`Cache file ${name} was not deleted: ${error}`);
  }
}

async function readCacheFile(name: string): Promise<CachedCatalog | null> {
  let text: string;
  try {
    text = await new File(Paths.document, name).text();
  } catch (error) {
    // The error may be transient, so the file is kept.
    console.warn(`Cache file ${name} was not read: ${error}`);
    return null;
  }

  try {
    return deserializeCatalog(text);
  } catch (error) {
    console.warn(`Cache file ${name} is corrupt: ${error}`);
    deleteFile(name);
    return null;
  }
}

async function readCatalog(): Promise<CachedCatalog | null> {
  try {
    for (const { name } of listCacheFiles()) {
      const cachedCatalog = await readCacheFile(name);
      if (cachedCatalog) return cachedCatalog;
    }
  } catch (error) {
    console.warn(`Cache files were not listed: ${error}`);
  }
  return null;
}

/**
 * expo-file-system cannot replace a file atomically: an overwriting `move` deletes its target
 * first. So the complete file moves to an unused name, and only then are older files deleted.
 */
async function writeCatalog(catalog: Catalog): Promise<void> {
  const supersededFiles = listCacheFiles().filter((file) => file.version <= catalog.version);
  const sameVersionFile = supersededFiles.find((file) => file.version === catalog.version);
  const revision = sameVersionFile ? sameVersionFile.revision + 1 : 0;

  try {
    const temporaryFile = new File(Paths.document, TEMPORARY_FILE_NAME);
    temporaryFile.write(serializeCatalog(catalog));
    await temporaryFile.move(new File(Paths.document, formatFileName(catalog.version, revision)));
  } catch (error) {
    deleteFile(TEMPORARY_FILE_NAME);
    throw error;
  }

  for (const { name } of supersededFiles) deleteFile(name);
}

/** Uses the document directory, because the system may purge the cache directory. */
export const fileCatalogCache: CatalogCache = { read: readCatalog, write: writeCatalog };

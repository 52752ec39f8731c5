import type { Catalog } from '@/types/catalog';

import { parseCatalog } from './parse-catalog';

/** Increment this whenever the output of `parseCatalog` changes. */
const SCHEMA_VERSION = 1;

export interface CachedCatalog {
  catalog: Catalog;
  /** Another release of the app wrote the cache, so the next refresh downloads the feed again. */
  hasOutdatedSchema: boolean;
}

export interface CatalogCache {
  /** Resolves `null` when there is no readable catalog. */
  read(): Promise<CachedCatalog | null>;
  /** A failed write rejects, and leaves a readable catalog if there was one. */
  write(catalog: Catalog): Promise<void>;
}

interface CacheContent {
  schemaVersion: number;
  catalog: Catalog;
}

export function serializeCatalog(catalog: Catalog): string {
  const content: CacheContent = { schemaVersion: SCHEMA_VERSION, catalog };
  return JSON.stringify(content);
}

/**
 * Throws if `text` is corrupt. A catalog in the current schema was validated before it was
 * written, and validating it again would delay every launch.
 */
export function deserializeCatalog(text: string): CachedCatalog {
  const { schemaVersion, catalog } = JSON.parse(text) as Partial<CacheContent>;
  if (!catalog) throw new Error('The cache content has no "catalog" field');

  return schemaVersion === SCHEMA_VERSION
    ? { catalog, hasOutdatedSchema: false }
    : { catalog: parseCatalog(catalog), hasOutdatedSchema: true };
}

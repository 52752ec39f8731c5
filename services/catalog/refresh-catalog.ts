import type { Catalog } from '@/types/catalog';

import type { CachedCatalog, CatalogCache } from './catalog-cache';
import { fetchCatalog, fetchCatalogMeta } from './feed-client';

export interface RefreshOptions {
  /** The URL under which `/catalog/meta.json` is served. */
  catalogUrl: string;
  cache: CatalogCache;
  /** The catalog that the app is showing. */
  current: CachedCatalog | null;
}

const pendingRefreshByCache = new WeakMap<CatalogCache, Promise<Catalog | null>>();

function shouldDownload(announcedVersion: number, current: CachedCatalog | null): boolean {
  if (current === null) return true;
  return current.hasOutdatedSchema
    ? announcedVersion >= current.catalog.version
    : announcedVersion > current.catalog.version;
}

async function runRefresh({ catalogUrl, cache, current }: RefreshOptions): Promise<Catalog | null> {
  try {
    const { version } = await fetchCatalogMeta(catalogUrl);
    if (!shouldDownload(version, current)) return null;

    const catalog = await fetchCatalog(catalogUrl, version);
    await cache.write(catalog).catch((error: unknown) => {
      console.warn(`Catalog version ${catalog.version} was not cached: ${error}`);
    });
    return catalog;
  } catch (error) {
    console.warn(`Catalog refresh failed: ${error}`);
    throw error;
  }
}

/**
 * Resolves the downloaded catalog, even if it could not be cached, or `null` if `current` is up to
 * date. Rejects on any feed fault, without changing the cache. A call made during another refresh
 * of the same cache shares its result.
 */
export function refreshCatalog(options: RefreshOptions): Promise<Catalog | null> {
  const { cache } = options;
  const pendingRefresh = pendingRefreshByCache.get(cache);
  if (pendingRefresh) return pendingRefresh;

  const refresh = runRefresh(options).finally(() => pendingRefreshByCache.delete(cache));
  pendingRefreshByCache.set(cache, refresh);
  return refresh;
}

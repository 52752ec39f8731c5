import {
  type CatalogCache,
  deserializeCatalog,
  serializeCatalog,
} from '@/services/catalog/catalog-cache';
import type { Catalog } from '@/types/catalog';

/** Holds the same text that the phone's cache holds in a file. */
export function createMemoryCatalogCache(initialCatalog?: Catalog): CatalogCache {
  let text = initialCatalog ? serializeCatalog(initialCatalog) : null;
  return {
    read: async () => (text === null ? null : deserializeCatalog(text)),
    write: async (catalog) => {
      text = serializeCatalog(catalog);
    },
  };
}

import {
  type CatalogCache,
  deserializeCatalog,
  serializeCatalog,
} from '@/services/catalog/catalog-cache';

const STORAGE_KEY = 'zwara.preview.catalog';

/** Lasts for the life of the tab, so a new tab is a first launch. */
export const previewCatalogCache: CatalogCache = {
  async read() {
    const text = sessionStorage.getItem(STORAGE_KEY);
    return text === null ? null : deserializeCatalog(text);
  },

  async write(catalog) {
    sessionStorage.setItem(STORAGE_KEY, serializeCatalog(catalog));
  },
};

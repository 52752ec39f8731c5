import { serializeCatalog } from '@/services/catalog/catalog-cache';
import type { Catalog } from '@/types/catalog';
import type { Language } from '@/types/language';

import type { Scene, Subjects } from './scene';

function serializeStore(state: object): string {
  return JSON.stringify({ version: 1, state });
}

function buildHistory({ topPlaces }: Subjects): Record<string, string> {
  const places = topPlaces.map(({ id }, index) => ({ placeId: id, savedAt: -index }));
  const views = topPlaces.map(({ id }, index) => ({ placeId: id, viewedAt: -index }));
  const queries = ['matcha', 'مچبوس', 'sushi salmiya'].map((text) => ({ text, at: 0 }));
  return {
    'zwara.saved': serializeStore({ places }),
    'zwara.recent': serializeStore({ views, queries }),
  };
}

function buildCache(scene: Scene, catalog: Catalog): Record<string, string> {
  if (!scene.cache) return {};
  const cachedCatalog = scene.cache === 'valid' ? catalog : ({} as Catalog);
  return { 'zwara.preview.catalog': serializeCatalog(cachedCatalog) };
}

/** A script that fills the page's storage as earlier use of the app would have. */
export function buildStorageScript(
  scene: Scene,
  subjects: Subjects,
  language: Language,
  catalogUrl: string,
): string {
  const localItems = {
    'zwara.prefs': serializeStore({ language }),
    'zwara.preview.direction': language === 'ar' ? 'rtl' : 'ltr',
    ...(scene.hasHistory && buildHistory(subjects)),
    ...scene.storage,
  };
  const sessionItems = {
    catalogUrl,
    location: 'granted',
    ...scene.settings,
    ...buildCache(scene, subjects.catalog),
  };
  return `Object.assign(localStorage, ${JSON.stringify(localItems)});
    Object.assign(sessionStorage, ${JSON.stringify(sessionItems)});`;
}

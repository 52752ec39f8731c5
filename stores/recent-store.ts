import { z } from 'zod';

import { normalizeText } from '@/utils/search';

import { createEntriesSchema, createPersistedStore } from './create-persisted-store';

const MAX_RECENT_VIEWS = 20;
const MAX_RECENT_QUERIES = 10;

const { useStore, hydrate, update } = createPersistedStore({
  storageKey: 'zwara.recent',
  version: 1,
  schema: z.object({
    views: createEntriesSchema(z.object({ placeId: z.string(), viewedAt: z.number() })).catch([]),
    queries: createEntriesSchema(z.object({ text: z.string(), at: z.number() })).catch([]),
  }),
  initialData: { views: [], queries: [] },
});

export { hydrate as hydrateRecentStore, useStore as useRecentStore };

export function recordView(placeId: string): Promise<boolean> {
  const view = { placeId, viewedAt: Date.now() };
  return update((data) => {
    const otherViews = data.views.filter((other) => other.placeId !== placeId);
    return { ...data, views: [view, ...otherViews].slice(0, MAX_RECENT_VIEWS) };
  });
}

export function removeRecentViews(shouldRemove: (placeId: string) => boolean): Promise<boolean> {
  return update((data) => ({
    ...data,
    views: data.views.filter(({ placeId }) => !shouldRemove(placeId)),
  }));
}

export function recordQuery(text: string): Promise<boolean> {
  const query = { text, at: Date.now() };
  return update((data) => {
    const otherQueries = data.queries.filter(
      (other) => normalizeText(other.text) !== normalizeText(text),
    );
    return { ...data, queries: [query, ...otherQueries].slice(0, MAX_RECENT_QUERIES) };
  });
}

export function clearRecentQueries(): Promise<boolean> {
  return update((data) => ({ ...data, queries: [] }));
}

import { z } from 'zod';

import { createEntriesSchema, createPersistedStore } from './create-persisted-store';

const savedPlaceSchema = z.object({ placeId: z.string(), savedAt: z.number() });

export type SavedPlace = z.infer<typeof savedPlaceSchema>;

const { useStore, hydrate, update } = createPersistedStore({
  storageKey: 'zwara.saved',
  version: 1,
  schema: z.object({ places: createEntriesSchema(savedPlaceSchema) }),
  initialData: { places: [] },
});

export { hydrate as hydrateSavedStore, useStore as useSavedStore };

/** Keeps the list newest first, so an undone removal returns to its index. */
export function addSavedPlace(entry: SavedPlace): Promise<boolean> {
  return update(({ places }) => ({
    places: [entry, ...places.filter(({ placeId }) => placeId !== entry.placeId)].sort(
      (a, b) => b.savedAt - a.savedAt,
    ),
  }));
}

export function removeSavedPlaces(shouldRemove: (placeId: string) => boolean): Promise<boolean> {
  return update(({ places }) => ({
    places: places.filter(({ placeId }) => !shouldRemove(placeId)),
  }));
}

/** Removes only what is loaded: after a failed read, the visitor has not seen the rest. */
export function removeAllSavedPlaces(): Promise<boolean> {
  const loadedPlaceIds = useStore.getState().data.places.map(({ placeId }) => placeId);
  return removeSavedPlaces((placeId) => loadedPlaceIds.includes(placeId));
}

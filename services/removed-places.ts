import { updatePrefs, usePrefsStore } from '@/stores/prefs-store';
import { removeRecentViews } from '@/stores/recent-store';
import { removeSavedPlaces } from '@/stores/saved-store';
import type { Catalog } from '@/types/catalog';

/**
 * Deletes the saved and recent entries for places that two successive versions both omit, so that
 * one mistaken version deletes nothing.
 */
export async function deleteRemovedPlaces(previous: Catalog, next: Catalog): Promise<void> {
  const { lastCatalogVersion = previous.version } = usePrefsStore.getState().data;
  await updatePrefs({ lastCatalogVersion: next.version });

  // A version after `previous` was shown but not cached, and the visitor may have saved from it.
  const hasSkippedVersion = previous.version < lastCatalogVersion;
  if (next.version <= previous.version || hasSkippedVersion) return;

  const listedPlaceIds = new Set([...previous.places, ...next.places].map((place) => place.id));
  const isRemoved = (placeId: string): boolean => !listedPlaceIds.has(placeId);
  await Promise.all([removeSavedPlaces(isRemoved), removeRecentViews(isRemoved)]);
}

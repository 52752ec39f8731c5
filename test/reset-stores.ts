import { focusManager, onlineManager } from '@tanstack/react-query';

import { useDialogStore } from '@/stores/dialog-store';
import { useFilterStore } from '@/stores/filter-store';
import { useLocationStore } from '@/stores/location-store';
import { useMessageStore } from '@/stores/message-store';
import { usePrefsStore } from '@/stores/prefs-store';
import { useRecentStore } from '@/stores/recent-store';
import { useReloadStore } from '@/stores/reload-store';
import { useSavedStore } from '@/stores/saved-store';

const STORES = [
  useDialogStore,
  useFilterStore,
  useLocationStore,
  useMessageStore,
  usePrefsStore,
  useRecentStore,
  useReloadStore,
  useSavedStore,
];

/** Discards what is in memory, as the end of the app's process does. AsyncStorage is kept. */
export function resetStores(): void {
  STORES.forEach((store) => store.setState(store.getInitialState() as never, true));
  focusManager.setFocused(undefined);
  onlineManager.setOnline(true);
}

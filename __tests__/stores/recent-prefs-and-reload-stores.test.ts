import AsyncStorage from '@react-native-async-storage/async-storage';

import { hydratePrefsStore, updatePrefs, usePrefsStore } from '@/stores/prefs-store';
import { hydrateRecentStore, recordView, useRecentStore } from '@/stores/recent-store';
import { consumeIgnoreInitialLinkFlag } from '@/stores/reload-store';
import { resetStores } from '@/test/reset-stores';
import { readViewedPlaceIds } from '@/test/stored-entries';

function storeState(storageKey: string, state: object): Promise<void> {
  return AsyncStorage.setItem(storageKey, JSON.stringify({ version: 1, state }));
}

beforeEach(async () => {
  resetStores();
  await AsyncStorage.clear();
});

describe('the recent store', () => {
  const view = { placeId: 'sidra', viewedAt: 1 };
  const query = { text: 'sushi', at: 1 };

  test('a view before hydration is added to the stored views', async () => {
    await storeState('zwara.recent', { views: [view], queries: [] });

    await recordView('bunn');

    expect(await readViewedPlaceIds()).toEqual(['bunn', 'sidra']);
  });

  test('corrupt entries do not cost the others', async () => {
    await storeState('zwara.recent', { views: [null, view], queries: [query, { text: 7 }] });

    await hydrateRecentStore();

    expect(useRecentStore.getState().data).toEqual({ views: [view], queries: [query] });
  });

  test('a corrupt list of queries does not cost the views', async () => {
    await storeState('zwara.recent', { views: [view], queries: null });

    await hydrateRecentStore();

    expect(useRecentStore.getState().data).toEqual({ views: [view], queries: [] });
  });
});

describe('the preferences', () => {
  test('an update before hydration keeps the other fields', async () => {
    await storeState('zwara.prefs', { language: 'ar' });

    await updatePrefs({ lastDistrictId: 'sharq' });

    expect(usePrefsStore.getState().data).toEqual({ language: 'ar', lastDistrictId: 'sharq' });
  });

  test('an unknown language does not cost the district', async () => {
    await storeState('zwara.prefs', { language: 'fr', lastDistrictId: 'sharq' });

    await hydratePrefsStore();

    expect(usePrefsStore.getState().data).toEqual({ language: 'system', lastDistrictId: 'sharq' });
  });
});

test('the flag that discards the launch link applies to one launch', async () => {
  await storeState('zwara.reload', { lastReloadLanguage: 'ar', shouldIgnoreInitialLink: true });
  expect(await consumeIgnoreInitialLinkFlag()).toBe(true);

  resetStores();

  expect(await consumeIgnoreInitialLinkFlag()).toBe(false);
});

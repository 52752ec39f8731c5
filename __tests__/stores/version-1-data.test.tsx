import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';

import { fileCatalogCache } from '@/services/catalog/file-catalog-cache';
import { usePrefsStore } from '@/stores/prefs-store';
import storage from '@/test/fixtures/version-1/async-storage.json';
import cacheContent from '@/test/fixtures/version-1/catalog-7.json';
import { getPlaceNames, openTab, press } from '@/test/interactions';
import { renderApp } from '@/test/render-app';

// The fixtures are what release 1.0 leaves on a phone. Every later release must open them, so when
// a format changes, add a migration and new fixtures, and leave these unchanged.

function launchOffline(initialUrl = '/') {
  new File(Paths.document, 'catalog-7.json').write(JSON.stringify(cacheContent));
  return renderApp({
    storage,
    initialUrl,
    feedAvailability: 'down',
    services: { catalogCache: fileCatalogCache },
  });
}

test('the saved places open', async () => {
  await launchOffline();

  await openTab('Saved');

  expect(getPlaceNames()).toEqual(['Bunn', 'Sidra']);
});

test('the recent views open', async () => {
  await launchOffline();

  expect(screen.getByLabelText('Recently viewed')).toHaveTextContent('Sidra');
});

test('the recent queries open', async () => {
  await launchOffline();

  await openTab('Search');

  expect(screen.getByRole('button', { name: /مجبوس/ })).toBeOnTheScreen();
});

test('the preferences open', async () => {
  await launchOffline();

  expect(usePrefsStore.getState().data).toEqual({ language: 'en', lastDistrictId: 'sharq' });
});

test('the flag of a reload still discards the launch link', async () => {
  await launchOffline('/place/sidra');

  expect(screen.getByText('Where to tonight?')).toBeOnTheScreen();
});

test('the cached catalog opens, with its hours and details', async () => {
  await launchOffline();

  await press(/^Sidra ·/);

  expect(screen.getByText('Home cooking in a courtyard.')).toBeOnTheScreen();
  expect(screen.getByText('6 pm – 2 am')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { buildCatalog, buildPlace } from '@/test/builders';
import { getPlaceNames, openTab, press } from '@/test/interactions';
import { renderApp } from '@/test/render-app';
import { buildSavedStorage } from '@/test/stored-entries';
import { swipeRow } from '@/test/swipe';

const catalog = buildCatalog({
  places: [
    buildPlace({ id: 'Sidra', nameAr: 'سدرة', collectionIds: ['date-night'] }),
    buildPlace({ id: 'Bunn', nameAr: 'بن', collectionIds: ['date-night'] }),
  ],
});
const storage = buildSavedStorage(['Bunn', 'Sidra']);

async function saveBothAndRestartOffline() {
  const app = await renderApp({ catalog });
  await press('Save Sidra');
  await press('Save Bunn');
  app.feed.availability = 'down';
  await app.relaunch();
  await openTab('Saved');
}

describe('after an offline restart', () => {
  test('both saved places appear in Saved', async () => {
    await saveBothAndRestartOffline();

    expect(screen.getByText('Offline – showing saved guide')).toBeOnTheScreen();
    expect(getPlaceNames()).toEqual(['Bunn', 'Sidra']);
  });

  test('swiping one away leaves the other', async () => {
    await saveBothAndRestartOffline();

    await swipeRow(0, -200);

    expect(getPlaceNames()).toEqual(['Sidra']);
  });
});

test('a place that was swiped away stays removed after a restart', async () => {
  const app = await renderApp({ catalog, storage, initialUrl: '/saved' });
  await swipeRow(0, -200);

  await app.relaunch('/saved');

  expect(getPlaceNames()).toEqual(['Sidra']);
});

test('in Arabic, a swipe to the right removes the place', async () => {
  await renderApp({ catalog, storage, systemLanguage: 'ar', initialUrl: '/saved' });

  await swipeRow(0, 200);

  expect(getPlaceNames()).toEqual(['سدرة']);
});

test.each([
  { systemLanguage: 'en', translationX: 200, expectedNames: ['Bunn', 'Sidra'] },
  { systemLanguage: 'ar', translationX: -200, expectedNames: ['بن', 'سدرة'] },
] as const)(
  'a swipe towards the end of the line removes nothing in $systemLanguage',
  async ({ systemLanguage, translationX, expectedNames }) => {
    await renderApp({ catalog, storage, systemLanguage, initialUrl: '/saved' });

    await swipeRow(0, translationX);

    expect(getPlaceNames()).toEqual(expectedNames);
  },
);

test('a short swipe removes nothing', async () => {
  await renderApp({ catalog, storage, initialUrl: '/saved' });

  await swipeRow(0, -40);

  expect(getPlaceNames()).toEqual(['Bunn', 'Sidra']);
});

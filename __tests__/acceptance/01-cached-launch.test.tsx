import { screen } from '@testing-library/react-native';

import { buildCatalog, buildPlace } from '@/test/builders';
import { getPlaceNames } from '@/test/interactions';
import { renderApp } from '@/test/render-app';

const catalog = buildCatalog({
  places: [
    buildPlace({ id: 'Sidra', collectionIds: ['date-night'] }),
    buildPlace({ id: 'Bunn', categoryIds: ['cafes'] }),
  ],
});

test('a fresh install shows the category tiles', async () => {
  await renderApp({ catalog });

  expect(screen.getByRole('button', { name: 'Casual Dining' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cafes' })).toBeOnTheScreen();
});

test('a fresh install shows each collection with its places', async () => {
  await renderApp({ catalog });

  expect(screen.getByRole('heading', { name: 'Date night' })).toBeOnTheScreen();
  expect(getPlaceNames()).toEqual(['Sidra']);
});

test('a fresh install hides Recently viewed', async () => {
  await renderApp({ catalog });

  expect(screen.getByText('Where to tonight?')).toBeOnTheScreen();
  expect(screen.queryByText('Recently viewed')).not.toBeOnTheScreen();
});

test('the next launch shows Home from the cache without waiting for the feed', async () => {
  const app = await renderApp({ catalog });
  app.feed.availability = 'hanging';

  await app.relaunch();

  expect(getPlaceNames()).toEqual(['Sidra']);
});

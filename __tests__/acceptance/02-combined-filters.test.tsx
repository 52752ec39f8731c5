import { screen } from '@testing-library/react-native';

import { buildCatalog, buildPlace } from '@/test/builders';
import { getPlaceNames, press } from '@/test/interactions';
import { renderApp } from '@/test/render-app';

const catalog = buildCatalog({
  places: [
    buildPlace({ id: 'Both', categoryIds: ['cafes'], amenityIds: ['laptop', 'prayer'] }),
    buildPlace({ id: 'Laptop only', categoryIds: ['cafes'], amenityIds: ['laptop'] }),
    buildPlace({ id: 'Prayer only', categoryIds: ['cafes'], amenityIds: ['prayer'] }),
    buildPlace({ id: 'Restaurant', categoryIds: ['casual'], amenityIds: ['laptop', 'prayer'] }),
  ],
});

async function openCafeNeeds() {
  await renderApp({ catalog });
  await press('Cafes');
  await press('Needs');
}

test('every card has both chosen amenities', async () => {
  await openCafeNeeds();

  await press(/^Laptop friendly/, 'checkbox');
  await press(/^Prayer room/, 'checkbox');
  await press('Show 1 place');

  expect(getPlaceNames()).toEqual(['Both']);
});

test('the count drops with each amenity', async () => {
  await openCafeNeeds();
  expect(screen.getByText('Show 3 places')).toBeOnTheScreen();

  await press(/^Laptop friendly/, 'checkbox');
  expect(screen.getByText('Show 2 places')).toBeOnTheScreen();

  await press(/^Prayer room/, 'checkbox');
  expect(screen.getByText('Show 1 place')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { buildBranch, buildCatalog, buildDailyHours, buildPlace, SHARQ } from '@/test/builders';
import { installFakeExternalApps } from '@/test/fake-external-apps';
import { getPlaceNames, openTab, press } from '@/test/interactions';
import { renderApp } from '@/test/render-app';

const catalog = buildCatalog({
  places: [
    buildPlace({ id: 'Maki', bookable: true, cuisineIds: ['sushi'], rank: 1 }),
    buildPlace({ id: 'Dhow', bookable: true, cuisineIds: ['kuwaiti'], rank: 2 }),
    buildPlace({ id: 'Bunn', categoryIds: ['cafes'], rank: 3 }),
  ],
  branches: [
    buildBranch({ placeId: 'Maki', hours: buildDailyHours('08:00', '15:00') }),
    buildBranch({ placeId: 'Dhow', phone: '+96522220001' }),
    buildBranch({
      placeId: 'Dhow',
      districtId: 'sharq',
      ...SHARQ,
      phone: '+96522220002',
      hours: buildDailyHours('18:00', '23:00'),
    }),
  ],
});

async function chooseSushi() {
  await press('Cuisine');
  await press(/^Sushi/, 'checkbox');
  await press('Show 1 place');
}

test('a place with neither link nor phone keeps its row, without a button', async () => {
  await renderApp({ catalog, initialUrl: '/book' });

  expect(getPlaceNames()).toEqual(['Maki', 'Dhow']);
  expect(screen.queryByRole('button', { name: /: Maki$/ })).not.toBeOnTheScreen();
});

test('a mall is not listed', async () => {
  const places = [
    buildPlace({ id: 'Marina', kind: 'mall', bookable: true }),
    buildPlace({ id: 'Maki', bookable: true }),
  ];

  await renderApp({ catalog: buildCatalog({ places }), initialUrl: '/book' });

  expect(getPlaceNames()).toEqual(['Maki']);
});

test("Call to book asks a chain's branch, and dials it", async () => {
  const { openedUrls } = installFakeExternalApps();
  await renderApp({ catalog, initialUrl: '/book' });

  await press('Call to book: Dhow');
  await press('Salmiya', 'radio');
  await press('Call to book');

  expect(openedUrls).toEqual(['tel:+96522220001']);
});

test('the cuisine chip narrows the list', async () => {
  await renderApp({ catalog, initialUrl: '/book' });

  await chooseSushi();

  expect(getPlaceNames()).toEqual(['Maki']);
});

test('the time chip narrows the list', async () => {
  await renderApp({ catalog, initialUrl: '/book', time: '2027-01-07T20:00' });

  await press('Time');
  await press(/^Open now/, 'radio');
  await press('Show 1 place');

  expect(getPlaceNames()).toEqual(['Dhow']);
});

test('the area chip narrows the list', async () => {
  await renderApp({ catalog, initialUrl: '/book' });

  await press('Area');
  await press(/^Capital/);
  await press(/^Sharq/, 'checkbox');
  await press('Show 1 place');

  expect(getPlaceNames()).toEqual(['Dhow']);
});

test('the filters of Results do not apply', async () => {
  await renderApp({ catalog });
  await press('Cafes');
  await press('Back');

  await openTab('Book');

  expect(getPlaceNames()).toEqual(['Maki', 'Dhow']);
});

test('its filters do not apply to the Map', async () => {
  const { map } = await renderApp({ catalog, initialUrl: '/book' });
  await chooseSushi();

  await openTab('Map');

  expect(map.getProps().markers).toHaveLength(4);
});

test('a guide without bookable places says so', async () => {
  await renderApp({ initialUrl: '/book' });

  expect(screen.getByRole('heading', { name: 'No places take bookings yet' })).toBeOnTheScreen();
});

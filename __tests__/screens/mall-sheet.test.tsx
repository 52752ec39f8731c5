import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildBranch, buildCatalog, buildDailyHours, buildPlace } from '@/test/builders';
import { installFakeExternalApps } from '@/test/fake-external-apps';
import { getPlaceNames, openTab, press, typeQuery } from '@/test/interactions';
import { renderApp, type RenderAppOptions } from '@/test/render-app';

const RAMADAN = { nameEn: 'Ramadan', nameAr: 'رمضان', from: '2027-02-08', to: '2027-03-08' };

const catalog = buildCatalog({
  places: [
    buildPlace({ id: 'Marina', kind: 'mall' }),
    buildPlace({ id: 'Bunn', kind: 'cafe', categoryIds: ['cafes'], rank: 1 }),
    buildPlace({ id: 'Sidra', rank: 2 }),
  ],
  branches: [
    buildBranch({
      placeId: 'Marina',
      hours: buildDailyHours('10:00', '22:00'),
      specialHours: [{ ...RAMADAN, hours: buildDailyHours('19:00', '01:00') }],
    }),
    buildBranch({ id: 'bunn-1', placeId: 'Bunn', mallId: 'Marina', addressEn: 'Gate 1' }),
    buildBranch({ id: 'bunn-2', placeId: 'Bunn', mallId: 'Marina', addressEn: 'Floor 2' }),
    buildBranch({ placeId: 'Sidra', mallId: 'Marina' }),
  ],
});

async function openFromMap(options: RenderAppOptions = {}) {
  await renderApp({ catalog, initialUrl: '/map', ...options });
  await press('Marina, 2 places inside');
}

async function openFromMapAfterCafes() {
  await renderApp({ catalog });
  await press('Cafes');
  await press('Back');
  await openTab('Map');
  await press('Marina, 1 place inside');
}

test('a chain with two branches in the mall is counted and listed once', async () => {
  await openFromMap();

  expect(getPlaceNames()).toEqual(['Bunn', 'Sidra']);
});

test('a place shows its addresses inside the mall', async () => {
  await openFromMap();

  expect(screen.getByText('Cafe · Gate 1 / Floor 2')).toBeOnTheScreen();
});

test("the sheet shows the mall's status", async () => {
  await openFromMap({ time: '2027-01-07T20:00' });

  expect(screen.getByText('Open until 10 pm')).toBeOnTheScreen();
});

test('"All hours" shows the week', async () => {
  await openFromMap();

  await press('All hours');

  expect(screen.getAllByText('10 am – 10 pm')).toHaveLength(7);
});

test('special hours replace the week, and are named', async () => {
  await openFromMap({ time: '2027-02-17T20:00' });

  await press('All hours');

  expect(screen.getByText('Ramadan · until 8 Mar')).toBeOnTheScreen();
  expect(screen.getAllByText('7 pm – 1 am')).toHaveLength(7);
});

test('directions lead to the mall', async () => {
  const { openedUrls } = installFakeExternalApps();
  await openFromMap();

  await press('Directions to Marina');

  expect(openedUrls).toEqual([
    Platform.select({
      ios: 'https://maps.apple.com/?ll=29.333,48.076&q=Marina',
      android: 'geo:0,0?q=29.333,48.076(Marina)',
    }),
  ]);
});

test('under filters, the sheet lists the places that the badge counted', async () => {
  await openFromMapAfterCafes();

  expect(getPlaceNames()).toEqual(['Bunn']);
});

test('under filters, "Show all" lists the other places too', async () => {
  await openFromMapAfterCafes();

  await press('Show all 2');

  expect(getPlaceNames()).toEqual(['Bunn', 'Sidra']);
});

test('Back from a place returns to the sheet', async () => {
  await openFromMap();
  await press(/^Sidra ·/);

  await press('Back');

  expect(getPlaceNames()).toEqual(['Bunn', 'Sidra']);
});

test("the mall's suggestion in Search opens the sheet", async () => {
  await renderApp({ catalog, initialUrl: '/search' });
  await typeQuery('marina');

  await press('Marina');

  expect(screen.getByRole('heading', { name: '2 places inside' })).toBeOnTheScreen();
});

test('a branch in Place detail opens the sheet', async () => {
  await renderApp({ catalog, initialUrl: '/place/Sidra' });

  await press('What’s in Marina');

  expect(screen.getByRole('heading', { name: '2 places inside' })).toBeOnTheScreen();
});

test("the mall's link opens the sheet where no map can be drawn", async () => {
  await renderApp({ catalog, initialUrl: '/place/Marina', services: { MapView: null } });

  expect(getPlaceNames()).toEqual(['Bunn', 'Sidra']);
});

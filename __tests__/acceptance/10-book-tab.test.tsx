import { buildBranch, buildCatalog, buildPlace } from '@/test/builders';
import { installFakeExternalApps } from '@/test/fake-external-apps';
import { getPlaceNames, openTab, press } from '@/test/interactions';
import { renderApp } from '@/test/render-app';

const catalog = buildCatalog({
  places: [
    buildPlace({ id: 'Sidra', bookable: true, bookingUrl: 'https://tables.example/sidra' }),
    buildPlace({ id: 'Dhow', bookable: true, rank: 2 }),
    buildPlace({ id: 'Walk-in', bookable: false, bookingUrl: 'https://tables.example/walk-in' }),
  ],
  branches: [buildBranch({ placeId: 'Dhow', phone: '+96522223333' })],
});

beforeEach(async () => {
  await renderApp({ catalog });
  await openTab('Book');
});

test('only bookable places are listed', () => {
  expect(getPlaceNames()).toEqual(['Sidra', 'Dhow']);
});

test('a place with no booking link shows Call to book, which dials', async () => {
  const { openedUrls } = installFakeExternalApps();

  await press('Call to book: Dhow');

  expect(openedUrls).toEqual(['tel:+96522223333']);
});

test('Book opens the booking link in the in-app browser', async () => {
  const { browserUrls } = installFakeExternalApps();

  await press('Book: Sidra');

  expect(browserUrls).toEqual(['https://tables.example/sidra']);
});

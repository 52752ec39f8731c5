import { screen } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';

import { buildBranch, buildCatalog, buildPlace, FAHAHEEL, SHARQ } from '@/test/builders';
import { type FakeExternalAppsOptions, installFakeExternalApps } from '@/test/fake-external-apps';
import { press } from '@/test/interactions';
import { renderApp, type RenderAppOptions } from '@/test/render-app';
import { buildSavedStorage } from '@/test/stored-entries';

const catalog = buildCatalog({
  places: [
    buildPlace({
      id: 'salt',
      nameEn: 'Salt & Pepper (Marina)',
      nameAr: 'ملح & بن (شرق)',
      menuUrl: 'https://salt.example/menu?lang=en&table=1',
      bookable: true,
      bookingUrl: 'https://tables.example/salt',
    }),
    buildPlace({ id: 'kiosk', nameEn: 'Kiosk' }),
    buildPlace({ id: 'bunn', nameEn: 'Bunn', menuUrl: 'https://bunn.example/menu' }),
  ],
  branches: [
    buildBranch({
      placeId: 'salt',
      phone: '+96522223333',
      whatsapp: '+96599998888',
      addressEn: 'Gulf Road',
    }),
    buildBranch({ placeId: 'bunn', phone: '+96522220001', addressEn: 'Block 4' }),
    buildBranch({ placeId: 'bunn', districtId: 'sharq', ...SHARQ, phone: '+96522220002' }),
    buildBranch({ placeId: 'bunn', districtId: 'fahaheel', ...FAHAHEEL, whatsapp: '+96599990003' }),
  ],
});
const IN_SHARQ = { location: { permission: 'granted', position: SHARQ } } as const;

async function openPlace(slug: string, options: RenderAppOptions & FakeExternalAppsOptions = {}) {
  await renderApp({ catalog, initialUrl: `/place/${slug}`, ...options });
  return installFakeExternalApps(options);
}

beforeEach(() => {
  process.env.EXPO_PUBLIC_GUIDE_HOST = 'guide.example';
});

describe('a place with one branch', () => {
  test('Directions opens the system maps app with the English name', async () => {
    const { openedUrls } = await openPlace('salt');

    await press('Directions');

    expect(openedUrls).toEqual([
      Platform.select({
        ios: 'https://maps.apple.com/?ll=29.333,48.076&q=Salt%20%26%20Pepper%20%28Marina%29',
        android: 'geo:0,0?q=29.333,48.076(Salt%20%26%20Pepper%20%28Marina%29)',
      }),
    ]);
  });

  test('Directions opens the system maps app with the Arabic name', async () => {
    const { openedUrls } = await openPlace('salt', { systemLanguage: 'ar' });

    await press('الاتجاهات');

    const label = '%D9%85%D9%84%D8%AD%20%26%20%D8%A8%D9%86%20%28%D8%B4%D8%B1%D9%82%29';
    expect(openedUrls).toEqual([
      Platform.select({
        ios: `https://maps.apple.com/?ll=29.333,48.076&q=${label}`,
        android: `geo:0,0?q=29.333,48.076(${label})`,
      }),
    ]);
  });

  test.each([
    ['Call', 'tel:+96522223333'],
    ['WhatsApp', 'https://wa.me/96599998888'],
  ])('%s opens %s', async (action, expectedUrl) => {
    const { openedUrls } = await openPlace('salt');

    await press(action);

    expect(openedUrls).toEqual([expectedUrl]);
  });

  test.each([
    ['Menu', 'https://salt.example/menu?lang=en&table=1'],
    ['Book', 'https://tables.example/salt'],
  ])('%s shows %s in the in-app browser', async (action, expectedUrl) => {
    const { browserUrls } = await openPlace('salt');

    await press(action);

    expect(browserUrls).toEqual([expectedUrl]);
  });

  test('an action without data is hidden', async () => {
    await openPlace('kiosk');

    expect(screen.getByRole('button', { name: 'Directions' })).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /^(Menu|Call|WhatsApp|Book)/ })).toEqual([]);
  });
});

describe('a chain', () => {
  test('asks which branch before it opens anything', async () => {
    const { openedUrls } = await openPlace('bunn');

    await press('Directions');

    expect(screen.getByRole('heading', { name: 'Which branch?' })).toBeOnTheScreen();
    expect(openedUrls).toEqual([]);
  });

  test('lists only the branches that have the data', async () => {
    await openPlace('bunn');

    await press('WhatsApp');

    expect(screen.getByRole('radio')).toHaveTextContent(/^Fahaheel/);
  });

  test("shows each branch's address", async () => {
    await openPlace('bunn');

    await press('Call');

    expect(screen.getByRole('radio', { name: 'Salmiya' })).toHaveTextContent(/Block 4/);
  });

  test('preselects the nearest branch', async () => {
    await openPlace('bunn', IN_SHARQ);

    await press('Call');

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/^SharqNearest/);
  });

  test('preselects the branch that the screen was opened on', async () => {
    await openPlace('bunn?branchId=bunn-salmiya', IN_SHARQ);

    await press('Call');

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/^Salmiya/);
  });

  test('calls the chosen branch', async () => {
    const { openedUrls } = await openPlace('bunn', IN_SHARQ);
    await press('Call');

    await press('Salmiya', 'radio');
    await press('Call');

    expect(openedUrls).toEqual(['tel:+96522220001']);
  });

  test('opens its menu without asking', async () => {
    const { browserUrls } = await openPlace('bunn');

    await press('Menu');

    expect(browserUrls).toEqual(['https://bunn.example/menu']);
  });
});

describe('when a link does not open', () => {
  test('a missing WhatsApp offers Call, which dials', async () => {
    const { openedUrls } = await openPlace('salt', { unsupportedUrls: /^whatsapp:/ });

    await press('WhatsApp');
    expect(screen.getByText('WhatsApp isn’t available')).toBeOnTheScreen();

    await press('Call');
    expect(openedUrls).toEqual(['tel:+96522223333']);
  });

  test('the dialog hides the screen behind it from screen readers', async () => {
    await openPlace('salt', { unsupportedUrls: /^whatsapp:/ });

    await press('WhatsApp');

    expect(screen.queryByRole('button', { name: 'Menu' })).not.toBeOnTheScreen();
  });

  test('a failed call shows the number', async () => {
    await openPlace('salt', { unsupportedUrls: /^tel:/ });

    await press('Call');

    expect(screen.getByText('The number is \u2066+965 2222 3333\u2069.')).toBeOnTheScreen();
  });

  test('a missing maps app falls back to a web map', async () => {
    const { openedUrls } = await openPlace('salt', { unsupportedUrls: /^geo:|maps\.apple/ });

    await press('Directions');

    expect(openedUrls).toEqual(['https://www.google.com/maps/search/?api=1&query=29.333,48.076']);
  });

  test.each([
    ['Directions', 'Couldn’t open a maps app'],
    ['Menu', 'Couldn’t open the menu'],
    ['Book', 'Couldn’t open the booking page'],
  ])('%s says "%s" and gives the number', async (action, expectedTitle) => {
    await openPlace('salt', { unsupportedUrls: /./ });

    await press(action);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText(/\+965 2222 3333/)).toBeOnTheScreen();
  });

  test('a place without a number gets only the explanation', async () => {
    await openPlace('kiosk', { unsupportedUrls: /./ });

    await press('Directions');

    expect(screen.getByText(/^No app on this phone can open that link/)).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  test('a place sends its name, address and guide link', async () => {
    const { sharedMessages } = await openPlace('salt');

    await press('Share');

    expect(sharedMessages).toEqual([
      'Salt & Pepper (Marina)\nSalmiya · Gulf Road\nhttps://guide.example/place/salt',
    ]);
  });

  test('the saved list sends each place, and no address for a chain', async () => {
    const { sharedMessages } = installFakeExternalApps();
    const storage = buildSavedStorage(['kiosk', 'bunn']);
    await renderApp({ catalog, storage, initialUrl: '/saved' });

    await press('Share my saved places');

    expect(sharedMessages).toEqual([
      'My places on Zwara\n\n' +
        'Kiosk\nSalmiya\nhttps://guide.example/place/kiosk\n\n' +
        'Bunn\nhttps://guide.example/place/bunn',
    ]);
  });

  test('a failure is reported', async () => {
    await openPlace('salt');
    jest.mocked(Share.share).mockRejectedValue(new Error('No share sheet'));

    await press('Share');

    expect(screen.getByText('Couldn’t open sharing')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';

import { buildBranch, buildCatalog, buildPlace, SHARQ } from '@/test/builders';
import { advanceTime, flushUpdates } from '@/test/device';
import { getPlaceNames, press } from '@/test/interactions';
import {
  ICON_LAUNCH_URL,
  receiveLink,
  relaunchFromLink,
  renderAppFromLink,
} from '@/test/system-links';

const SIDRA_LINK = 'https://guide.example/place/sidra';
const FEED_TIMEOUT_MS = 10_000;

const sidra = buildPlace({ id: 'Sidra', slug: 'sidra', nameAr: 'سدرة' });
const catalog = buildCatalog({
  places: [
    sidra,
    buildPlace({ id: 'Al Bahar', slug: 'بحر', categoryIds: ['cafes'] }),
    buildPlace({ id: 'Marina', slug: 'marina', kind: 'mall' }),
  ],
  branches: [buildBranch({ placeId: 'Al Bahar', mallId: 'Marina', ...SHARQ })],
});

const LINKS = [
  [SIDRA_LINK, 'Sidra'],
  ['zwara://place/sidra', 'Sidra'],
  ['https://guide.example/ar/place/sidra/?utm_source=chat', 'Sidra'],
  ['https://guide.example/place/بحر', 'Al Bahar'],
  ['https://guide.example/place/%D8%A8%D8%AD%D8%B1', 'Al Bahar'],
  ['https://guide.example/place/%D8%A8%D8', 'Place not found'],
];

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

describe('a link that launches the app', () => {
  test.each(LINKS)('%s shows "%s"', async (url, expectedHeading) => {
    await renderAppFromLink(url, { catalog });

    expect(getHeading(expectedHeading)).toBeOnTheScreen();
  });

  test('has Home behind it', async () => {
    await renderAppFromLink(SIDRA_LINK, { catalog });

    await press('Back');

    expect(getHeading('Where to tonight?')).toBeOnTheScreen();
  });

  test.each([ICON_LAUNCH_URL, 'https://other.example/place/sidra', 'zwara://settings'])(
    '%s opens Home',
    async (url) => {
      await renderAppFromLink(url, { catalog });

      expect(getHeading('Where to tonight?')).toBeOnTheScreen();
    },
  );

  test('survives a failed first download', async () => {
    const app = await renderAppFromLink(SIDRA_LINK, { catalog, feedAvailability: 'down' });
    app.feed.availability = 'up';

    await press('Retry');

    expect(getHeading('Sidra')).toBeOnTheScreen();
  });

  test('to a mall opens the Mall sheet', async () => {
    await renderAppFromLink('https://guide.example/place/marina', { catalog });

    expect(getHeading('Marina')).toBeOnTheScreen();
    expect(getPlaceNames()).toEqual(['Al Bahar']);
  });
});

describe('a link that reaches the running app', () => {
  test.each(LINKS)('%s shows "%s"', async (url, expectedHeading) => {
    await renderAppFromLink(ICON_LAUNCH_URL, { catalog });

    await receiveLink(url);

    expect(getHeading(expectedHeading)).toBeOnTheScreen();
  });

  test('opens a place that the filters exclude', async () => {
    await renderAppFromLink(ICON_LAUNCH_URL, { catalog });
    await press('Cafes');

    await receiveLink(SIDRA_LINK);

    expect(getHeading('Sidra')).toBeOnTheScreen();
  });

  test('goes Back to the screen that it covered', async () => {
    await renderAppFromLink(ICON_LAUNCH_URL, { catalog });
    await press('Cafes');
    await receiveLink(SIDRA_LINK);

    await press('Back');

    expect(getPlaceNames()).toEqual(['Al Bahar']);
  });

  test('opens over another place', async () => {
    await renderAppFromLink('zwara://place/بحر', { catalog });

    await receiveLink(SIDRA_LINK);

    expect(getHeading('Sidra')).toBeOnTheScreen();
  });

  test('opens over a sheet', async () => {
    await renderAppFromLink(ICON_LAUNCH_URL, { catalog });
    await press('Tonight');

    await receiveLink(SIDRA_LINK);

    expect(getHeading('Sidra')).toBeOnTheScreen();
  });

  test('on the "Connect" screen opens once the guide has loaded', async () => {
    const app = await renderAppFromLink(ICON_LAUNCH_URL, { catalog, feedAvailability: 'down' });
    await receiveLink(SIDRA_LINK);
    app.feed.availability = 'up';

    await press('Retry');

    expect(getHeading('Sidra')).toBeOnTheScreen();
  });
});

describe('a place that the cached guide lacks', () => {
  const cachedCatalog = buildCatalog({ version: 1, places: [buildPlace({ id: 'Bunn' })] });

  test('opens when the refresh brings it', async () => {
    const newerCatalog = buildCatalog({ version: 2, places: [sidra] });

    await renderAppFromLink(SIDRA_LINK, { catalog: newerCatalog, cachedCatalog });

    expect(getHeading('Sidra')).toBeOnTheScreen();
  });

  test('is "not found" only after the running refresh has ended', async () => {
    await renderAppFromLink(SIDRA_LINK, { cachedCatalog, feedAvailability: 'hanging' });
    expect(screen.queryByText('Place not found')).not.toBeOnTheScreen();

    await advanceTime(FEED_TIMEOUT_MS);
    await flushUpdates();

    expect(getHeading('Place not found')).toBeOnTheScreen();
  });
});

describe('a reload, to which the system hands the launch link again', () => {
  async function reloadForArabic() {
    const app = await renderAppFromLink(SIDRA_LINK, { catalog });
    await press('Back');
    await press('Settings');
    await press('العربية', 'radio');
    await relaunchFromLink(app, SIDRA_LINK);
    return app;
  }

  test('opens Home after a language change in Settings', async () => {
    await reloadForArabic();

    expect(screen.getByRole('tab', { name: 'الرئيسية', selected: true })).toBeOnTheScreen();
  });

  test('does not affect the next launch from a link', async () => {
    const app = await reloadForArabic();

    await relaunchFromLink(app, SIDRA_LINK);

    expect(getHeading('سدرة')).toBeOnTheScreen();
  });

  test('keeps the link when it happens at startup', async () => {
    const storage = { 'zwara.prefs': JSON.stringify({ version: 1, state: { language: 'ar' } }) };
    const app = await renderAppFromLink(SIDRA_LINK, { catalog, storage });
    expect(app.direction.reload).toHaveBeenCalledTimes(1);

    await relaunchFromLink(app, SIDRA_LINK);

    expect(getHeading('سدرة')).toBeOnTheScreen();
  });
});

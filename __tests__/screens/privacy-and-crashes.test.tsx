import NetInfo from '@react-native-community/netinfo';
import * as Sentry from '@sentry/react-native';
import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Text } from 'react-native';

import { buildCatalog, buildPlace } from '@/test/builders';
import { getPlaceNames, openTab, press, submitQuery } from '@/test/interactions';
import { renderApp } from '@/test/render-app';
import { buildSavedStorage } from '@/test/stored-entries';

jest.mock('@sentry/react-native', () => ({ captureException: jest.fn() }));

const COVER_URL = 'https://photos.example/sidra.jpg';
const catalog = buildCatalog({
  places: [buildPlace({ id: 'Sidra', bookable: true, photos: [COVER_URL] })],
});

describe('a walk through the app', () => {
  const connect = jest.fn();

  /** Locates, searches, views and saves a place, then opens every other screen. */
  async function visitAllScreens() {
    const app = await renderApp({ catalog, location: { permission: 'granted' } });
    await openTab('Search');
    await submitQuery('sidra');
    await press(/^Sidra ·/);
    await press('Save Sidra');
    await press('Back');
    await press('Back');
    for (const tab of ['Map', 'Book', 'Saved', 'Home']) await openTab(tab);
    await press('Settings');
    await press('Privacy');
    return app;
  }

  beforeEach(() => {
    Object.assign(globalThis, { XMLHttpRequest: connect, WebSocket: connect });
    jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
  });

  test('requests only the feed', async () => {
    const { feed } = await visitAllScreens();

    expect(feed.requestedUrls).toEqual([
      'https://feed.example/catalog/meta.json',
      'https://feed.example/catalog/catalog.json?v=1',
    ]);
    expect(connect).not.toHaveBeenCalled();
  });

  test("loads no image but the feed's photos", async () => {
    const renderImage = jest.spyOn(Image.prototype, 'render');

    await visitAllScreens();

    const renderedUrls = renderImage.mock.contexts.map(({ props }) => props.source);
    const prefetchedUrls = jest.mocked(Image.prefetch).mock.calls.map(([url]) => url);
    expect(new Set([...renderedUrls, ...prefetchedUrls])).toEqual(new Set([COVER_URL]));
  });
});

test("NetInfo's reachability request is off", async () => {
  await renderApp();

  const [configuration] = jest.mocked(NetInfo.configure).mock.calls[0];

  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

describe('a crash while rendering', () => {
  const error = new Error('The map failed');

  async function crashOnMap() {
    // React logs the error that the boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    const fault = { isActive: true };
    function MapView() {
      if (fault.isActive) throw error;
      return <Text>Recovered map</Text>;
    }
    await renderApp({ catalog, storage: buildSavedStorage(['Sidra']), services: { MapView } });
    await openTab('Map');
    return fault;
  }

  afterEach(() => jest.mocked(console.error).mockRestore());

  test('shows the crash screen', async () => {
    await crashOnMap();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  test('is reported once', async () => {
    jest.mocked(Sentry.captureException).mockClear();

    await crashOnMap();

    expect(jest.mocked(Sentry.captureException).mock.calls).toEqual([[error]]);
  });

  test('Retry brings the app back with its saved places', async () => {
    const fault = await crashOnMap();
    fault.isActive = false;

    await press('Retry');
    await openTab('Saved');

    expect(getPlaceNames()).toEqual(['Sidra']);
  });

  test('Retry leaves a screen that would crash again', async () => {
    await crashOnMap();

    await press('Retry');

    expect(screen.getByText('Where to tonight?')).toBeOnTheScreen();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildCatalog, buildPlace } from '@/test/builders';
import {
  advanceTime,
  flushUpdates,
  returnToForeground,
  setAppState,
  setConnected,
} from '@/test/device';
import { getPlaceNames, press } from '@/test/interactions';
import { renderApp } from '@/test/render-app';

const HOUR_MS = 3_600_000;
const CONNECT_TITLE = 'Connect to load the guide';
const OFFLINE_BANNER = 'Offline – showing saved guide';

function buildVersion(version: number, placeId: string) {
  return buildCatalog({
    version,
    places: [buildPlace({ id: placeId, collectionIds: ['date-night'] })],
  });
}

const oldCatalog = buildVersion(1, 'Old');
const newCatalog = buildVersion(2, 'New');

async function launchThenPublish() {
  const app = await renderApp({ catalog: oldCatalog });
  app.feed.catalog = newCatalog;
  return app;
}

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await flushUpdates();
}

describe('without a cache', () => {
  test('an unreachable feed asks to connect', async () => {
    await renderApp({ feedAvailability: 'down' });

    expect(screen.getByText(CONNECT_TITLE)).toBeOnTheScreen();
  });

  test('Retry loads the guide', async () => {
    const app = await renderApp({ catalog: oldCatalog, feedAvailability: 'down' });
    app.feed.availability = 'up';

    await press('Retry');

    expect(getPlaceNames()).toEqual(['Old']);
    expect(screen.queryByText(OFFLINE_BANNER)).not.toBeOnTheScreen();
  });

  test('a failed retry offers Retry again', async () => {
    await renderApp({ feedAvailability: 'down' });

    await press('Retry');

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('reconnection loads the guide without a tap', async () => {
    const app = await renderApp({ catalog: oldCatalog, feedAvailability: 'down' });
    await setConnected(false);
    app.feed.availability = 'up';

    await setConnected(true);

    expect(getPlaceNames()).toEqual(['Old']);
  });

  test('a hanging feed shows the loading state until the 10 s timeout', async () => {
    await renderApp({ feedAvailability: 'hanging' });

    await advanceTime(9900);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

    await advanceTime(200);
    expect(screen.getByText(CONNECT_TITLE)).toBeOnTheScreen();
  });
});

describe('the offline banner', () => {
  test('is absent when the feed answers', async () => {
    await renderApp({ catalog: oldCatalog, cachedCatalog: oldCatalog });

    expect(getPlaceNames()).toEqual(['Old']);
    expect(screen.queryByText(OFFLINE_BANNER)).not.toBeOnTheScreen();
  });

  test('appears over the cached guide when the feed is unreachable', async () => {
    await renderApp({ cachedCatalog: oldCatalog, feedAvailability: 'down' });

    expect(getPlaceNames()).toEqual(['Old']);
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });

  test('appears when a hanging feed times out', async () => {
    await renderApp({ cachedCatalog: oldCatalog, feedAvailability: 'hanging' });
    expect(screen.queryByText(OFFLINE_BANNER)).not.toBeOnTheScreen();

    await advanceTime(10_100);

    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });

  test('follows the connection', async () => {
    await renderApp();

    await setConnected(false);
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();

    await setConnected(true);
    expect(screen.queryByText(OFFLINE_BANNER)).not.toBeOnTheScreen();
  });

  test('appears on Results too', async () => {
    await renderApp({ cachedCatalog: oldCatalog, feedAvailability: 'down' });

    await press('Casual Dining');

    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });
});

describe('refresh', () => {
  test('launch replaces the guide and the cache with a newer version', async () => {
    const app = await renderApp({ catalog: newCatalog, cachedCatalog: oldCatalog });

    expect(getPlaceNames()).toEqual(['New']);
    expect((await app.cache.read())?.catalog.version).toBe(2);
  });

  test('launch requests only meta.json when the cache is current', async () => {
    const app = await renderApp({ catalog: oldCatalog, cachedCatalog: oldCatalog });

    expect(app.feed.requestedUrls).toEqual(['https://feed.example/catalog/meta.json']);
  });

  test('navigating makes no request', async () => {
    const app = await renderApp({ catalog: oldCatalog, cachedCatalog: oldCatalog });

    await press('Casual Dining');
    await press(/^Old/);

    expect(app.feed.requestedUrls).toHaveLength(1);
  });

  test('runs after 6 hours in the foreground, and not before', async () => {
    await launchThenPublish();

    await advanceTime(6 * HOUR_MS - 60_000);
    expect(getPlaceNames()).toEqual(['Old']);

    await advanceTime(120_000);
    expect(getPlaceNames()).toEqual(['New']);
  });

  test('runs on return from 6 hours in the background', async () => {
    await launchThenPublish();
    await setAppState('background');
    jest.setSystemTime(Date.now() + 6 * HOUR_MS);

    await setAppState('active');

    expect(getPlaceNames()).toEqual(['New']);
  });

  test('does not run on return from a short time in the background', async () => {
    await launchThenPublish();

    await returnToForeground();

    expect(getPlaceNames()).toEqual(['Old']);
  });

  test('runs on reconnection', async () => {
    await launchThenPublish();

    await setConnected(false);
    await setConnected(true);

    expect(getPlaceNames()).toEqual(['New']);
  });

  test('runs on a pull', async () => {
    await launchThenPublish();

    await pullToRefresh();

    expect(getPlaceNames()).toEqual(['New']);
  });

  test('a failed pull stops its spinner', async () => {
    const app = await renderApp();
    app.feed.availability = 'down';

    await pullToRefresh();

    expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
  });

  test('an invalid feed keeps the guide and the cache', async () => {
    const catalog = buildCatalog({
      version: 2,
      places: [buildPlace({ id: 'New', priceLevel: 9 })],
    });

    const app = await renderApp({ catalog, cachedCatalog: oldCatalog });

    expect(getPlaceNames()).toEqual(['Old']);
    expect((await app.cache.read())?.catalog.version).toBe(1);
  });
});

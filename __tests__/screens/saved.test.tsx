import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Image } from 'expo-image';

import { buildCatalog, buildPlace } from '@/test/builders';
import { flushUpdates, setConnected } from '@/test/device';
import { getPlaceNames, openTab, press } from '@/test/interactions';
import { type App, renderApp } from '@/test/render-app';
import {
  buildRecentStorage,
  buildSavedStorage,
  readSavedPlaceIds,
  readViewedPlaceIds,
} from '@/test/stored-entries';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

const PHOTOS = ['https://photos.example/cover.jpg', 'https://photos.example/terrace.jpg'];
const sidra = buildPlace({ id: 'Sidra', collectionIds: ['date-night'], photos: PHOTOS });
const bunn = buildPlace({ id: 'Bunn', collectionIds: ['date-night'] });
const dhow = buildPlace({ id: 'Dhow', collectionIds: ['date-night'] });
const catalog = buildCatalog({ places: [sidra, bunn, dhow] });

async function removeWithScreenReader(name: RegExp) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'remove' },
  });
  await flushUpdates();
}

function getRecentNames(): string[] {
  const row = within(screen.getByLabelText('Recently viewed'));
  return row.getAllByText(/./).map(({ props }) => props.children);
}

beforeEach(() => {
  jest.mocked(impactAsync).mockClear();
  jest.spyOn(Image, 'prefetch').mockReset().mockResolvedValue(true);
});

describe('saving', () => {
  test('an empty Saved tab says how to save', async () => {
    await renderApp({ catalog, initialUrl: '/saved' });

    expect(screen.getByText('Tap the heart on any place to save it')).toBeOnTheScreen();
  });

  test('the heart plays a haptic', async () => {
    await renderApp({ catalog });

    await press('Save Sidra');

    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  test('the heart in Place detail saves', async () => {
    await renderApp({ catalog, initialUrl: '/place/Sidra' });

    await press('Save Sidra');

    expect(await readSavedPlaceIds()).toEqual(['Sidra']);
  });

  test('the heart of a saved place removes it', async () => {
    await renderApp({ catalog, initialUrl: '/place/Sidra', storage: buildSavedStorage(['Sidra']) });

    await press('Remove Sidra from Saved');

    expect(await readSavedPlaceIds()).toEqual([]);
  });

  test('Saved lists the newest first', async () => {
    await renderApp({ catalog });

    await press('Save Bunn');
    await press('Save Sidra');
    await press('Save Dhow');
    await openTab('Saved');

    expect(getPlaceNames()).toEqual(['Dhow', 'Sidra', 'Bunn']);
  });

  test('a failed write is reported', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await renderApp({ catalog });
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

    await press('Save Sidra');

    expect(screen.getByText('Couldn’t keep that change on this phone')).toBeOnTheScreen();
  });

  test('an unreadable list is not shown as empty', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const storage = { 'zwara.saved': JSON.stringify({ version: 2, state: {} }) };

    await renderApp({ catalog, storage, initialUrl: '/saved' });

    expect(screen.getByText('Couldn’t open your saved places')).toBeOnTheScreen();
  });
});

describe('removing', () => {
  const storage = buildSavedStorage(['Dhow', 'Sidra', 'Bunn']);

  test('a screen reader removes a place without a swipe', async () => {
    await renderApp({ catalog, storage, initialUrl: '/saved' });

    await removeWithScreenReader(/^Sidra ·/);

    expect(getPlaceNames()).toEqual(['Dhow', 'Bunn']);
  });

  test('Undo returns the place to its index', async () => {
    await renderApp({ catalog, storage, initialUrl: '/saved' });
    await removeWithScreenReader(/^Sidra ·/);

    await press('Undo');

    expect(getPlaceNames()).toEqual(['Dhow', 'Sidra', 'Bunn']);
  });
});

describe('covers', () => {
  test('saving prefetches only the cover, to disk', async () => {
    await renderApp({ catalog });

    await press('Save Sidra');

    expect(jest.mocked(Image.prefetch).mock.calls).toEqual([[PHOTOS[0], 'disk']]);
  });

  test('a place saved offline is prefetched on reconnection', async () => {
    await renderApp({ catalog });
    await setConnected(false);
    await press('Save Sidra');
    expect(Image.prefetch).not.toHaveBeenCalled();

    await setConnected(true);

    expect(Image.prefetch).toHaveBeenCalledWith(PHOTOS[0], 'disk');
  });
});

describe('Recently viewed', () => {
  test('moves a place that is viewed again to the front', async () => {
    await renderApp({ catalog, storage: buildRecentStorage(['Bunn', 'Sidra']) });

    await press(/^Sidra ·/);
    await press('Back');

    expect(getRecentNames()).toEqual(['Sidra', 'Bunn']);
  });

  test('drops the oldest of 21 places', async () => {
    const ids = Array.from({ length: 20 }, (_, index) => `Stall ${20 - index}`);
    const places = [sidra, ...ids.map((id) => buildPlace({ id }))];
    await renderApp({ catalog: buildCatalog({ places }), storage: buildRecentStorage(ids) });

    await press(/^Sidra ·/);
    await press('Back');

    expect(getRecentNames()).toHaveLength(20);
    expect(getRecentNames().at(-1)).toBe('Stall 2');
  });

  test('leads to Place detail', async () => {
    await renderApp({ catalog, storage: buildRecentStorage(['Sidra']) });

    fireEvent.press(within(screen.getByLabelText('Recently viewed')).getByRole('button'));
    await flushUpdates();

    expect(screen.getByRole('heading', { name: 'Sidra' })).toBeOnTheScreen();
  });
});

describe('a place that leaves the guide', () => {
  const storage = {
    ...buildSavedStorage(['Sidra', 'Bunn']),
    ...buildRecentStorage(['Sidra', 'Bunn']),
  };

  async function publishAndRelaunch(app: App, version: number, places = [bunn]) {
    app.feed.catalog = buildCatalog({ version, places });
    await app.relaunch('/saved');
  }

  async function launchWithOneOmission() {
    const app = await renderApp({ catalog, storage });
    await publishAndRelaunch(app, 2);
    return app;
  }

  test('is hidden at once', async () => {
    await launchWithOneOmission();
    expect(getPlaceNames()).toEqual(['Bunn']);

    await openTab('Home');
    expect(getRecentNames()).toEqual(['Bunn']);
  });

  test('returns with the next version, however often one version omitted it', async () => {
    const app = await launchWithOneOmission();
    await app.relaunch();
    await app.relaunch();

    await publishAndRelaunch(app, 3, [sidra, bunn]);

    expect(getPlaceNames()).toEqual(['Sidra', 'Bunn']);
  });

  test('is deleted when a second version omits it', async () => {
    const app = await launchWithOneOmission();

    await publishAndRelaunch(app, 3);

    expect(await readSavedPlaceIds()).toEqual(['Bunn']);
    expect(await readViewedPlaceIds()).toEqual(['Bunn']);
  });

  test('is kept through a failed refresh', async () => {
    const app = await launchWithOneOmission();
    app.feed.availability = 'down';

    await publishAndRelaunch(app, 3);

    expect(await readSavedPlaceIds()).toEqual(['Sidra', 'Bunn']);
  });

  test('is kept through an invalid feed', async () => {
    const app = await launchWithOneOmission();

    await publishAndRelaunch(app, 3, []);

    expect(await readSavedPlaceIds()).toEqual(['Sidra', 'Bunn']);
  });

  test('is kept when it came with a version that could not be cached', async () => {
    const cachedCatalog = buildCatalog({ version: 1, places: [bunn] });
    const app = await renderApp({ catalog: cachedCatalog, storage });
    jest.spyOn(app.cache, 'write').mockRejectedValueOnce(new Error('No space left on device'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await publishAndRelaunch(app, 2, [sidra, bunn]);

    await publishAndRelaunch(app, 3);

    expect(await readSavedPlaceIds()).toEqual(['Sidra', 'Bunn']);
  });

  test('is kept when the first download after a lost cache omits it', async () => {
    await renderApp({ catalog: buildCatalog({ version: 2, places: [bunn] }), storage });

    expect(await readSavedPlaceIds()).toEqual(['Sidra', 'Bunn']);
  });
});

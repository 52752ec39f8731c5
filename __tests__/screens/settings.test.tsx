import { screen } from '@testing-library/react-native';
import Constants from 'expo-constants';

import { buildCatalog, buildPlace, SALMIYA } from '@/test/builders';
import { returnToForeground } from '@/test/device';
import { press } from '@/test/interactions';
import { renderApp, type RenderAppOptions } from '@/test/render-app';
import {
  buildRecentStorage,
  buildSavedStorage,
  readSavedPlaceIds,
  readViewedPlaceIds,
} from '@/test/stored-entries';

const catalog = buildCatalog({
  publishedAt: '2027-01-06T22:00:00Z',
  places: [buildPlace({ id: 'Sidra' }), buildPlace({ id: 'Bunn' })],
});
const storage = { ...buildSavedStorage(['Sidra', 'Bunn']), ...buildRecentStorage(['Bunn']) };

async function openSettings(options: RenderAppOptions = {}) {
  const app = await renderApp({ catalog, ...options });
  await press('Settings');
  return app;
}

test('the language follows the system at first', async () => {
  await openSettings();

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('System');
});

describe('location', () => {
  test('is asked for by "Allow location"', async () => {
    await openSettings();
    expect(screen.getByText('Not set')).toBeOnTheScreen();

    await press('Allow location');

    expect(screen.getByText('Allowed')).toBeOnTheScreen();
  });

  test.each([
    { status: 'Allowed', location: { permission: 'granted' } },
    { status: 'Approximate', location: { permission: 'granted', accuracyMeters: 3000 } },
    { status: 'Not allowed', location: { permission: 'denied' } },
  ] as const)('"$status" leads to the system settings', async ({ status, location }) => {
    const app = await openSettings({ location });
    expect(screen.getByText(status)).toBeOnTheScreen();

    await press('Open settings');

    expect(app.location.openSettings).toHaveBeenCalledTimes(1);
  });

  test('"Unavailable" can be tried again', async () => {
    const app = await openSettings({ location: { permission: 'granted', position: 'error' } });
    expect(screen.getByText('Unavailable')).toBeOnTheScreen();
    app.location.state.position = SALMIYA;

    await press('Try again');

    expect(screen.getByText('Allowed')).toBeOnTheScreen();
  });

  test('follows a change made in the system settings', async () => {
    const app = await openSettings({ location: { permission: 'denied' } });

    app.location.state.permission = 'granted';
    await returnToForeground();

    expect(screen.getByText('Allowed')).toBeOnTheScreen();
  });
});

describe('Clear recently viewed', () => {
  test('hides the row on Home', async () => {
    await openSettings({ storage });

    await press('Clear recently viewed');
    await press('Back');

    expect(screen.queryByRole('heading', { name: 'Recently viewed' })).not.toBeOnTheScreen();
  });

  test('deletes the views and keeps the saved places', async () => {
    await openSettings({ storage });

    await press('Clear recently viewed');

    expect(await readViewedPlaceIds()).toEqual([]);
    expect(await readSavedPlaceIds()).toEqual(['Sidra', 'Bunn']);
  });
});

describe('Delete all saved places', () => {
  test('deletes them after confirmation', async () => {
    await openSettings({ storage });

    await press('Delete all saved places');
    await press('Delete');

    expect(await readSavedPlaceIds()).toEqual([]);
  });

  test('deletes nothing when cancelled', async () => {
    await openSettings({ storage });

    await press('Delete all saved places');
    await press('Cancel');

    expect(await readSavedPlaceIds()).toEqual(['Sidra', 'Bunn']);
  });

  test('includes a hidden place that has left the guide', async () => {
    await openSettings({ storage: buildSavedStorage(['Sidra', 'Closed down']) });

    await press('Delete all saved places');
    await press('Delete');

    expect(await readSavedPlaceIds()).toEqual([]);
  });

  test('is disabled when nothing is saved', async () => {
    await openSettings();

    expect(screen.getByRole('button', { name: 'Delete all saved places' })).toBeDisabled();
  });
});

test("the guide's date is Kuwait's", async () => {
  await openSettings();

  expect(screen.getByText('7 Jan 2027')).toBeOnTheScreen();
});

test("the app's version is shown", async () => {
  Object.assign(Constants.expoConfig ?? {}, { version: '1.4.2' });

  await openSettings();

  expect(screen.getByText('1.4.2')).toBeOnTheScreen();
});

test('Privacy opens the Privacy screen', async () => {
  await openSettings();

  await press('Privacy');

  expect(screen.getByText('No account. No ads. No analytics.')).toBeOnTheScreen();
});

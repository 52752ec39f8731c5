import { fireEvent, screen } from '@testing-library/react-native';

import { buildBranch, buildCatalog, buildPlace, SALMIYA, SHARQ } from '@/test/builders';
import { advanceTime, flushUpdates, returnToForeground } from '@/test/device';
import type { FakeLocationState } from '@/test/fake-location-service';
import { getPlaceLabels, getPlaceNames, press } from '@/test/interactions';
import { renderApp } from '@/test/render-app';

const DESERT = { lat: 29.5, lng: 47.2 };
const CARD_WITHOUT_DISTANCE = 'Sidra · Restaurant · Sharq · Moderate';

const catalog = buildCatalog({
  places: [buildPlace({ id: 'Sidra' }), buildPlace({ id: 'Bunn', categoryIds: ['cafes'] })],
  branches: [
    buildBranch({ placeId: 'Sidra', districtId: 'sharq', ...SHARQ }),
    buildBranch({ placeId: 'Bunn', districtId: 'salmiya' }),
    buildBranch({ placeId: 'Bunn', districtId: 'jabriya' }),
  ],
});

function launchWithLocation(location: Partial<FakeLocationState>) {
  return renderApp({ catalog, location: { permission: 'granted', ...location } });
}

async function openResults(location: Partial<FakeLocationState>) {
  const app = await launchWithLocation(location);
  await press('Casual Dining');
  return app;
}

describe('browsing by area', () => {
  async function openAreaSheet() {
    const app = await renderApp({ catalog });
    await press('Choose area');
    return app;
  }

  test('a governorate counts a chain once', async () => {
    await openAreaSheet();

    expect(screen.getByRole('button', { name: 'Hawalli' })).toHaveTextContent(/1 place$/);
  });

  test.each([
    ['Capital', 'Sharq', ['Sidra']],
    ['Hawalli', 'All of Hawalli', ['Bunn']],
  ])('%s, then %s, opens %j', async (governorate, area, expectedNames) => {
    await openAreaSheet();

    await press(governorate);
    await press(area);

    expect(getPlaceNames()).toEqual(expectedNames);
  });

  test('the field finds a district by its name in the other language', async () => {
    await openAreaSheet();

    fireEvent.changeText(screen.getByRole('searchbox'), 'جابريه');
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'Jabriya' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Salmiya' })).not.toBeOnTheScreen();
  });

  test('the next launch names the last district, without "You\'re in"', async () => {
    const app = await openAreaSheet();
    await press('Capital');
    await press('Sharq');

    await app.relaunch();

    expect(screen.getByRole('button', { name: 'Sharq' })).toBeOnTheScreen();
  });
});

describe('the Home chip', () => {
  test.each<[string, Partial<FakeLocationState>, string]>([
    ["the geocoder's district first", { areaNames: ['Jabriya'] }, "You're in Jabriya"],
    ['the centroid after an unknown name', { areaNames: ['Block 4'] }, "You're in Salmiya"],
    ['the centroid after a geocoder error', { areaNames: 'error' }, "You're in Salmiya"],
    ['no district beyond 5 km', { position: DESERT }, 'Outside covered areas'],
    ['no district for an approximate position', { accuracyMeters: 3000 }, 'Choose area'],
    ['no district when denied', { permission: 'denied' }, 'Choose area'],
    ['no district when unavailable', { position: 'error' }, 'Choose area'],
  ])('names %s', async (_title, location, name) => {
    await launchWithLocation(location);

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('falls back to the centroid when the geocoder hangs', async () => {
    await launchWithLocation({ areaNames: 'hang' });

    await advanceTime(10_000);

    expect(screen.getByRole('button', { name: "You're in Salmiya" })).toBeOnTheScreen();
  });

  test('follows the visitor on return to the app', async () => {
    const app = await launchWithLocation({});
    app.location.state.position = SHARQ;

    await returnToForeground();

    expect(screen.getByRole('button', { name: "You're in Sharq" })).toBeOnTheScreen();
  });

  test("ignores the geocoder's late result for an earlier position", async () => {
    const app = await launchWithLocation({ areaNames: 'hang' });
    Object.assign(app.location.state, { position: SHARQ, areaNames: [] });
    await returnToForeground();

    await advanceTime(10_000);

    expect(screen.getByRole('button', { name: "You're in Sharq" })).toBeOnTheScreen();
  });

  test('sends the geocoder the position once, rounded to 3 decimals', async () => {
    const app = await launchWithLocation({ position: { lat: 29.33349, lng: 48.07551 } });

    await returnToForeground();

    expect(app.location.getAreaNames.mock.calls).toEqual([[{ lat: 29.333, lng: 48.076 }]]);
  });
});

describe('permission', () => {
  test('is not requested at launch, on Results or on return to the app', async () => {
    const app = await openResults({ permission: 'notAsked' });

    await returnToForeground();

    expect(app.location.requestPermission).not.toHaveBeenCalled();
  });

  test('is requested by Use my location', async () => {
    await launchWithLocation({ permission: 'notAsked' });

    await press('Choose area');
    await press('Use my location');

    expect(screen.getByRole('button', { name: "You're in Salmiya" })).toBeOnTheScreen();
  });

  test('a refusal of the Nearest order keeps the recommended one', async () => {
    await openResults({ permission: 'notAsked', answer: 'denied' });

    await press('Sort by: Recommended');
    await press('Nearest', 'radio');

    expect(screen.getByText('Distances need your location')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sort by: Recommended' })).toBeOnTheScreen();
  });

  test('granting it in the system settings takes effect on return', async () => {
    const app = await openResults({ permission: 'denied' });
    app.location.state.permission = 'granted';

    await returnToForeground();

    expect(getPlaceLabels()).toEqual([`${CARD_WITHOUT_DISTANCE} · 10.3 km`]);
    expect(screen.queryByText('Distances need your location')).not.toBeOnTheScreen();
  });

  test('revoking it in the system settings takes effect on return', async () => {
    const app = await openResults({});
    app.location.state.permission = 'denied';

    await returnToForeground();

    expect(getPlaceLabels()).toEqual([CARD_WITHOUT_DISTANCE]);
  });
});

describe('Results', () => {
  test.each<[string, Partial<FakeLocationState>, string]>([
    ['not asked', { permission: 'notAsked' }, CARD_WITHOUT_DISTANCE],
    ['granted', {}, `${CARD_WITHOUT_DISTANCE} · 10.3 km`],
    ['approximate', { accuracyMeters: 3000 }, `${CARD_WITHOUT_DISTANCE} · About 10.3 km`],
    ['unavailable', { position: 'error' }, CARD_WITHOUT_DISTANCE],
    ['hanging', { position: 'hang' }, CARD_WITHOUT_DISTANCE],
    ['granted and the geocoder hangs', { areaNames: 'hang' }, `${CARD_WITHOUT_DISTANCE} · 10.3 km`],
  ])('shows its card when location is %s', async (_title, location, expectedLabel) => {
    await openResults(location);

    expect(getPlaceLabels()).toEqual([expectedLabel]);
  });

  test('a hanging position times out', async () => {
    await openResults({ position: 'hang' });

    await advanceTime(10_000);

    expect(screen.getByText('Couldn’t find your location')).toBeOnTheScreen();
  });

  test('Retry reads the position again', async () => {
    const app = await openResults({ position: 'error' });
    app.location.state.position = SALMIYA;

    await press('Retry');

    expect(getPlaceLabels()).toEqual([`${CARD_WITHOUT_DISTANCE} · 10.3 km`]);
  });

  test('the timeout of an earlier request keeps a later position', async () => {
    const app = await openResults({ position: 'hang' });
    app.location.state.position = SALMIYA;
    await returnToForeground();

    await advanceTime(10_000);

    expect(getPlaceLabels()).toEqual([`${CARD_WITHOUT_DISTANCE} · 10.3 km`]);
  });

  test('the timeout of an earlier request keeps a later denial', async () => {
    const app = await openResults({ position: 'hang' });
    app.location.state.permission = 'denied';
    await returnToForeground();

    await advanceTime(10_000);

    expect(screen.getByText('Distances need your location')).toBeOnTheScreen();
  });
});

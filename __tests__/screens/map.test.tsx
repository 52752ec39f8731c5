import { act, screen } from '@testing-library/react-native';

import { buildBranch, buildCatalog, buildPlace, FAHAHEEL, SALMIYA, SHARQ } from '@/test/builders';
import { advanceTime, flushUpdates } from '@/test/device';
import { getPlaceNames, openTab, press } from '@/test/interactions';
import { type App, renderApp, type RenderAppOptions } from '@/test/render-app';

const catalog = buildCatalog({
  places: [
    buildPlace({ id: 'Bunn', kind: 'cafe', categoryIds: ['cafes'] }),
    buildPlace({ id: 'Sidra', amenityIds: ['valet'] }),
  ],
  branches: [
    buildBranch({ placeId: 'Bunn', ...SALMIYA }),
    buildBranch({ placeId: 'Bunn', districtId: 'sharq', ...SHARQ }),
    buildBranch({ placeId: 'Sidra', districtId: 'fahaheel', ...FAHAHEEL }),
  ],
});

function openMap(options: RenderAppOptions = {}) {
  return renderApp({ catalog, initialUrl: '/map', ...options });
}

async function openMapAfterCafes(options: RenderAppOptions = {}) {
  const app = await renderApp({ catalog, ...options });
  await press('Cafes');
  await press('Back');
  await openTab('Map');
  return app;
}

function getMarkerIds({ map }: App): string[] {
  return map.getProps().markers.map(({ id }) => id);
}

describe('pins', () => {
  test('each branch has one, of its kind', async () => {
    const { map } = await openMap();

    expect(map.getProps().markers).toMatchObject([
      { kind: 'cafe', ...SALMIYA },
      { kind: 'cafe', ...SHARQ },
      { kind: 'restaurant', ...FAHAHEEL },
    ]);
  });

  test('the preview card leads to the tapped branch, not the nearest', async () => {
    await openMap({ location: { permission: 'granted', position: SALMIYA } });

    await press('Bunn, Cafe, Sharq');
    await press(/^Bunn ·/);

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/^Sharq/);
  });

  test('a tap on the map closes the preview card', async () => {
    const { map } = await openMap();
    await press('Bunn, Cafe, Sharq');
    expect(getPlaceNames()).toEqual(['Bunn']);

    act(() => map.getProps().onMapPress());

    expect(getPlaceNames()).toEqual([]);
  });

  test('selecting one keeps the markers array', async () => {
    const { map } = await openMap();
    const { markers } = map.getProps();

    await press('Bunn, Cafe, Sharq');

    expect(map.getProps().markers).toBe(markers);
  });

  test('a tick of the clock keeps the markers array', async () => {
    const { map } = await openMap();
    const { markers } = map.getProps();

    await advanceTime(60_000);

    expect(map.getProps().markers).toBe(markers);
  });
});

describe('filters', () => {
  test('carry over from Results', async () => {
    const app = await openMapAfterCafes();

    expect(getMarkerIds(app)).toEqual(['Bunn-salmiya', 'Bunn-sharq']);
  });

  test('are ignored and applied again by the toggle', async () => {
    const app = await openMapAfterCafes();

    await press('Apply my filter', 'switch');
    expect(getMarkerIds(app)).toEqual(['Bunn-salmiya', 'Bunn-sharq', 'Sidra-fahaheel']);

    await press('Apply my filter', 'switch');
    expect(getMarkerIds(app)).toEqual(['Bunn-salmiya', 'Bunn-sharq']);
  });

  async function openMapWithNoMatch() {
    const app = await openMapAfterCafes();
    await press('Filters');
    await press(/^Open now/, 'radio');
    await press('No places match');
    return app;
  }

  test('that match nothing get a message', async () => {
    await openMapWithNoMatch();

    expect(screen.getByText('No places match')).toBeOnTheScreen();
  });

  test('that match nothing can be cleared from the last one', async () => {
    const app = await openMapWithNoMatch();

    await press('Clear last filter');

    expect(getMarkerIds(app)).toEqual(['Bunn-salmiya', 'Bunn-sharq']);
  });
});

describe('"Show on map"', () => {
  test('in Results fits the matching branches', async () => {
    const { map } = await renderApp({ catalog });
    await press('Casual Dining');

    await press('Show on map');

    expect(map.getProps().cameraTargets).toMatchObject([FAHAHEEL]);
  });

  test("in Place detail fits the place's branches", async () => {
    const { map } = await renderApp({ catalog, initialUrl: '/place/Bunn' });

    await press('Show on map');

    expect(map.getProps().cameraTargets).toMatchObject([SALMIYA, SHARQ]);
  });
});

describe('the locate button', () => {
  test('asks for permission, then shows and centers the position', async () => {
    const { map } = await openMap({ location: { position: SHARQ } });

    await press('Show my location');

    expect(map.getProps()).toMatchObject({ userPosition: SHARQ, cameraTargets: [SHARQ] });
  });

  test('offers the system settings after a denial', async () => {
    const { location } = await openMap({ location: { answer: 'denied' } });

    await press('Show my location');
    await press('Allow');

    expect(location.openSettings).toHaveBeenCalledTimes(1);
  });

  test('says when there is no position', async () => {
    await openMap({ location: { position: 'error' } });

    await press('Show my location');

    expect(screen.getByText('Couldn’t find your location')).toBeOnTheScreen();
  });
});

test('where no map can be drawn, the tab says so', async () => {
  await openMap({ services: { MapView: null } });

  expect(screen.getByText('The map isn’t available')).toBeOnTheScreen();
});

test('where no map can be drawn, the tab offers the list', async () => {
  await openMap({ services: { MapView: null } });

  await press('Browse all places');

  expect(getPlaceNames()).toEqual(['Bunn', 'Sidra']);
});

describe('branches at one coordinate', () => {
  const coincidentCatalog = buildCatalog({
    places: ['A', 'B', 'C', 'D', 'E'].map((id) => buildPlace({ id })),
    branches: ['D', 'E'].map((placeId) => buildBranch({ placeId, ...SHARQ })),
  });

  async function pressGroup({ map }: App, { lat }: typeof SHARQ) {
    const { markers, onCoincidentMarkersPress } = map.getProps();
    act(() => onCoincidentMarkersPress(markers.filter((marker) => marker.lat === lat)));
    await flushUpdates();
  }

  test('are both listed by a tap', async () => {
    const app = await openMap({ catalog: coincidentCatalog });

    await pressGroup(app, SHARQ);

    expect(getPlaceNames()).toEqual(['D', 'E']);
  });

  test('a second group lists exactly its own', async () => {
    const app = await openMap({ catalog: coincidentCatalog });
    await pressGroup(app, SALMIYA);
    expect(getPlaceNames()).toEqual(['A', 'B', 'C']);

    await pressGroup(app, SHARQ);

    expect(getPlaceNames()).toEqual(['D', 'E']);
  });
});

import { screen } from '@testing-library/react-native';

import { buildBranch, buildCatalog, buildPlace } from '@/test/builders';
import { getPlaceNames, openTab, press } from '@/test/interactions';
import { renderApp } from '@/test/render-app';

const placeIds = Array.from({ length: 12 }, (_, index) => `Stall ${index + 1}`);
const catalog = buildCatalog({
  places: [
    buildPlace({ id: 'Marina', kind: 'mall' }),
    ...placeIds.map((id, rank) => buildPlace({ id, rank })),
  ],
  branches: placeIds.map((placeId) => buildBranch({ placeId, mallId: 'Marina' })),
});

async function openMap() {
  const app = await renderApp({ catalog });
  await openTab('Map');
  return app;
}

test('a mall with 12 places is one badge that reads 12', async () => {
  const { map } = await openMap();

  expect(map.getProps().markers).toMatchObject([{ kind: 'mall', placeCount: 12 }]);
});

test('the badge opens a sheet that lists the 12 places', async () => {
  await openMap();

  await press('Marina, 12 places inside');

  expect(screen.getByRole('heading', { name: 'Marina' })).toBeOnTheScreen();
  expect(getPlaceNames()).toEqual(placeIds);
});

test('a place in the sheet opens Place detail', async () => {
  await openMap();
  await press('Marina, 12 places inside');

  await press(/^Stall 7 ·/);

  expect(screen.getByRole('heading', { name: 'Stall 7' })).toBeOnTheScreen();
});

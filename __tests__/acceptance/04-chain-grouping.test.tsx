import { screen, within } from '@testing-library/react-native';

import { buildBranch, buildCatalog, buildPlace, FAHAHEEL, SALMIYA, SHARQ } from '@/test/builders';
import { getPlaceLabels, press } from '@/test/interactions';
import { renderApp } from '@/test/render-app';

const catalog = buildCatalog({
  places: [buildPlace({ id: 'Bunn' })],
  branches: [
    buildBranch({ placeId: 'Bunn', districtId: 'fahaheel', ...FAHAHEEL }),
    buildBranch({ placeId: 'Bunn', districtId: 'sharq', ...SHARQ }),
    buildBranch({ placeId: 'Bunn', districtId: 'salmiya', ...SALMIYA }),
  ],
});

async function openResultsInSalmiya() {
  const position = { lat: 29.336, lng: 48.076 };
  await renderApp({ catalog, location: { permission: 'granted', position } });
  await press('Casual Dining');
}

test('a chain is one card, with the distance of its nearest branch', async () => {
  await openResultsInSalmiya();

  expect(getPlaceLabels()).toEqual(['Bunn · Restaurant · Salmiya · 3 branches · Moderate · 350 m']);
});

test('Place detail lists the three branches by distance', async () => {
  await openResultsInSalmiya();

  await press(/^Bunn/);

  const branchNames = screen
    .getAllByRole('radio')
    .map((row) => within(row).getAllByText(/./)[0].props.children);
  expect(branchNames).toEqual(['Salmiya', 'Sharq', 'Fahaheel']);
});

test('Place detail marks only the closest branch', async () => {
  await openResultsInSalmiya();

  await press(/^Bunn/);

  expect(screen.getByRole('radio', { name: 'Nearest' })).toHaveTextContent(/^Salmiya/);
});

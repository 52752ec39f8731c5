import { screen } from '@testing-library/react-native';

import { buildCatalog, buildPlace } from '@/test/builders';
import { getPlaceLabels, press } from '@/test/interactions';
import { renderApp } from '@/test/render-app';

const catalog = buildCatalog({ places: [buildPlace({ id: 'Sidra' })] });

async function openResultsWithLocationDenied() {
  const app = await renderApp({ catalog, location: { permission: 'denied' } });
  await press('Casual Dining');
  return app;
}

test('no card shows a distance', async () => {
  await openResultsWithLocationDenied();

  expect(getPlaceLabels()).toEqual(['Sidra · Restaurant · Salmiya · Moderate']);
  expect(screen.queryByText(/\d k?m$/)).not.toBeOnTheScreen();
});

test('the Nearest sort is disabled', async () => {
  await openResultsWithLocationDenied();

  await press('Sort by: Recommended');

  expect(screen.getByRole('radio', { name: 'Nearest' })).toBeDisabled();
});

test('a one-line prompt opens the system settings', async () => {
  const app = await openResultsWithLocationDenied();
  expect(screen.getByText('Distances need your location')).toBeOnTheScreen();

  await press('Allow');

  expect(app.location.openSettings).toHaveBeenCalledTimes(1);
});

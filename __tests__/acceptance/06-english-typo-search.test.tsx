import { screen } from '@testing-library/react-native';

import { buildBranch, buildCatalog, buildPlace, SHARQ } from '@/test/builders';
import { openTab, typeQuery } from '@/test/interactions';
import { renderApp } from '@/test/render-app';

const catalog = buildCatalog({
  places: [buildPlace({ id: 'Starbucks', kind: 'cafe' }), buildPlace({ id: 'Sidra' })],
  branches: [
    buildBranch({ placeId: 'Starbucks' }),
    buildBranch({ placeId: 'Starbucks', districtId: 'sharq', ...SHARQ }),
  ],
});

beforeEach(async () => {
  await renderApp({ catalog });
  await openTab('Search');
  await typeQuery('starbuks');
});

test('"starbuks" suggests the chain once, with its branch count', () => {
  expect(screen.getByRole('button', { name: 'Starbucks' })).toHaveTextContent(/Cafe · 2 branches/);
});

test('"starbuks" suggests no other place', () => {
  expect(screen.queryByText('Sidra')).not.toBeOnTheScreen();
});

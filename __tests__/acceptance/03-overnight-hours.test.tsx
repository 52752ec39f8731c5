import { screen } from '@testing-library/react-native';

import { buildBranch, buildCatalog, buildPlace, FRIDAY } from '@/test/builders';
import { getPlaceLabels, getPlaceNames, press } from '@/test/interactions';
import { renderApp } from '@/test/render-app';

const FRIDAY_11_PM = '2027-01-08T23:00';

const catalog = buildCatalog({
  places: [buildPlace({ id: 'Late' }), buildPlace({ id: 'Early' })],
  branches: [
    buildBranch({ placeId: 'Late', hours: [{ day: FRIDAY, open: '18:00', close: '02:00' }] }),
    buildBranch({ placeId: 'Early', hours: [{ day: FRIDAY, open: '18:00', close: '01:30' }] }),
  ],
});

async function chooseTwoAm() {
  await renderApp({ catalog, time: FRIDAY_11_PM });
  await press('Tonight');
  await press('2 am');
}

test('the 2 am option lists a place that closes at 2 am as open', async () => {
  await chooseTwoAm();

  expect(getPlaceLabels()).toEqual(['Late · Restaurant · Salmiya · Moderate · Open until 2 am']);
});

test('the place is not listed when the chosen time is 3 am', async () => {
  await chooseTwoAm();

  await press('Time: Open at 2 am');
  await press('3 am', 'radio');
  await press('No places match');

  expect(screen.getByText('No places match')).toBeOnTheScreen();
  expect(getPlaceNames()).toEqual([]);
});

test('the place is closed when the current time is 3 am', async () => {
  await renderApp({ catalog, time: '2027-01-09T03:00' });

  await press('Casual Dining');

  expect(getPlaceLabels()[0]).toBe(
    'Late · Restaurant · Salmiya · Moderate · Closed · opens Friday 6 pm',
  );
});

import { screen } from '@testing-library/react-native';

import { buildBranch, buildCatalog, buildDailyHours, buildPlace } from '@/test/builders';
import { advanceTime } from '@/test/device';
import { press } from '@/test/interactions';
import { renderApp } from '@/test/render-app';

const catalog = buildCatalog({
  places: [
    buildPlace({ id: 'Sidra', photos: ['https://feed.example/sidra.jpg'] }),
    buildPlace({ id: 'Dar', photos: ['https://feed.example/dar.jpg'] }),
    buildPlace({ id: 'Umi' }),
  ],
  branches: [
    buildBranch({ placeId: 'Sidra', hours: buildDailyHours('12:00', '21:01') }),
    buildBranch({ placeId: 'Dar', hours: buildDailyHours('12:00', '23:00') }),
    buildBranch({ placeId: 'Umi', hours: buildDailyHours('12:00', '23:00') }),
    buildBranch({ placeId: 'Umi', districtId: 'jabriya' }),
  ],
});

/**
 * The labels of the cards and hearts that render during `action`. An element gets a new props
 * object whenever its component renders.
 */
async function getRenderedLabels(action: () => Promise<void>): Promise<string[]> {
  const getProps = () => screen.getAllByLabelText(/Sidra|Dar|Umi/).map((element) => element.props);
  const previousProps = new Set(getProps());
  await action();
  return getProps()
    .filter((props) => !previousProps.has(props))
    .map((props) => props.accessibilityLabel.split(' · ')[0]);
}

async function openResults(time: string) {
  await renderApp({ catalog, time });
  await press('Casual Dining');
}

function advanceOneMinute() {
  return advanceTime(60_000);
}

test('a minute tick that changes no badge renders no card', async () => {
  await openResults('2027-01-07T18:00');

  expect(await getRenderedLabels(advanceOneMinute)).toEqual([]);
});

test('a minute tick renders only the card whose badge changes', async () => {
  await openResults('2027-01-07T20:00');

  expect(await getRenderedLabels(advanceOneMinute)).toEqual(['Sidra', 'Save Sidra']);
});

test('a minute tick under Open now renders no unchanged card', async () => {
  await openResults('2027-01-07T18:00');
  await press('Time');
  await press(/^Open now/, 'radio');
  await press('Show 3 places');

  expect(await getRenderedLabels(advanceOneMinute)).toEqual([]);
});

test('a minute tick on Home renders no unchanged card of Open near you', async () => {
  await renderApp({ catalog, time: '2027-01-07T18:00', location: { permission: 'granted' } });
  await advanceOneMinute();
  expect(screen.getByText('Open near you')).toBeOnTheScreen();

  expect(await getRenderedLabels(advanceOneMinute)).toEqual([]);
});

test('saving a place renders only its heart', async () => {
  await openResults('2027-01-07T18:00');

  expect(await getRenderedLabels(() => press('Save Dar'))).toEqual(['Remove Dar from Saved']);
});

import { screen, within } from '@testing-library/react-native';

import {
  buildBranch,
  buildCatalog,
  buildDailyHours,
  buildPlace,
  FAHAHEEL,
  SHARQ,
} from '@/test/builders';
import { advanceTime } from '@/test/device';
import { getPlaceLabels, getPlaceNames, press } from '@/test/interactions';
import { renderApp } from '@/test/render-app';

const catalog = buildCatalog({
  places: [
    buildPlace({ id: 'Far', rank: 1, collectionIds: ['date-night'] }),
    buildPlace({ id: 'Near', rank: 2, categoryIds: ['cafes'] }),
    buildPlace({ id: 'Shut', rank: 3 }),
  ],
  branches: [
    buildBranch({
      placeId: 'Far',
      districtId: 'fahaheel',
      ...FAHAHEEL,
      hours: buildDailyHours('12:00', '02:00'),
    }),
    buildBranch({
      placeId: 'Near',
      districtId: 'sharq',
      ...SHARQ,
      hours: buildDailyHours('12:00', '23:00'),
    }),
    buildBranch({ placeId: 'Shut', hours: buildDailyHours('07:00', '15:00') }),
  ],
});

function getCarouselNames(title: string): string[] {
  return within(screen.getByLabelText(title))
    .getAllByTestId('place-link')
    .map((link) => link.props.accessibilityLabel.split(' · ')[0]);
}

describe('tiles and collections', () => {
  test('a tile opens Results with its category', async () => {
    await renderApp({ catalog });

    await press('Casual Dining');

    expect(screen.getByRole('heading', { name: 'Casual Dining' })).toBeOnTheScreen();
    expect(getPlaceNames()).toEqual(['Far', 'Shut']);
  });

  test('a tile starts from empty filters', async () => {
    await renderApp({ catalog });
    await press('Casual Dining');
    await press('Time');
    await press(/^Open now/, 'radio');
    await press('Show 1 place');
    await press('Back');

    await press('Casual Dining');

    expect(getPlaceNames()).toEqual(['Far', 'Shut']);
  });

  test('a category without places has no tile', async () => {
    await renderApp();

    expect(screen.getByRole('button', { name: 'Casual Dining' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cafes' })).not.toBeOnTheScreen();
  });

  test('See all opens Results with the collection', async () => {
    await renderApp({ catalog });

    await press('See all: Date night');

    expect(screen.getByRole('heading', { name: 'Date night' })).toBeOnTheScreen();
    expect(getPlaceNames()).toEqual(['Far']);
  });

  test('the filters of Results do not affect Home', async () => {
    await renderApp({ catalog });

    await press('Cafes');
    await press('Back');

    expect(getCarouselNames('Date night')).toEqual(['Far']);
  });
});

test.each([
  ['08:00', 'Where’s breakfast?'],
  ['13:00', 'Where’s lunch?'],
  ['20:00', 'Where to tonight?'],
  ['01:00', 'Still hungry?'],
])('at %s in Kuwait, the headline is "%s"', async (time, headline) => {
  await renderApp({ time: `2027-01-07T${time}` });

  expect(screen.getByRole('heading', { name: headline })).toBeOnTheScreen();
});

describe('Open near you', () => {
  test('is absent without a position', async () => {
    await renderApp({ catalog });

    expect(screen.getByText('Date night')).toBeOnTheScreen();
    expect(screen.queryByText('Open near you')).not.toBeOnTheScreen();
  });

  test('lists the open places, nearest first', async () => {
    await renderApp({ catalog, location: { permission: 'granted' } });

    expect(getCarouselNames('Open near you')).toEqual(['Near', 'Far']);
  });

  test('drops a place when it closes', async () => {
    await renderApp({ catalog, time: '2027-01-07T22:59', location: { permission: 'granted' } });

    await advanceTime(60_000);

    expect(getCarouselNames('Open near you')).toEqual(['Far']);
  });

  test('is absent when nothing is open', async () => {
    await renderApp({ catalog, time: '2027-01-07T04:00', location: { permission: 'granted' } });

    expect(screen.getByText("You're in Salmiya")).toBeOnTheScreen();
    expect(screen.queryByText('Open near you')).not.toBeOnTheScreen();
  });

  test('See all opens the open places, nearest first', async () => {
    await renderApp({ catalog, location: { permission: 'granted' } });

    await press('See all: Open near you');

    expect(screen.getByRole('button', { name: 'Time: Open now' })).toBeOnTheScreen();
    expect(getPlaceNames()).toEqual(['Near', 'Far']);
  });
});

describe('the Tonight sheet', () => {
  async function openTonightSheet(time: string) {
    await renderApp({ catalog, time });
    await press('Tonight');
  }

  test.each([
    ['10 pm', 'Thursday', '2 places'],
    ['Midnight', 'Thursday night', '1 place'],
    ['2 am', 'Early Friday', '1 place'],
  ])('%s names its day, %s, and counts %s', async (name, day, count) => {
    await openTonightSheet('2027-01-07T20:00');

    const option = within(screen.getByRole('button', { name }));
    expect(option.getByText(day)).toBeOnTheScreen();
    expect(option.getByText(count)).toBeOnTheScreen();
  });

  test('10 pm is disabled once it has passed', async () => {
    await openTonightSheet('2027-01-07T22:01');

    expect(screen.getByRole('button', { name: '10 pm' })).toBeDisabled();
  });

  test('says Kuwait time on a phone in another zone', async () => {
    await openTonightSheet('2027-01-07T20:00');

    expect(screen.getByText(/Kuwait time$/)).toBeOnTheScreen();
  });

  test('cards describe the chosen time, not the current one', async () => {
    await openTonightSheet('2027-01-07T09:00');

    await press('Midnight');

    expect(getPlaceLabels()).toEqual(['Far · Restaurant · Fahaheel · Moderate · Open until 2 am']);
  });
});

import { screen } from '@testing-library/react-native';

import {
  buildBranch,
  buildCatalog,
  buildDailyHours,
  buildPlace,
  SATURDAY,
  SHARQ,
} from '@/test/builders';
import { advanceTime } from '@/test/device';
import { getPlaceLabels, getPlaceNames, press } from '@/test/interactions';
import { renderApp, type RenderAppOptions } from '@/test/render-app';

const catalog = buildCatalog({
  categories: [
    { id: 'casual', nameEn: 'Casual Dining', nameAr: '' },
    { id: 'cafes', nameEn: 'Cafes', nameAr: '', filterSet: ['amenity', 'time'] },
  ],
  places: [
    buildPlace({
      id: 'Sidra',
      rank: 1,
      cuisineIds: ['kuwaiti'],
      audiences: ['family'],
      amenityIds: ['valet'],
    }),
    buildPlace({ id: 'Umi', rank: 2, cuisineIds: ['sushi'], priceLevel: 4, smoking: 'outdoor' }),
    buildPlace({ id: 'Dar', rank: 3, cuisineIds: ['kuwaiti'], priceLevel: 1 }),
    buildPlace({ id: 'Bunn', rank: 4, categoryIds: ['cafes'], amenityIds: ['laptop'] }),
  ],
  branches: [
    buildBranch({
      placeId: 'Sidra',
      districtId: 'sharq',
      ...SHARQ,
      hours: buildDailyHours('12:00', '23:00'),
    }),
    buildBranch({ placeId: 'Umi', hours: [{ day: SATURDAY, open: '07:00', close: '10:00' }] }),
    buildBranch({ placeId: 'Dar', lat: 29.34 }),
  ],
});

async function openCasualDining(options: RenderAppOptions = {}) {
  await renderApp({ catalog, ...options });
  await press('Casual Dining');
}

async function chooseOptions(group: string, ...options: string[]) {
  await press(group);
  for (const option of options) await press(new RegExp(`^${option} ·`), 'checkbox');
  await press(/^(Show \d+ places?|No places match)$/);
}

function getChipLabels(): string[] {
  return screen
    .getAllByRole('button', { name: /^(Cuisine|Time|Price|Who’s coming|Needs|Area|Smoking)/ })
    .map((chip) => chip.props.accessibilityLabel);
}

describe('the filter bar', () => {
  test('has all five chips for a category without a filter set, cuisine first', async () => {
    await openCasualDining();

    expect(getChipLabels()).toEqual(['Cuisine', 'Time', 'Price', 'Who’s coming', 'Needs']);
  });

  test("has only the chips of the category's filter set", async () => {
    await renderApp({ catalog });

    await press('Cafes');

    expect(getChipLabels()).toEqual(['Time', 'Needs']);
  });

  test('a chip shows its values', async () => {
    await openCasualDining();

    await chooseOptions('Cuisine', 'Kuwaiti', 'Sushi');

    expect(getChipLabels()[0]).toBe('Cuisine: Kuwaiti +1');
  });

  test('a place has to match every chip', async () => {
    await openCasualDining();

    await chooseOptions('Cuisine', 'Kuwaiti');
    await chooseOptions('Price', 'Budget', 'Splurge');

    expect(getPlaceNames()).toEqual(['Dar']);
  });
});

describe('the sheets', () => {
  test('each option counts its places under the other filters', async () => {
    await openCasualDining();
    await chooseOptions('Price', 'Budget');

    await press('Cuisine');

    const labels = screen.getAllByRole('checkbox').map((chip) => chip.props.accessibilityLabel);
    expect(labels).toEqual(['Kuwaiti · 1 place', 'Sushi · 0 places', 'Italian · 0 places']);
  });

  test('the full sheet adds smoking', async () => {
    await openCasualDining();

    await chooseOptions('Filters', 'Smoking outdoors');

    expect(getPlaceNames()).toEqual(['Umi']);
  });

  async function openAreaSheet() {
    await openCasualDining();
    await press('Filters');
    await press('All of Kuwait');
  }

  test('the full sheet adds area', async () => {
    await openAreaSheet();

    await press('Capital');
    await press('Sharq', 'checkbox');
    await press('Show 1 place');

    expect(getPlaceNames()).toEqual(['Sidra']);
  });

  test('the area sheet hides the full sheet beneath it from screen readers', async () => {
    await openAreaSheet();

    expect(screen.getByRole('heading', { name: 'Area' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Filters' })).not.toBeOnTheScreen();
  });

  test('Clear all keeps the category', async () => {
    await openCasualDining();
    await chooseOptions('Cuisine', 'Sushi');

    await press('Filters');
    await press('Clear all');
    await press('Show 3 places');

    expect(getPlaceNames()).toEqual(['Sidra', 'Umi', 'Dar']);
  });
});

describe('the time filter', () => {
  async function openTimePicker(options?: RenderAppOptions) {
    await openCasualDining(options);
    await press('Time');
    await press('Open at…', 'radio');
  }

  test('Open now leaves out closed places and unknown hours', async () => {
    await openCasualDining();

    await press('Time');
    await press('Open now · 1 place', 'radio');
    await press('Show 1 place');

    expect(getPlaceNames()).toEqual(['Sidra']);
  });

  test('Open at takes a half hour on another day', async () => {
    await openTimePicker();

    await press('Saturday', 'radio');
    await press('Morning', 'radio');
    await press('8:30 am', 'radio');
    await press('Show 1 place');

    expect(getChipLabels()[1]).toBe('Time: Open Saturday 8:30 am');
    expect(getPlaceLabels()).toEqual(['Umi · Sushi · Salmiya · Splurge · Open until 10 am']);
  });

  test('Open at disables a time that has passed', async () => {
    await openTimePicker({ time: '2027-01-07T20:10' });

    expect(screen.getByRole('radio', { name: '8 pm' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: '8:30 pm' })).toBeEnabled();
  });

  test('a chosen time becomes Open now once it has passed', async () => {
    await openTimePicker({ time: '2027-01-07T20:29' });
    await press('8:30 pm', 'radio');
    await press('Show 1 place');

    await advanceTime(120_000);

    expect(getChipLabels()[1]).toBe('Time: Open now');
  });
});

describe('No places match', () => {
  async function chooseKuwaitiThenSplurge() {
    await openCasualDining();
    await chooseOptions('Cuisine', 'Kuwaiti');
    await chooseOptions('Price', 'Splurge');
  }

  test('says how many places clearing the last filter brings back', async () => {
    await chooseKuwaitiThenSplurge();

    expect(screen.getByText('No places match')).toBeOnTheScreen();
    expect(screen.getByText('Without Splurge there are 2 places.')).toBeOnTheScreen();
  });

  test('Clear last filter removes only the most recent selection', async () => {
    await chooseKuwaitiThenSplurge();

    await press('Clear last filter');

    expect(getPlaceNames()).toEqual(['Sidra', 'Dar']);
  });

  test('Clear last filter removes the preset last', async () => {
    await renderApp({ catalog });
    await press('Tonight');
    await press('2 am');

    await press('Clear last filter');

    expect(getPlaceNames()).toEqual(['Sidra', 'Umi', 'Dar', 'Bunn']);
  });
});

test.each([
  ['Recommended', ['Sidra', 'Umi', 'Dar']],
  ['Nearest', ['Umi', 'Dar', 'Sidra']],
  ['Name', ['Dar', 'Sidra', 'Umi']],
])('the %s order is %j', async (order, expectedNames) => {
  await openCasualDining({ location: { permission: 'granted' } });

  await press('Sort by: Recommended');
  await press(order, 'radio');

  expect(getPlaceNames()).toEqual(expectedNames);
});

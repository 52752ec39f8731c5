import { screen, within } from '@testing-library/react-native';

import {
  buildBranch,
  buildCatalog,
  buildDailyHours,
  buildPlace,
  FRIDAY,
  SATURDAY,
  SUNDAY,
} from '@/test/builders';
import { advanceTime, setAppState } from '@/test/device';
import { getPlaceLabels, getPlaceNames, openTab, press } from '@/test/interactions';
import { renderApp } from '@/test/render-app';
import type { Schedule } from '@/types/catalog';

const CARD = 'Sidra · Restaurant · Salmiya · Moderate';

function launch(schedule: Schedule, time: string, initialUrl?: string) {
  const catalog = buildCatalog({
    places: [buildPlace({ id: 'Sidra' })],
    branches: [buildBranch({ placeId: 'Sidra', ...schedule })],
  });
  return renderApp({ catalog, time, initialUrl });
}

async function openResults(schedule: Schedule, time: string) {
  const app = await launch(schedule, time);
  await press('Casual Dining');
  return app;
}

function openDetail(schedule: Schedule, time: string) {
  return launch(schedule, time, '/place/Sidra');
}

async function chooseOpenNow() {
  await press('Time');
  await press('Open now · 1 place', 'radio');
  await press('Show 1 place');
}

function getHoursRows(): string[][] {
  return screen.getAllByRole('listitem').map((row) =>
    within(row)
      .getAllByText(/./)
      .map((text) => text.props.children),
  );
}

describe('the weekly hours', () => {
  test('run from Saturday, with shifts in order and today marked', async () => {
    const hours = [
      { day: SUNDAY, open: '19:00', close: '23:00' },
      { day: SUNDAY, open: '12:00', close: '15:30' },
      { day: SATURDAY, open: '13:00', close: '01:00' },
    ];

    await openDetail({ hours }, '2027-01-10T17:00');

    expect(getHoursRows()).toEqual([
      ['Saturday', '1 pm – 1 am'],
      ['Sunday · today', '12 pm – 3:30 pm', '7 pm – 11 pm'],
      ['Monday', 'Closed'],
      ['Tuesday', 'Closed'],
      ['Wednesday', 'Closed'],
      ['Thursday', 'Closed'],
      ['Friday', 'Closed'],
    ]);
  });

  test('unknown hours read "Hours not listed", and never Closed', async () => {
    await openDetail({ hours: [] }, '2027-01-10T17:00');

    expect(screen.getAllByText('Hours not listed')).not.toHaveLength(0);
    expect(screen.queryByText(/Closed/)).not.toBeOnTheScreen();
  });
});

describe('on a phone in New York, where it is still Friday', () => {
  const schedule = { hours: [{ day: FRIDAY, open: '18:00', close: '02:00' }] };
  const time = '2027-01-09T01:30';

  test('the card is open', async () => {
    await openResults(schedule, time);

    expect(new Date().getDay()).toBe(FRIDAY);
    expect(getPlaceLabels()).toEqual([`${CARD} · Closes soon · 2 am`]);
  });

  test('Open now matches', async () => {
    await openResults(schedule, time);

    await chooseOpenNow();

    expect(getPlaceNames()).toEqual(['Sidra']);
  });

  test('Place detail is open', async () => {
    await openDetail(schedule, time);

    expect(screen.getAllByText('Closes soon · 2 am')).not.toHaveLength(0);
  });

  test('Saturday is today, in Kuwait time', async () => {
    await openDetail(schedule, time);

    expect(getHoursRows()[0]).toEqual(['Saturday · today', 'Closed']);
    expect(screen.getByText('Kuwait time')).toBeOnTheScreen();
  });
});

describe('a badge', () => {
  const schedule = { hours: buildDailyHours('07:00', '23:00') };

  test('changes at the closing minute', async () => {
    await openResults(schedule, '2027-01-07T22:59');

    await advanceTime(60_000);

    expect(getPlaceLabels()).toEqual([`${CARD} · Closed · opens 7 am`]);
  });

  test('changes on return to the app', async () => {
    await openResults(schedule, '2027-01-07T20:00');
    await setAppState('background');
    jest.setSystemTime(new Date('2027-01-07T23:30:00+03:00'));

    await setAppState('active');

    expect(getPlaceLabels()).toEqual([`${CARD} · Closed · opens 7 am`]);
  });
});

describe('special hours', () => {
  const schedule = {
    hours: buildDailyHours('07:00', '17:00'),
    specialHours: [
      {
        nameEn: 'Ramadan',
        nameAr: 'رمضان',
        from: '2027-02-08',
        to: '2027-03-09',
        hours: buildDailyHours('18:00', '03:00'),
      },
    ],
  };
  const RAMADAN_NOON = '2027-02-15T12:00';
  const RAMADAN_EVENING = '2027-02-15T20:00';

  test('set the next opening on a card', async () => {
    await openResults(schedule, RAMADAN_NOON);

    expect(getPlaceLabels()).toEqual([`${CARD} · Closed · opens 6 pm`]);
  });

  test('apply to Open now and its count', async () => {
    await openResults(schedule, RAMADAN_EVENING);

    await chooseOpenNow();

    expect(getPlaceLabels()).toEqual([`${CARD} · Open until 3 am`]);
  });

  test('apply to Tonight', async () => {
    await launch(schedule, RAMADAN_NOON);

    await press('Tonight');
    await press('2 am');

    expect(getPlaceLabels()).toEqual([`${CARD} · Open until 3 am`]);
  });

  test('apply to the filtered Map', async () => {
    const app = await openResults(schedule, RAMADAN_EVENING);
    await chooseOpenNow();

    await press('Show on map');

    expect(app.map.getProps().markers.map((marker) => marker.placeId)).toEqual(['Sidra']);
  });

  test('apply to the Mall sheet', async () => {
    const catalog = buildCatalog({
      places: [buildPlace({ id: 'Marina', kind: 'mall' }), buildPlace({ id: 'Sidra' })],
      branches: [
        buildBranch({ placeId: 'Marina', ...schedule }),
        buildBranch({ placeId: 'Sidra', mallId: 'Marina' }),
      ],
    });
    await renderApp({ catalog, time: RAMADAN_EVENING });

    await openTab('Map');
    await press(/^Marina/);

    expect(screen.getByText(/Open until 3 am/)).toBeOnTheScreen();
  });

  test('Place detail names the period and its last day', async () => {
    await openDetail(schedule, RAMADAN_NOON);

    expect(screen.getByText('Ramadan · until 9 Mar')).toBeOnTheScreen();
  });

  test('Place detail shows what applies on each of the coming seven days', async () => {
    await openDetail(schedule, '2027-03-08T12:00');

    expect(getHoursRows()).toEqual([
      ['Monday · today', '6 pm – 3 am'],
      ['Tuesday · 9 Mar', '6 pm – 3 am'],
      ['Wednesday · 10 Mar', '7 am – 5 pm'],
      ['Thursday · 11 Mar', '7 am – 5 pm'],
      ['Friday · 12 Mar', '7 am – 5 pm'],
      ['Saturday · 13 Mar', '7 am – 5 pm'],
      ['Sunday · 14 Mar', '7 am – 5 pm'],
    ]);
  });
});

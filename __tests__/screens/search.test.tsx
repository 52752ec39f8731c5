import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { buildBranch, buildCatalog, buildPlace, SHARQ } from '@/test/builders';
import { advanceTime } from '@/test/device';
import { getPlaceNames, openTab, press, submitQuery, typeQuery } from '@/test/interactions';
import { renderApp, type RenderAppOptions } from '@/test/render-app';
import { buildRecentStorage } from '@/test/stored-entries';

const catalog = buildCatalog({
  places: [
    buildPlace({ id: 'Maki', cuisineIds: ['sushi'], amenityIds: ['valet'], rank: 1 }),
    buildPlace({ id: 'Edo', cuisineIds: ['sushi'], collectionIds: ['date-night'], rank: 2 }),
    buildPlace({
      id: 'Bunn',
      categoryIds: ['cafes'],
      rank: 3,
      dishes: [{ nameEn: 'Luqaimat', nameAr: '' }],
    }),
  ],
  branches: [buildBranch({ placeId: 'Edo', districtId: 'sharq', ...SHARQ })],
});

function openSearch(options: RenderAppOptions = {}) {
  return renderApp({ catalog, initialUrl: '/search', ...options });
}

async function returnToEmptyField() {
  await press('Back');
  await press('Clear text');
}

describe('typing', () => {
  test('one character brings suggestions after 150 ms', async () => {
    await openSearch();

    fireEvent.changeText(screen.getByRole('searchbox'), 'm');
    await advanceTime(149);
    expect(screen.queryByText('Maki')).not.toBeOnTheScreen();

    await advanceTime(1);
    expect(screen.getByText('Maki')).toBeOnTheScreen();
  });

  test('each keystroke restarts the debounce', async () => {
    await openSearch();

    fireEvent.changeText(screen.getByRole('searchbox'), 'm');
    await advanceTime(100);
    fireEvent.changeText(screen.getByRole('searchbox'), 'ma');
    await advanceTime(100);

    expect(screen.queryByText('Maki')).not.toBeOnTheScreen();
  });

  test('at most 8 suggestions are shown', async () => {
    const places = Array.from({ length: 9 }, (_, index) => buildPlace({ id: `Grill ${index}` }));
    await openSearch({ catalog: buildCatalog({ places }) });

    await typeQuery('grill');

    expect(screen.getAllByText(/^Grill \d$/)).toHaveLength(8);
  });

  test('the field takes 100 characters', async () => {
    await openSearch();

    expect(screen.getByRole('searchbox')).toHaveProp('maxLength', 100);
  });
});

describe('a suggestion', () => {
  test('for a place opens Place detail', async () => {
    await openSearch();
    await typeQuery('mak');

    await press('Maki');

    expect(screen.getByRole('heading', { name: 'Maki' })).toBeOnTheScreen();
  });

  test.each([
    { query: 'sush', description: 'Cuisine · 2 places', expectedNames: ['Maki', 'Edo'] },
    { query: 'sharq', description: 'Area in Capital · 1 place', expectedNames: ['Edo'] },
    { query: 'cafes', description: 'Category · 1 place', expectedNames: ['Bunn'] },
    { query: 'date', description: 'Collection · 1 place', expectedNames: ['Edo'] },
    { query: 'valet', description: 'Amenity · 1 place', expectedNames: ['Maki'] },
  ])('"$description" opens its places', async ({ query, description, expectedNames }) => {
    await openSearch();
    await typeQuery(query);

    await press(description);

    expect(getPlaceNames()).toEqual(expectedNames);
  });

  test('that matched a dish names the dish', async () => {
    await openSearch();

    await typeQuery('luqaimat');

    expect(screen.getByRole('button', { name: 'Bunn' })).toHaveTextContent(/Serves Luqaimat/);
  });
});

describe('submitting', () => {
  test('opens Results with every match', async () => {
    await openSearch();

    await submitQuery('sushi');

    expect(getPlaceNames()).toEqual(['Maki', 'Edo']);
  });

  test('"sushi salmiya" finds sushi in Salmiya', async () => {
    await openSearch();

    await submitQuery('sushi salmiya');

    expect(getPlaceNames()).toEqual(['Maki']);
  });

  test('leaves the matches open to filters', async () => {
    await openSearch();
    await submitQuery('sushi');

    await press('Needs');
    await press(/^Valet parking/, 'checkbox');
    await press('Show 1 place');

    expect(getPlaceNames()).toEqual(['Maki']);
  });

  test('discards the filters of earlier Results', async () => {
    await renderApp({ catalog });
    await press('Cafes');
    await press('Back');
    await openTab('Search');

    await submitQuery('sushi');

    expect(getPlaceNames()).toEqual(['Maki', 'Edo']);
  });

  test('only spaces stays on Search', async () => {
    await openSearch();

    await submitQuery('   ');

    expect(screen.getByRole('heading', { name: 'Search' })).toBeOnTheScreen();
  });
});

describe('recent searches', () => {
  test('keep a submitted query across a restart', async () => {
    const app = await openSearch();
    await submitQuery('maki roll');

    await app.relaunch('/search');

    expect(screen.getByRole('button', { name: 'maki roll' })).toBeOnTheScreen();
  });

  test('keep the 10 newest, newest first', async () => {
    const texts = ['q10', 'q9', 'q8', 'q7', 'q6', 'q5', 'q4', 'q3', 'q2', 'q1'];
    await openSearch({ storage: buildRecentStorage([], texts) });

    await submitQuery('q11');
    await returnToEmptyField();

    const labels = screen.getAllByText(/^q\d+$/).map(({ props }) => props.children);
    expect(labels).toEqual(['q11', 'q10', 'q9', 'q8', 'q7', 'q6', 'q5', 'q4', 'q3', 'q2']);
  });

  test('hold a repeated query once', async () => {
    await openSearch({ storage: buildRecentStorage([], ['maki']) });

    await submitQuery('MAKI');
    await returnToEmptyField();

    expect(screen.getAllByText(/^maki$/i)).toHaveLength(1);
  });

  test('repeat a query on a tap', async () => {
    await openSearch({ storage: buildRecentStorage([], ['mak']) });

    await press('mak');
    await advanceTime(150);

    expect(screen.getByRole('button', { name: 'Maki' })).toBeOnTheScreen();
  });

  test('are cleared by their button', async () => {
    await openSearch({ storage: buildRecentStorage([], ['mak']) });

    await press('Clear recent searches');

    expect(screen.queryByText('Recent searches')).not.toBeOnTheScreen();
  });
});

test.each([
  { starter: 'Sushi', expectedNames: ['Maki', 'Edo'] },
  { starter: 'Sharq', expectedNames: ['Edo'] },
])('before typing, $starter opens its places', async ({ starter, expectedNames }) => {
  await openSearch();

  await press(starter);

  expect(getPlaceNames()).toEqual(expectedNames);
});

test('a query with no match says so', async () => {
  await openSearch();

  await typeQuery('xqzvw');

  expect(screen.getByText('Nothing for “xqzvw”')).toBeOnTheScreen();
});

test('a query with no match offers all places', async () => {
  await openSearch();
  await typeQuery('xqzvw');

  await press('Browse all places');

  expect(getPlaceNames()).toEqual(['Maki', 'Edo', 'Bunn']);
});

describe('the field', () => {
  const focus = jest.mocked(TextInput.prototype.focus);

  beforeEach(() => focus.mockClear());

  async function pressSearchPill() {
    await press('Places, cuisines, areas');
    await advanceTime(100);
  }

  test("is focused by each tap on Home's pill", async () => {
    await renderApp({ catalog });

    await pressSearchPill();
    await openTab('Home');
    await pressSearchPill();

    expect(focus).toHaveBeenCalledTimes(2);
  });

  test('is not focused again on the way back from Results', async () => {
    await renderApp({ catalog });
    await pressSearchPill();

    await submitQuery('sushi');
    await press('Back');

    expect(focus).toHaveBeenCalledTimes(1);
  });
});

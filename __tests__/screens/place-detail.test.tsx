import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildBranch, buildCatalog, buildDailyHours, buildPlace, SHARQ } from '@/test/builders';
import { getPlaceLabels, press } from '@/test/interactions';
import { renderApp, type RenderAppOptions } from '@/test/render-app';
import type { Branch, Place } from '@/types/catalog';

async function openSidra(
  placeFields: Partial<Place>,
  branches: Branch[] = [],
  options: RenderAppOptions = {},
) {
  const places = [buildPlace({ id: 'Sidra', ...placeFields })];
  const catalog = buildCatalog({ places, branches });
  await renderApp({ catalog, initialUrl: '/place/Sidra', ...options });
}

describe('the gallery', () => {
  const photos = [1, 2, 3].map((number) => `https://feed.example/${number}.jpg`);

  function scrollToPageFromLeft(pageIndex: number) {
    const contentOffset = { x: pageIndex * Dimensions.get('window').width, y: 0 };
    fireEvent.scroll(screen.getAllByTestId('photo-pager').at(-1)!, {
      nativeEvent: { contentOffset },
    });
  }

  test('counts the photo that is swiped to', async () => {
    await openSidra({ photos });

    scrollToPageFromLeft(2);

    expect(screen.getByText(/3 \/ 3/)).toBeOnTheScreen();
  });

  test('right to left, the leftmost page is the last photo', async () => {
    await openSidra({ photos }, [], { systemLanguage: 'ar' });
    expect(screen.getByText(/1 \/ 3/)).toBeOnTheScreen();

    scrollToPageFromLeft(0);

    expect(screen.getByText(/3 \/ 3/)).toBeOnTheScreen();
  });

  test('a tap opens the full-screen view on that photo', async () => {
    await openSidra({ photos });

    await press('Photo 2 of 3');

    expect(screen.getByText(/2 \/ 3/)).toBeOnTheScreen();
  });

  test('Close leaves the full-screen view', async () => {
    await openSidra({ photos });
    await press('Photo 1 of 3');

    await press('Close');

    expect(screen.getAllByTestId('photo-pager')).toHaveLength(1);
  });
});

describe('the facts', () => {
  test.each<[string, Partial<Place>, string]>([
    [
      'category and cuisines',
      { cuisineIds: ['kuwaiti', 'sushi'] },
      'Casual Dining · Kuwaiti, Sushi',
    ],
    ['description', { descEn: 'Home cooking.' }, 'Home cooking.'],
    ['verified date', { verifiedAt: '2026-12-01' }, 'Verified Dec 2026'],
    ['amenities', { amenityIds: ['valet'] }, 'Valet parking'],
    ['smoking policy', { smoking: 'outdoor' }, 'Smoking outdoors'],
    ['dishes', { dishes: [{ nameEn: 'Machboos', nameAr: 'مچبوس' }] }, 'Machboos'],
  ])('include the %s', async (_title, placeFields, expectedText) => {
    await openSidra(placeFields);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("include the branch's address, in the info card and under Location", async () => {
    await openSidra({}, [buildBranch({ placeId: 'Sidra', addressEn: 'Baghdad Street' })]);

    expect(screen.getAllByText('Baghdad Street')).toHaveLength(2);
  });

  test('a place without optional data has no empty section', async () => {
    await openSidra({ dishes: [] });

    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
    expect(headings).toEqual(['Sidra', 'Hours', 'Good to know', 'Location']);
  });
});

describe('branches', () => {
  const twoBranches = [
    buildBranch({
      placeId: 'Sidra',
      districtId: 'sharq',
      ...SHARQ,
      hours: buildDailyHours('07:00', '15:00'),
    }),
    buildBranch({ placeId: 'Sidra', hours: buildDailyHours('12:00', '23:00') }),
  ];
  const tenBranches = Array.from({ length: 10 }, (_, index) =>
    buildBranch({ id: `branch-${index}`, placeId: 'Sidra' }),
  );

  test('a link opens on the nearest branch', async () => {
    await openSidra({}, twoBranches, { location: { permission: 'granted', position: SHARQ } });

    expect(screen.getByRole('radio', { name: 'Sharq' })).toBeChecked();
  });

  test('a filtered card opens on the branch that it showed', async () => {
    const location = { permission: 'granted', position: SHARQ } as const;
    await openSidra({}, twoBranches, { location, initialUrl: '/' });
    await press('Tonight');
    await press('10 pm');

    await press(/^Sidra/);

    expect(screen.getByRole('radio', { name: 'Salmiya' })).toBeChecked();
  });

  test('without a position, a card has the branch count and is open if any branch is', async () => {
    await openSidra({}, twoBranches, { initialUrl: '/' });

    await press('Casual Dining');

    expect(getPlaceLabels()).toEqual([
      'Sidra · Restaurant · 2 branches · Moderate · Open until 11 pm',
    ]);
  });

  test('without a position, no branch is marked nearest', async () => {
    await openSidra({}, twoBranches);

    expect(screen.getAllByRole('radio')).toHaveLength(2);
    expect(screen.queryByText('Nearest')).not.toBeOnTheScreen();
  });

  test('the hours are those of the selected branch', async () => {
    await openSidra({}, twoBranches);

    await press('Sharq', 'radio');

    expect(screen.getAllByText('7 am – 3 pm')).toHaveLength(7);
  });

  test('a long list is collapsed until Show all', async () => {
    await openSidra({}, tenBranches);
    expect(screen.getAllByRole('radio')).toHaveLength(4);

    await press('Show all 10 branches');

    expect(screen.getAllByRole('radio')).toHaveLength(10);
  });
});

describe('Coffee and dessert nearby', () => {
  const hours = buildDailyHours('07:00', '23:00');
  const catalog = buildCatalog({
    places: [
      buildPlace({ id: 'Sidra' }),
      buildPlace({ id: 'Bunn', kind: 'cafe' }),
      buildPlace({ id: 'Halwa', kind: 'sweet' }),
    ],
    branches: [
      buildBranch({ placeId: 'Sidra', hours }),
      buildBranch({ placeId: 'Sidra', districtId: 'sharq', ...SHARQ, hours }),
      buildBranch({ placeId: 'Bunn', lat: 29.336, hours }),
      buildBranch({ placeId: 'Halwa', districtId: 'sharq', ...SHARQ, lat: 29.383, hours }),
    ],
  });

  test('lists a cafe with its distance from the restaurant', async () => {
    await renderApp({ catalog, initialUrl: '/place/Sidra' });

    expect(getPlaceLabels()).toEqual(['Bunn · Cafe · 350 m away · Moderate · Open until 11 pm']);
  });

  test('follows the selected branch', async () => {
    await renderApp({ catalog, initialUrl: '/place/Sidra' });

    await press('Sharq', 'radio');

    expect(getPlaceLabels()).toEqual(['Halwa · Sweets · 100 m away · Moderate · Open until 11 pm']);
  });

  test("is absent from a cafe's page", async () => {
    await renderApp({ catalog, initialUrl: '/place/Bunn' });

    expect(screen.getByRole('heading', { name: 'Bunn' })).toBeOnTheScreen();
    expect(screen.queryByText('Coffee and dessert nearby')).not.toBeOnTheScreen();
  });
});

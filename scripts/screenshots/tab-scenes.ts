import type { Scene, SceneContext } from './scene';

function createSearchScene(name: string, english: string, arabic: string): Scene {
  return {
    name,
    path: '/search',
    act: ({ page, language }) =>
      page.getByRole('searchbox').fill(language === 'ar' ? arabic : english),
  };
}

async function dragFirstSavedRow({ page, language, topPlace }: SceneContext): Promise<void> {
  const box = await page.getByTestId(`saved-${topPlace.id}`).boundingBox();
  if (!box) throw new Error(`The saved row of ${topPlace.id} is not visible`);
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + (language === 'ar' ? 140 : -140), y, { steps: 10 });
}

export const TAB_SCENES: Scene[] = [
  { name: 'search', path: '/search', hasHistory: true },
  createSearchScene('search-suggestions', 'sa', 'س'),
  createSearchScene('search-dish', 'machboos', 'مچبوس'),
  createSearchScene('search-no-match', 'qzxwv', 'ظظضضث'),
  { name: 'map', path: '/map' },
  {
    name: 'map-preview',
    path: '/map',
    async act({ page, t }) {
      const kindNames = [t('kinds.restaurant'), t('kinds.cafe'), t('kinds.fastfood')].join('|');
      const pinName = new RegExp(`${t('common.listSeparator')}(${kindNames})`);
      const pin = page.getByRole('button', { name: pinName }).first();
      const cluster = page.getByRole('button', { name: t('map.cluster', { places: '' }) }).first();
      // A marker can lie under a control, where a real click would not reach it.
      for (let zoomCount = 0; zoomCount < 10 && (await pin.count()) === 0; zoomCount += 1) {
        await cluster.dispatchEvent('click');
      }
      await pin.dispatchEvent('click');
    },
  },
  {
    name: 'map-filtered',
    path: '/',
    async act({ t, press }) {
      await press(t('tonight.title'));
      await press(t('tonight.times.midnight'));
      await press(t('place.showOnMap'));
    },
  },
  {
    name: 'map-no-match',
    path: '/search',
    async act({ page, t, press }) {
      await page.getByRole('searchbox').fill('qzxwv');
      await page.keyboard.press('Enter');
      await press(t('place.showOnMap'));
    },
  },
  {
    name: 'map-same-spot',
    // In the sample, the query finds only the two places that share a coordinate.
    path: ({ catalog }) =>
      catalog.places.some(({ id }) => id === 'warehouse-14') ? '/search' : undefined,
    async act({ page, t, press }) {
      await page.getByRole('searchbox').fill('outdoor shuwaikh industrial');
      await page.keyboard.press('Enter');
      await press(t('place.showOnMap'));
      await press(t('map.cluster', { places: '' }));
      await page.getByRole('heading', { name: t('map.sameSpot') }).waitFor();
    },
  },
  { name: 'map-unavailable', path: '/map', settings: { map: 'none' } },
  { name: 'book', path: '/book' },
  {
    name: 'book-filter',
    path: ({ catalog }) => (catalog.places.some(({ bookable }) => bookable) ? '/book' : undefined),
    act: ({ t, press }) => press(t('filters.groups.cuisine')),
  },
  { name: 'saved', path: '/saved', hasHistory: true, cache: 'valid', feed: 'failing' },
  { name: 'saved-swiping', path: '/saved', hasHistory: true, act: dragFirstSavedRow },
  {
    name: 'saved-undo',
    path: '/saved',
    hasHistory: true,
    async act(context) {
      await dragFirstSavedRow(context);
      await context.page.mouse.up();
      await context.page.getByRole('button', { name: context.t('common.undo') }).waitFor();
    },
  },
  { name: 'saved-unreadable', path: '/saved', storage: { 'zwara.saved': '{"version":999}' } },
  { name: 'saved-empty', path: '/saved' },
  { name: 'settings', path: '/settings', hasHistory: true },
  { name: 'settings-denied', path: '/settings', settings: { location: 'denied' } },
  {
    name: 'settings-delete',
    path: '/settings',
    hasHistory: true,
    act: ({ t, press }) => press(t('settings.deleteSaved')),
  },
  { name: 'privacy', path: '/privacy' },
];

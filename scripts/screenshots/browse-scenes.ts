import type { Scene, SceneContext } from './scene';

async function openTopCategory({ catalog, topPlace, getName, press }: SceneContext): Promise<void> {
  const category = catalog.categories.find(({ id }) => topPlace.categoryIds.includes(id));
  if (category) await press(getName(category));
}

/** The area chip's name varies, and it is the first button of Home. */
async function openAreaSheet({ press }: SceneContext): Promise<void> {
  await press('');
}

function createGroupSheetScene(group: 'cuisine' | 'time' | 'price'): Scene {
  return {
    name: `filter-${group}`,
    path: '/results',
    act: ({ t, press }) => press(t(`filters.groups.${group}`)),
  };
}

export const BROWSE_SCENES: Scene[] = [
  { name: 'home', path: '/', settings: { location: 'notAsked' } },
  { name: 'home-returning', path: '/', hasHistory: true },
  { name: 'home-scrolled', path: '/', hasHistory: true, act: ({ scrollDown }) => scrollDown(620) },
  { name: 'home-outside', path: '/', settings: { location: 'outside' } },
  { name: 'home-offline', path: '/', cache: 'valid', feed: 'failing' },
  { name: 'loading', path: '/', feed: 'hanging' },
  { name: 'connect', path: '/', feed: 'failing' },
  { name: 'crash', path: '/', cache: 'unusable', feed: 'failing' },
  { name: 'tonight', path: '/', act: ({ t, press }) => press(t('tonight.title')) },
  {
    name: 'tonight-late',
    path: '/',
    time: '2027-01-14T23:10:00+03:00',
    act: ({ t, press }) => press(t('tonight.title')),
  },
  ...['granted', 'notAsked', 'denied', 'approximate', 'unavailable'].map((location) => ({
    name: `areas-${location}`,
    path: '/',
    settings: { location },
    act: openAreaSheet,
  })),
  {
    name: 'areas-typed',
    path: '/',
    async act(context) {
      await openAreaSheet(context);
      await context.page.getByRole('searchbox').fill('sa');
    },
  },
  { name: 'results', path: '/', act: openTopCategory },
  ...['denied', 'approximate', 'unavailable'].map((location) => ({
    name: `results-${location}`,
    path: '/results',
    settings: { location },
  })),
  {
    name: 'results-tonight',
    path: '/',
    async act({ t, press }) {
      await press(t('tonight.title'));
      await press(t('tonight.times.twoAm'));
    },
  },
  {
    name: 'results-no-match',
    path: '/',
    async act({ t, press, page, catalog }) {
      await press(t('tonight.title'));
      await press(t('tonight.times.twoAm'));
      await press(t('filters.groups.price'));
      await press(t('price.levels.splurge'), 'checkbox');
      await page.mouse.click(10, 10);
      if (catalog.amenities.length === 0) return;
      await press(t('filters.groups.amenity'));
      await page.getByRole('checkbox').last().click();
      await page.mouse.click(10, 10);
    },
  },
  {
    name: 'sort',
    path: '/results',
    settings: { location: 'denied' },
    act: ({ t, press }) => press(t('sort.title')),
  },
  {
    name: 'filters',
    path: '/results?sheet=all',
    act: ({ t, press }) => press(t('filters.openNow'), 'radio'),
  },
  {
    name: 'filters-scrolled',
    path: '/results?sheet=all',
    act: ({ scrollDown }) => scrollDown(900),
  },
  {
    name: 'filter-area',
    path: '/results?sheet=all',
    async act({ t, press, catalog, getName }) {
      await press(t('area.title'));
      await press(catalog.governorates.map(getName)[0] ?? '');
      await press(t('area.allOf', { name: '' }), 'checkbox');
    },
  },
  createGroupSheetScene('cuisine'),
  createGroupSheetScene('time'),
  createGroupSheetScene('price'),
  {
    name: 'filter-open-at',
    path: '/results',
    async act({ t, press }) {
      await press(t('filters.groups.time'));
      await press(t('filters.openAt'), 'radio');
      await press(t('time.pm', { time: '11:30' }), 'radio');
    },
  },
  {
    name: 'filter-audience',
    path: ({ topPlace }) => (topPlace.audiences.length > 0 ? '/results' : undefined),
    act: ({ t, press }) => press(t('filters.groups.audience')),
  },
  {
    name: 'filter-needs',
    path: ({ catalog }) => (catalog.amenities.length > 0 ? '/results' : undefined),
    act: ({ t, press }) => press(t('filters.groups.amenity')),
  },
];

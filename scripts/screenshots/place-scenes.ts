import { getPlacePath } from '@/utils/guide-links';

import type { Scene, Subjects } from './scene';

const getTopPlacePath = ({ topPlace }: Subjects): string => getPlacePath(topPlace.slug);
const getChainPath = ({ largestChain }: Subjects): string => getPlacePath(largestChain.slug);

function getMallPath({ catalog }: Subjects): string | undefined {
  const mall = catalog.places.find(({ kind }) => kind === 'mall');
  return mall && getPlacePath(mall.slug);
}

export const PLACE_SCENES: Scene[] = [
  { name: 'place', path: getTopPlacePath, hasHistory: true },
  { name: 'place-hours', path: getTopPlacePath, act: ({ scrollDown }) => scrollDown(560) },
  { name: 'place-end', path: getTopPlacePath, act: ({ scrollDown }) => scrollDown(5000) },
  {
    name: 'place-ramadan',
    path: getTopPlacePath,
    time: '2027-03-06T20:30:00+03:00',
    act: ({ scrollDown }) => scrollDown(560),
  },
  {
    name: 'place-hours-unknown',
    path: ({ catalog }) => {
      const placeId = catalog.branches.findLast(({ hours }) => hours.length === 0)?.placeId;
      const place = catalog.places.find(({ id }) => id === placeId);
      return place && getPlacePath(place.slug);
    },
    settings: { location: 'notAsked' },
  },
  { name: 'place-chain', path: getChainPath, act: ({ scrollDown }) => scrollDown(5000) },
  {
    name: 'photo-viewer',
    path: (subjects) =>
      subjects.topPlace.photos.length > 0 ? getTopPlacePath(subjects) : undefined,
    act: ({ t, press, topPlace }) =>
      press(t('place.photo', { number: 2, total: topPlace.photos.length })),
  },
  {
    name: 'branch-picker',
    path: getChainPath,
    act: ({ t, page }) =>
      page.getByRole('button', { name: t('actions.directions'), exact: true }).click(),
  },
  {
    name: 'action-failed',
    path: (subjects) => (subjects.topPlace.menuUrl ? getTopPlacePath(subjects) : undefined),
    async act({ t, press, page }) {
      await page.evaluate('window.open = () => { throw new Error("No browser"); }; undefined');
      await press(t('actions.menu'));
    },
  },
  { name: 'place-loading', path: '/place/no-such-place', cache: 'valid', feed: 'hanging' },
  { name: 'place-not-found', path: '/place/no-such-place' },
  { name: 'place-map', path: ({ largestChain }) => `/place-map?placeId=${largestChain.id}` },
  { name: 'mall', path: getMallPath },
  { name: 'mall-badge', path: getMallPath, act: ({ t, press }) => press(t('common.close')) },
  { name: 'mall-hours', path: getMallPath, act: ({ t, press }) => press(t('hours.all')) },
];

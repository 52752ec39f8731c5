import { buildSampleCatalog } from '@/dev/sample/build-sample-catalog';
import { BACKDROPS } from '@/dev/server/artwork/backdrops';
import { renderEmoji } from '@/dev/server/artwork/emoji';
import { PALETTES } from '@/dev/server/artwork/palettes';
import { SCENES } from '@/dev/server/artwork/scenes';

test('every emoji in a scene renders', async () => {
  const names = [...new Set(Object.values(SCENES).flat(2))];

  const results = await Promise.allSettled(names.map(renderEmoji));

  expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
});

test('no two covers have the same palette and backdrop', () => {
  const { places } = buildSampleCatalog(
    'http://localhost',
    ({ styleIndex }) => `/${styleIndex % PALETTES.length}/${styleIndex % BACKDROPS.length}`,
  );

  expect(new Set(places.map(({ photos }) => photos[0])).size).toBe(places.length);
});

import { availableParallelism } from 'node:os';
import path from 'node:path';

import { fetchCatalog } from '@/services/catalog/feed-client';
import type { Catalog } from '@/types/catalog';
import { buildCatalogIndex } from '@/utils/catalog-index';

import { runBrowserSession } from '../browser/session';
import { BROWSE_SCENES } from './browse-scenes';
import { captureShot, type Environment, type Shot } from './capture';
import { type Options, parseOptions } from './options';
import { PLACE_SCENES } from './place-scenes';
import type { Subjects } from './scene';
import { TAB_SCENES } from './tab-scenes';

const MAX_CONCURRENT_PAGES = 6;

function pickSubjects(catalog: Catalog): Subjects {
  const { listings } = buildCatalogIndex(catalog);
  const [topListing] = listings;
  if (!topListing) throw new Error('The catalog has only malls');
  return {
    catalog,
    topPlace: topListing.place,
    topPlaces: listings.slice(0, 5).map(({ place }) => place),
    largestChain: listings.reduce((a, b) => (b.branches.length > a.branches.length ? b : a)).place,
  };
}

function listShots(options: Options, subjects: Subjects): Shot[] {
  const scenes = [...BROWSE_SCENES, ...PLACE_SCENES, ...TAB_SCENES].filter(({ name }) =>
    new RegExp(options.only ?? '').test(name),
  );
  const variants = options.language.flatMap((language) =>
    options.scheme.flatMap((scheme) => options.width.map((width) => ({ language, scheme, width }))),
  );

  return scenes.flatMap((scene) => {
    const scenePath = typeof scene.path === 'string' ? scene.path : scene.path(subjects);
    if (scenePath === undefined) return [];
    return variants.map((variant) => {
      const directory = `${variant.language}-${variant.scheme}-${variant.width}`;
      const outputPath = path.join(options.output, directory, `${scene.name}.png`);
      return { ...variant, scene, path: scenePath, outputPath };
    });
  });
}

/** Returns the number of shots that failed. */
async function captureShots(shots: Shot[], environment: Environment): Promise<number> {
  const queue = [...shots];
  let failureCount = 0;

  async function runWorker(): Promise<void> {
    for (let shot = queue.shift(); shot; shot = queue.shift()) {
      const errors = await captureShot(shot, environment);
      if (errors.length === 0) continue;
      failureCount += 1;
      console.error(`${shot.outputPath}\n  ${errors.join('\n  ')}`);
    }
  }

  const workerCount = Math.min(availableParallelism() + 1, MAX_CONCURRENT_PAGES);
  await Promise.all(Array.from({ length: workerCount }, runWorker));
  return failureCount;
}

async function takeScreenshots(): Promise<void> {
  const options = parseOptions();
  const serverOptions = { feedDirectory: options.feed, photoDirectory: options.photos };

  await runBrowserSession(serverOptions, async (session) => {
    const subjects = pickSubjects(await fetchCatalog(session.catalogUrl, 0));
    const shots = listShots(options, subjects);
    const failureCount = await captureShots(shots, { ...session, subjects });
    console.log(`screenshots: ${shots.length - failureCount} passed, ${failureCount} failed`);
    if (failureCount > 0) process.exitCode = 1;
  });
}

takeScreenshots().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

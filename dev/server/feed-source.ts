import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { buildSampleCatalog, SAMPLE_META } from '../sample/build-sample-catalog';
import { getArtworkPath, type SampleImage } from '../sample/images';
import type { PhotoLibrary } from './photo-library';

export const FEED_PATHS = ['/catalog/meta.json', '/catalog/catalog.json'] as const;

export type FeedPath = (typeof FEED_PATHS)[number];

/** Returns the bytes of a feed file. `baseUrl` is the origin that the client requested. */
export type FeedSource = (feedPath: FeedPath, baseUrl: string) => Promise<Buffer>;

export function createSampleSource(photoLibrary?: PhotoLibrary): FeedSource {
  function getImagePath(image: SampleImage): string {
    const fileName = photoLibrary?.findFileName(image);
    return fileName ? `/photos/${fileName}` : getArtworkPath(image);
  }

  return async (feedPath, baseUrl) => {
    const content =
      feedPath === '/catalog/meta.json' ? SAMPLE_META : buildSampleCatalog(baseUrl, getImagePath);
    return Buffer.from(JSON.stringify(content));
  };
}

/** Reads the files on every request and does not validate them, so that a bad feed can be tried. */
export function createDirectorySource(feedDirectory: string): FeedSource {
  for (const feedPath of FEED_PATHS) {
    if (!existsSync(path.join(feedDirectory, feedPath))) {
      throw new Error(`Feed directory "${feedDirectory}" does not contain ${feedPath.slice(1)}`);
    }
  }
  return (feedPath) => readFile(path.join(feedDirectory, feedPath));
}

export function bumpVersion(feedFile: Buffer, increment: number): Buffer {
  if (increment === 0) return feedFile;
  const content: { version: number } = JSON.parse(new TextDecoder().decode(feedFile));
  return Buffer.from(JSON.stringify({ ...content, version: content.version + increment }));
}

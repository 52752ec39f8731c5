import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import type { SampleImage } from '../sample/images';

const PHOTO_FILE_PATTERN = /^(?<subject>[a-z-]+)-\d+\.jpe?g$/;

export interface PhotoLibrary {
  /** Returns undefined when no photograph has the image's subject. */
  findFileName(image: SampleImage): string | undefined;
  /** Returns undefined for a name that is not in the directory listing, such as `../x.jpg`. */
  readPhoto(fileName: string): Promise<Buffer | undefined>;
}

export async function loadPhotoLibrary(photoDirectory: string): Promise<PhotoLibrary> {
  const entryNames = await readdir(photoDirectory).catch((cause: unknown) => {
    throw new Error(`Photo directory "${photoDirectory}" is not a readable directory`, { cause });
  });
  const fileNames = entryNames.filter((name) => PHOTO_FILE_PATTERN.test(name)).sort();
  if (fileNames.length === 0) {
    throw new Error(`Photo directory "${photoDirectory}" has no file named <subject>-<number>.jpg`);
  }

  return {
    findFileName({ subject, variantIndex }) {
      const matches = fileNames.filter(
        (name) => PHOTO_FILE_PATTERN.exec(name)?.groups?.subject === subject,
      );
      return matches.length > 0 ? matches[variantIndex % matches.length] : undefined;
    },
    async readPhoto(fileName) {
      if (!fileNames.includes(fileName)) return undefined;
      return readFile(path.join(photoDirectory, fileName));
    },
  };
}

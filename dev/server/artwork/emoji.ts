import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { SCENES } from './scenes';

const RASTER_SIZE = 448;

interface IconSet {
  icons: Record<string, { body: string }>;
}

let iconBodies: Promise<Map<string, string | undefined>> | undefined;
const emojiCache = new Map<string, Promise<Buffer>>();

/** The icon set is 100 MB, so it is read on first use and only the scenes' icons are retained. */
async function loadIconBodies(): Promise<Map<string, string | undefined>> {
  const filePath = require.resolve('@iconify-json/fluent-emoji/icons.json');
  const { icons }: IconSet = JSON.parse(await readFile(filePath, 'utf8'));
  const names = Object.values(SCENES).flat(2);
  return new Map(names.map((name) => [name, icons[name]?.body]));
}

async function rasterizeEmoji(name: string): Promise<Buffer> {
  iconBodies ??= loadIconBodies();
  const body = (await iconBodies).get(name);
  if (!body) throw new Error(`Icon "${name}" is not in @iconify-json/fluent-emoji`);

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32" width="${RASTER_SIZE}" height="${RASTER_SIZE}">${body}</svg>`;
  return sharp(Buffer.from(svg)).trim().png().toBuffer();
}

/** Returns a PNG without transparent margins. */
export function renderEmoji(name: string): Promise<Buffer> {
  const emoji = emojiCache.get(name) ?? rasterizeEmoji(name);
  emojiCache.set(name, emoji);
  return emoji;
}

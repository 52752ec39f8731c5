import sharp, { type OverlayOptions } from 'sharp';

import { getCyclicItem } from '../../sample/get-cyclic-item';
import { getArtworkPath, type SampleImage } from '../../sample/images';
import { BACKDROPS } from './backdrops';
import { renderEmoji } from './emoji';
import { PALETTES } from './palettes';
import { SCENES } from './scenes';

const WIDTH = 1200;
const HEIGHT = 800;
const TABLE_TOP = 550;

/** A square that an emoji is fitted into. */
interface Slot {
  centerX: number;
  bottom: number;
  size: number;
}

// All three slots lie inside both the central 2:1 crop and the central 1:1 crop.
const CENTER_SLOT: Slot = { centerX: 600, bottom: 630, size: 390 };
const LEFT_SLOT: Slot = { centerX: 300, bottom: 605, size: 170 };
const RIGHT_SLOT: Slot = { centerX: 900, bottom: 605, size: 170 };

const artworkCache = new Map<string, Promise<Buffer>>();

function drawShadow({ centerX, bottom, size }: Slot): string {
  return `<ellipse cx="${centerX}" cy="${bottom - 4}" rx="${size * 0.58}" ry="${size * 0.11}" fill="url(#shadow)"/>`;
}

function drawBackground(styleIndex: number): string {
  const { wall, table } = getCyclicItem(PALETTES, styleIndex);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <radialGradient id="glow">
      <stop stop-color="#fff" stop-opacity=".42"/><stop offset="1" stop-color="#fff" stop-opacity="0"/>
    </radialGradient>
    <radialGradient id="shadow">
      <stop offset=".35" stop-opacity=".36"/><stop offset="1" stop-opacity="0"/>
    </radialGradient>
    <linearGradient id="shade" x2="0" y2="1">
      <stop stop-color="#fff" stop-opacity=".1"/><stop offset="1" stop-opacity=".14"/>
    </linearGradient>
    <rect width="${WIDTH}" height="${HEIGHT}" fill="${wall}"/>
    <g fill="#ffffff2b">${getCyclicItem(BACKDROPS, styleIndex)}</g>
    <circle cx="${CENTER_SLOT.centerX}" cy="400" r="480" fill="url(#glow)"/>
    <rect y="${TABLE_TOP}" width="${WIDTH}" height="${HEIGHT - TABLE_TOP}" fill="${table}"/>
    <rect y="${TABLE_TOP}" width="${WIDTH}" height="${HEIGHT - TABLE_TOP}" fill="url(#shade)"/>
    ${[CENTER_SLOT, LEFT_SLOT, RIGHT_SLOT].map(drawShadow).join('')}
  </svg>`;
}

async function createOverlay(emojiName: string, slot: Slot): Promise<OverlayOptions> {
  const { data, info } = await sharp(await renderEmoji(emojiName))
    .resize(slot.size, slot.size, { fit: 'inside' })
    .toBuffer({ resolveWithObject: true });
  return {
    input: data,
    left: Math.round(slot.centerX - info.width / 2),
    top: slot.bottom - info.height,
  };
}

async function composeArtwork({ subject, variantIndex, styleIndex }: SampleImage): Promise<Buffer> {
  const [center, left, right] = getCyclicItem(SCENES[subject], variantIndex);
  const overlays = await Promise.all([
    createOverlay(left, LEFT_SLOT),
    createOverlay(right, RIGHT_SLOT),
    createOverlay(center, CENTER_SLOT),
  ]);
  return sharp(Buffer.from(drawBackground(styleIndex)))
    .composite(overlays)
    .jpeg({ quality: 88, chromaSubsampling: '4:4:4' })
    .toBuffer();
}

/** Returns a JPEG, which is composed once per process. */
export function renderArtwork(image: SampleImage): Promise<Buffer> {
  const cacheKey = getArtworkPath(image);
  const artwork = artworkCache.get(cacheKey) ?? composeArtwork(image);
  artworkCache.set(cacheKey, artwork);
  return artwork;
}

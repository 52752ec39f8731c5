import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import {
  PIN_CANVAS_MARGIN,
  PIN_DIAMETER,
  SELECTED_PIN_DIAMETER,
} from '@/components/map/marker-metrics';
import { PLACE_KINDS } from '@/constants/catalog';

import {
  CANVAS_SIZE,
  drawEmblem,
  drawMonochromeEmblem,
  drawWall,
  DUSK,
  NIGHT,
  scaleAroundCenter,
} from './app-artwork';
import { drawPin, renderKindIcons } from './pin-artwork';

const ASSETS_DIRECTORY = path.join(__dirname, '../../assets');
const DENSITY_SUFFIXES = ['', '@2x', '@3x'];

// Android masks an adaptive icon to a circle as small as 66 of its 108 dp.
const ADAPTIVE_ICON_SCALE = 0.64;

function rasterize(content: string, size = CANVAS_SIZE, density = 1): Sharp {
  const pixelSize = size * density;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}"
    width="${pixelSize}" height="${pixelSize}">${content}</svg>`;
  return sharp(Buffer.from(svg));
}

async function writePng(name: string, image: Sharp): Promise<void> {
  const filePath = path.join(ASSETS_DIRECTORY, `${name}.png`);
  await mkdir(path.dirname(filePath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(filePath);
}

async function writeAppImages(): Promise<void> {
  const images = {
    // The App Store rejects an icon that has an alpha channel.
    icon: rasterize(drawWall(DUSK) + drawEmblem(DUSK)).removeAlpha(),
    'icon-dark': rasterize(drawWall(NIGHT) + drawEmblem(NIGHT)).removeAlpha(),
    'icon-tinted': rasterize(drawMonochromeEmblem()).flatten({ background: 'black' }),
    'adaptive-background': rasterize(drawWall(DUSK)),
    'adaptive-foreground': rasterize(scaleAroundCenter(drawEmblem(DUSK), ADAPTIVE_ICON_SCALE)),
    'adaptive-monochrome': rasterize(
      scaleAroundCenter(drawMonochromeEmblem(), ADAPTIVE_ICON_SCALE),
    ),
    splash: rasterize(drawEmblem({ ...DUSK, frame: DUSK.silhouette })),
    'splash-dark': rasterize(drawEmblem(NIGHT)),
  };
  for (const [name, image] of Object.entries(images)) {
    await writePng(`app/${name}`, image);
  }
}

async function writePin(name: string, content: string, diameter: number): Promise<void> {
  for (const [index, suffix] of DENSITY_SUFFIXES.entries()) {
    const image = rasterize(content, diameter + 2 * PIN_CANVAS_MARGIN, index + 1);
    await writePng(`pins/${name}${suffix}`, image);
  }
}

async function writePinImages(): Promise<void> {
  const icons = renderKindIcons();
  // A mall is drawn as a badge with a count, so it has no image.
  for (const kind of PLACE_KINDS.filter((placeKind) => placeKind !== 'mall')) {
    await writePin(kind, drawPin(kind, icons[kind], PIN_DIAMETER), PIN_DIAMETER);
    const selectedPin = drawPin(kind, icons[kind], SELECTED_PIN_DIAMETER);
    await writePin(`${kind}-selected`, selectedPin, SELECTED_PIN_DIAMETER);
  }
}

void Promise.all([writeAppImages(), writePinImages()]);

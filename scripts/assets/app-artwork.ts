import { GRADIENTS, LIGHT_COLORS, OVERLAY_COLORS } from '@/constants/design-tokens';
import { TOWERS_PATH, TOWERS_SIZE } from '@/constants/towers';

export const CANVAS_SIZE = 1024;

export interface Palette {
  wall: readonly [top: string, bottom: string];
  sky: readonly [string, string, string, string];
  sun: string;
  frame: string;
  silhouette: string;
}

export const DUSK: Palette = {
  wall: ['#3A1672', GRADIENTS.night[0]],
  sky: ['#8440D6', GRADIENTS.dusk[2], GRADIENTS.dusk[3], '#FFD9A8'],
  sun: '#FFF3DC',
  frame: LIGHT_COLORS.background,
  silhouette: GRADIENTS.dusk[0],
};

export const NIGHT: Palette = {
  wall: ['#1A1026', OVERLAY_COLORS.backdrop],
  sky: [GRADIENTS.night[1], '#8440D6', GRADIENTS.dusk[2], GRADIENTS.dusk[3]],
  sun: '#FFD9A8',
  frame: OVERLAY_COLORS.accent,
  silhouette: GRADIENTS.night[0],
};

const ARCH = 'M212 448a300 300 0 0 1 600 0V828a48 48 0 0 1-48 48H260a48 48 0 0 1-48-48Z';
const HORIZON_Y = 784;
const TOWERS_SCALE = 2.9;
const SADU_CENTER_Y = 830;

function drawTowers(fill: string): string {
  const x = 520 - (TOWERS_SIZE.width / 2) * TOWERS_SCALE + 16;
  // The overlap with the horizon prevents an antialiased seam.
  const y = HORIZON_Y + 2 - TOWERS_SIZE.height * TOWERS_SCALE;
  return `<path d="${TOWERS_PATH}" fill="${fill}" stroke="${fill}" stroke-width="1.6"
    stroke-linejoin="round" transform="translate(${x} ${y}) scale(${TOWERS_SCALE})"/>`;
}

function drawSaduBand(fill: string): string {
  return [-4, -3, -2, -1, 0, 1, 2, 3, 4]
    .map((index) => {
      const radius = index % 2 === 0 ? 24 : 11;
      const x = CANVAS_SIZE / 2 + index * 56;
      return `<path fill="${fill}"
        d="M${x - radius} ${SADU_CENTER_Y}l${radius}-${radius} ${radius} ${radius}-${radius} ${radius}Z"/>`;
    })
    .join('');
}

function drawVerticalGradient(id: string, colors: readonly string[], endY: number): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="${endY}">${stops.join('')}</linearGradient>`;
}

export function drawWall(palette: Palette): string {
  return `${drawVerticalGradient('wall', palette.wall, 1)}
    <rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" fill="url(#wall)"/>`;
}

/** An arched window on the Towers at sunset, with a Sadu band as its sill. */
export function drawEmblem(palette: Palette): string {
  return `${drawVerticalGradient('sky', palette.sky, 0.88)}
    <clipPath id="arch"><path d="${ARCH}"/></clipPath>
    <path d="${ARCH}" fill="url(#sky)"/>
    <g clip-path="url(#arch)">
      <circle cx="512" cy="${HORIZON_Y - 60}" r="290" fill="${palette.sun}" opacity="0.16"/>
      <circle cx="512" cy="${HORIZON_Y - 60}" r="224" fill="${palette.sun}" opacity="0.92"/>
      ${drawTowers(palette.silhouette)}
      <rect y="${HORIZON_Y}" width="${CANVAS_SIZE}" height="100" fill="${palette.silhouette}"/>
      ${drawSaduBand(GRADIENTS.dusk[3])}
    </g>
    <path d="${ARCH}" fill="none" stroke="${palette.frame}" stroke-width="22"/>`;
}

/** The emblem in white on transparency, for icons that the system tints. */
export function drawMonochromeEmblem(): string {
  return `<mask id="cutout">
      <path d="${ARCH}" fill="white"/>
      ${drawTowers('black')}
      <rect y="${HORIZON_Y}" width="${CANVAS_SIZE}" height="100" fill="black"/>
      ${drawSaduBand('white')}
      <path d="${ARCH}" fill="none" stroke="white" stroke-width="22"/>
    </mask>
    <rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" fill="white" mask="url(#cutout)"/>`;
}

export function scaleAroundCenter(content: string, scale: number): string {
  const offset = (CANVAS_SIZE / 2) * (1 - scale);
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${content}</g>`;
}

import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { PIN_CANVAS_MARGIN } from '@/components/map/marker-metrics';
import { OVERLAY_COLORS, PIN_COLORS } from '@/constants/design-tokens';
import type { PlaceKind } from '@/types/catalog';

const ICON_VIEW_BOX_SIZE = 24;

/** Returns each kind's icon as SVG. React Native does not load in Node, so its web build renders them. */
export function renderKindIcons(): Record<PlaceKind, string> {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'print-kind-icons.ts')],
    bundle: true,
    write: false,
    platform: 'node',
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.js', '.js', '.ts'],
  });
  return JSON.parse(execFileSync(process.execPath, { input: outputFiles[0]?.text }).toString());
}

export function drawPin(kind: PlaceKind, iconSvg: string, diameter: number): string {
  const center = diameter / 2 + PIN_CANVAS_MARGIN;
  const iconSize = diameter / 2;
  const iconOffset = center - iconSize / 2;
  return `<filter id="shadow" x="-50%" y="-50%" width="200%" height="200%">
      <feGaussianBlur stdDeviation="1.6"/>
    </filter>
    <circle cx="${center}" cy="${center + 1}" r="${diameter / 2}"
      fill="${OVERLAY_COLORS.backdrop}" opacity="0.3" filter="url(#shadow)"/>
    <circle cx="${center}" cy="${center}" r="${diameter / 2 - 1}"
      fill="${PIN_COLORS[kind]}" stroke="${OVERLAY_COLORS.text}" stroke-width="2"/>
    <g transform="translate(${iconOffset} ${iconOffset}) scale(${iconSize / ICON_VIEW_BOX_SIZE})">
      ${iconSvg}
    </g>`;
}

// Each backdrop is SVG markup for the 1200 × 550 wall. It inherits a translucent white paint.

function repeatShape(positions: number[], drawShape: (position: number) => string): string {
  return positions.map(drawShape).join('');
}

function tileWall(width: number, height: number, tile: string): string {
  return `<pattern id="tile" x="600" y="550" width="${width}" height="${height}" patternUnits="userSpaceOnUse">${tile}</pattern>
    <rect width="1200" height="550" fill="url(#tile)"/>`;
}

const ROUND_ARCHES = repeatShape(
  [80, 455, 830],
  (x) => `<path d="M${x} 550V260a145 145 0 0 1 290 0V550z"/>`,
);

const SUN_RINGS = repeatShape(
  [290, 410, 530],
  (radius) => `<circle cx="600" cy="470" r="${radius}" opacity=".7"/>`,
);

const STAR_LATTICE = tileWall(
  150,
  150,
  `<path d="M75 13l18 18h26v26l18 18-18 18v26H93l-18 18-18-18H31V93L13 75l18-18V31h26z" opacity=".75"/>`,
);

const AWNING = repeatShape(
  [-50, 150, 350, 550, 750, 950, 1150],
  (x) => `<path d="M${x} 0h100v170a50 50 0 0 1-100 0z" fill="#ffffff50"/>
    <path d="M${x + 100} 0h100v170a50 50 0 0 1-100 0z" fill="#000" opacity=".07"/>`,
);

const POINTED_ARCHES = `<path d="M350 550V330c0-130 150-160 250-240 100 80 250 110 250 240V550z"/>
  ${repeatShape([70, 930], (x) => `<path d="M${x} 550V320c0-60 60-80 100-120 40 40 100 60 100 120V550z"/>`)}`;

const SADU_WEAVE = tileWall(
  100,
  220,
  `<path d="M0 60L50 10l50 50-50 50zM0 132h100v8H0zM0 200l25-40 25 40 25-40 25 40z" opacity=".7"/>`,
);

export const BACKDROPS = [
  POINTED_ARCHES,
  SUN_RINGS,
  ROUND_ARCHES,
  AWNING,
  STAR_LATTICE,
  SADU_WEAVE,
];

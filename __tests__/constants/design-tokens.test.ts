import {
  type Colors,
  DARK_COLORS,
  DARK_TINTS,
  GRADIENTS,
  LIGHT_COLORS,
  LIGHT_TINTS,
  OVERLAY_COLORS,
  PIN_COLORS,
} from '@/constants/design-tokens';

const MIN_CONTRAST = 4.5;

const TEXT_PAIRS: [text: keyof Colors, background: keyof Colors][] = [
  ['onSurface', 'background'],
  ['onSurface', 'surface'],
  ['onSurface', 'surfaceVariant'],
  ['onSurfaceVariant', 'background'],
  ['onSurfaceVariant', 'surface'],
  ['onSurfaceVariant', 'surfaceVariant'],
  ['primary', 'background'],
  ['primary', 'surface'],
  ['primary', 'primaryContainer'],
  ['onPrimary', 'primary'],
  ['success', 'surface'],
  ['success', 'successContainer'],
  ['warning', 'surface'],
  ['warning', 'warningContainer'],
  ['error', 'surface'],
  ['error', 'errorContainer'],
  ['onError', 'error'],
];

/** The WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(color.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors: [string, string]): number {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('getContrast gives the published ratio of #767676 on white', () => {
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', LIGHT_COLORS, LIGHT_TINTS],
  ['dark', DARK_COLORS, DARK_TINTS],
])('the %s scheme', (_scheme, colors, tints) => {
  test.each(TEXT_PAIRS)('%s is readable on %s', (text, background) => {
    expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test.each(Object.entries(tints))('the %s tile has a readable icon', (_name, { icon, fill }) => {
    expect(getContrast(icon, fill)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test.each(Object.entries(tints))('the %s tile has a readable label', (_name, { fill }) => {
    expect(getContrast(colors.onSurface, fill)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});

test.each([...GRADIENTS.button, ...Object.values(PIN_COLORS)])(
  'overlay text is readable on the button or pin colour %s',
  (color) => {
    expect(getContrast(OVERLAY_COLORS.text, color)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  },
);

test.each(GRADIENTS.night)('secondary overlay text is readable on the night colour %s', (color) => {
  expect(getContrast(OVERLAY_COLORS.secondaryText, color)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});

import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import {
  type Colors,
  DARK_COLORS,
  DARK_TINTS,
  FONTS,
  LIGHT_COLORS,
  LIGHT_TINTS,
  type Tints,
} from './design-tokens';

export interface AppTheme extends MD3Theme {
  colors: MD3Theme['colors'] & Colors;
  tints: Tints;
}

// Each weight is its own font family, and letter spacing clips Arabic.
const fonts = configureFonts({
  config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 },
});

function buildTheme(base: MD3Theme, colors: Colors, inverse: Colors, tints: Tints): AppTheme {
  return {
    ...base,
    fonts,
    tints,
    colors: {
      ...base.colors,
      ...colors,
      onBackground: colors.onSurface,
      onPrimaryContainer: colors.primary,
      outlineVariant: colors.outline,
      inverseSurface: inverse.surfaceVariant,
      inverseOnSurface: inverse.onSurface,
      inversePrimary: inverse.primary,
      backdrop: 'rgba(11, 7, 16, 0.55)',
    },
  };
}

export const LIGHT_THEME = buildTheme(MD3LightTheme, LIGHT_COLORS, DARK_COLORS, LIGHT_TINTS);
export const DARK_THEME = buildTheme(MD3DarkTheme, DARK_COLORS, LIGHT_COLORS, DARK_TINTS);

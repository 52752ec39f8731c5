import type { PlaceKind } from '@/types/catalog';

export const LIGHT_COLORS = {
  background: '#FBF7F5',
  surface: '#FFFFFF',
  surfaceVariant: '#F3EDF3',
  onSurface: '#1E1428',
  onSurfaceVariant: '#675E73',
  outline: '#EAE3EB',
  primary: '#6B2FB3',
  onPrimary: '#FFFFFF',
  primaryContainer: '#F0E6FD',
  success: '#0B7350',
  successContainer: '#E1F5EA',
  warning: '#8A4F00',
  warningContainer: '#FFF0D2',
  error: '#A8323E',
  onError: '#FFFFFF',
  errorContainer: '#FDE8EA',
  heart: '#E0445E',
};

export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  background: '#130D1B',
  surface: '#20172B',
  surfaceVariant: '#2B2138',
  onSurface: '#F6F1FA',
  onSurfaceVariant: '#B5AAC3',
  outline: '#352A44',
  primary: '#CBA8FF',
  onPrimary: '#24103F',
  primaryContainer: '#38235A',
  success: '#72DDAE',
  successContainer: '#12352A',
  warning: '#FFC670',
  warningContainer: '#3D2B0E',
  error: '#FF9FA8',
  onError: '#431A21',
  errorContainer: '#431A21',
  heart: '#FF7A8E',
};

/** Colours on and over photos and gradients. They are the same in both schemes. */
export const OVERLAY_COLORS = {
  text: '#FFFFFF',
  secondaryText: '#DCCDF5',
  accent: '#FFC9A3',
  heart: '#FF7A8E',
  lightFill: 'rgba(255, 255, 255, 0.14)',
  darkFill: 'rgba(30, 20, 40, 0.62)',
  backdrop: '#0B0710',
  handle: 'rgba(150, 140, 165, 0.55)',
};

export const GRADIENTS = {
  dusk: ['#2A1055', '#6B2A96', '#C9527C', '#FFA982'],
  night: ['#1C0D3D', '#48208A'],
  button: ['#8440D6', '#5B2599'],
  tabUnderline: ['#FFA982', '#8440D6'],
  photoScrim: ['rgba(11, 7, 16, 0.55)', 'rgba(11, 7, 16, 0)'],
} as const;

export const LIGHT_TINTS = {
  violet: { fill: '#EFE5FF', icon: '#6B2FB3' },
  apricot: { fill: '#FFE9DC', icon: '#A8441A' },
  yellow: { fill: '#FFF2CC', icon: '#855B00' },
  green: { fill: '#DFF4E8', icon: '#0B7350' },
  pink: { fill: '#FFE3EE', icon: '#B02A68' },
  blue: { fill: '#E0EFFF', icon: '#1D5FA8' },
};

export type Tints = typeof LIGHT_TINTS;

export const DARK_TINTS: Tints = {
  violet: { fill: '#2C1848', icon: '#DCC5FF' },
  apricot: { fill: '#3D1E19', icon: '#FFC9AB' },
  yellow: { fill: '#362815', icon: '#FFE09A' },
  green: { fill: '#122B2A', icon: '#A9E8C9' },
  pink: { fill: '#3F162F', icon: '#FFBAD6' },
  blue: { fill: '#162542', icon: '#B3D7FF' },
};

export const KIND_TINTS: Record<PlaceKind, keyof Tints> = {
  restaurant: 'apricot',
  cafe: 'green',
  sweet: 'pink',
  fastfood: 'yellow',
  other: 'blue',
  mall: 'violet',
};

export const PIN_COLORS: Record<PlaceKind, string> = {
  restaurant: '#C2491D',
  cafe: '#0B7350',
  sweet: '#C02F73',
  fastfood: '#966600',
  other: '#1D5FA8',
  mall: '#2A1055',
};

export const FONTS = {
  headingBold: 'Alexandria_700Bold',
  headingSemiBold: 'Alexandria_600SemiBold',
  regular: 'IBMPlexSansArabic_400Regular',
  semiBold: 'IBMPlexSansArabic_600SemiBold',
} as const;

// The dots of Alexandria's final ي hang below the line, where they would be clipped.
const DESCENDER_ROOM = { paddingBottom: 6, marginBottom: -6 };

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.headingBold, fontSize: 27, lineHeight: 42, ...DESCENDER_ROOM },
  title: { fontFamily: FONTS.headingBold, fontSize: 22, lineHeight: 35, ...DESCENDER_ROOM },
  heading: { fontFamily: FONTS.headingSemiBold, fontSize: 18, lineHeight: 29, ...DESCENDER_ROOM },
  subheading: {
    fontFamily: FONTS.headingSemiBold,
    fontSize: 16,
    lineHeight: 26,
    ...DESCENDER_ROOM,
  },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 24 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 24 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 21 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 22 },
  smallLabel: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 19 },
} as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const GUTTER = SPACING.lg;
export const RADII = { thumbnail: 14, button: 16, card: 20, sheet: 28, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const CARD_SHADOW = '0 4px 16px rgba(42, 16, 85, 0.07)';
export const FLOATING_SHADOW = '0 2px 10px rgba(19, 13, 27, 0.18)';

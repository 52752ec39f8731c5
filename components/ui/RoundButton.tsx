import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, OVERLAY_COLORS, RADII } from '@/constants/design-tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export type RoundButtonVariant = 'outlined' | 'tonal' | 'plain' | 'onPhoto' | 'onGradient';

interface RoundButtonProps extends TouchableProps {
  label: string;
  icon: LucideIcon;
  variant?: RoundButtonVariant;
  /** Fills the icon with this colour. */
  fillColor?: string;
}

export function RoundButton({
  label,
  icon,
  variant = 'outlined',
  fillColor,
  style,
  ...touchableProps
}: RoundButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { color, ...variantStyle } = {
    outlined: {
      color: colors.onSurface,
      backgroundColor: colors.surface,
      borderColor: colors.outline,
      borderWidth: 1,
    },
    tonal: { color: colors.primary, backgroundColor: colors.primaryContainer },
    plain: { color: colors.onSurfaceVariant },
    onPhoto: { color: OVERLAY_COLORS.text, backgroundColor: OVERLAY_COLORS.darkFill },
    onGradient: { color: OVERLAY_COLORS.text, backgroundColor: OVERLAY_COLORS.lightFill },
  }[variant];

  return (
    <Touchable aria-label={label} {...touchableProps} style={[styles.button, variantStyle, style]}>
      <Icon source={icon} color={fillColor ?? color} isFilled={fillColor !== undefined} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

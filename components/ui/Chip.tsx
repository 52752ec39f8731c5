import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, OVERLAY_COLORS, RADII, SPACING } from '@/constants/design-tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label?: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Drawn after the label, in the label's colour. */
  renderAccessory?: (color: string) => ReactNode;
  /** A count of 0 dims the chip, which can still be pressed. */
  count?: number;
  variant?: 'outlined' | 'filled' | 'tonal' | 'onGradient';
}

export function Chip({
  label,
  icon,
  trailingIcon,
  renderAccessory,
  count,
  variant = 'outlined',
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const { colors } = useAppTheme();
  const isDimmed = variant === 'outlined' && (count === 0 || touchableProps.disabled);
  const { color, ...variantStyle } = {
    outlined: isDimmed
      ? { color: colors.onSurfaceVariant, borderColor: colors.outline }
      : { color: colors.onSurface, backgroundColor: colors.surface, borderColor: colors.outline },
    filled: { color: colors.onPrimary, backgroundColor: colors.primary },
    tonal: { color: colors.primary, backgroundColor: colors.primaryContainer },
    onGradient: { color: OVERLAY_COLORS.text, backgroundColor: OVERLAY_COLORS.lightFill },
  }[variant];

  return (
    <Touchable
      {...touchableProps}
      style={[
        styles.chip,
        variantStyle,
        isDimmed && styles.dimmed,
        touchableProps.disabled && styles.disabled,
        style,
      ]}
    >
      {icon && <Icon source={icon} size={16} color={color} />}
      {label !== undefined && (
        <AppText variant="label" color={color} style={styles.label}>
          {label}
        </AppText>
      )}
      {renderAccessory?.(color)}
      {count !== undefined && (
        <AppText variant="caption" color={variant === 'outlined' ? colors.onSurfaceVariant : color}>
          {count}
        </AppText>
      )}
      {trailingIcon && <Icon source={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  dimmed: { borderStyle: 'dashed' },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});

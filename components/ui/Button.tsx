import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, OVERLAY_COLORS, RADII, SPACING } from '@/constants/design-tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: LucideIcon;
  variant?: 'primary' | 'tonal' | 'destructive';
  isCompact?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { backgroundColor, color } = {
    primary: { backgroundColor: undefined, color: OVERLAY_COLORS.text },
    tonal: { backgroundColor: colors.primaryContainer, color: colors.primary },
    destructive: { backgroundColor: colors.error, color: colors.onError },
  }[variant];

  return (
    <Touchable
      {...touchableProps}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
    >
      {variant === 'primary' && <Gradient name="button" direction="diagonal" />}
      {icon && <Icon source={icon} size={18} color={color} />}
      <AppText variant="bodyStrong" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 20,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
    overflow: 'hidden',
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
});

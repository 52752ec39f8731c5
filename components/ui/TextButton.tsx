import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/design-tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends TouchableProps {
  label: string;
  icon?: LucideIcon;
  color?: string;
}

export function TextButton({
  label,
  icon,
  color,
  style,
  ...touchableProps
}: TextButtonProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable {...touchableProps} style={[styles.button, style]}>
      {icon && <Icon source={icon} size={16} color={color ?? colors.primary} />}
      <AppText variant="label" color={color ?? colors.primary} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1 },
});

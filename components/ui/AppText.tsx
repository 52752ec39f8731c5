import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import { TYPOGRAPHY } from '@/constants/design-tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

interface AppTextProps extends TextProps {
  children: ReactNode;
  variant?: keyof typeof TYPOGRAPHY;
  color?: string;
  isSecondary?: boolean;
  isCentered?: boolean;
}

/** Owns typography. Paper's Text aligns it to the start of the layout direction. */
export function AppText({
  variant = 'body',
  color,
  isSecondary,
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useAppTheme();
  const defaultColor = isSecondary ? colors.onSurfaceVariant : colors.onSurface;
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: color ?? defaultColor },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});

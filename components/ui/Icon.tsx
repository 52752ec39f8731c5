import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';

import { useAppTheme } from '@/hooks/useAppTheme';

const DIRECTIONAL_ICONS = new Set([ArrowLeft, ChevronRight]);

interface IconProps {
  source: LucideIcon;
  size?: number;
  color?: string;
  isFilled?: boolean;
  strokeWidth?: number;
}

/** A decorative icon. The back arrow and the forward chevron mirror in a right-to-left layout. */
export function Icon({
  source: Source,
  size = 20,
  color,
  isFilled,
  strokeWidth = 2,
}: IconProps): ReactElement {
  const { colors } = useAppTheme();
  const stroke = color ?? colors.onSurface;
  const isMirrored = I18nManager.isRTL && DIRECTIONAL_ICONS.has(Source);
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Source
        size={size}
        color={stroke}
        strokeWidth={strokeWidth}
        fill={isFilled ? stroke : 'none'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});

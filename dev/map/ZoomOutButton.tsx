import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import {
  DARK_COLORS,
  FLOATING_SHADOW,
  GUTTER,
  LIGHT_COLORS,
  MIN_TOUCH_SIZE,
  RADII,
} from '@/constants/design-tokens';

interface ZoomOutButtonProps {
  top: number;
  isDark: boolean;
  onPress: () => void;
}

export function ZoomOutButton({ top, isDark, onPress }: ZoomOutButtonProps): ReactElement {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;

  return (
    <Pressable
      role="button"
      aria-label="Zoom out"
      onPress={onPress}
      style={[styles.button, { top, backgroundColor: colors.surface }]}
    >
      <ZoomOut size={20} color={colors.onSurface} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: GUTTER,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    boxShadow: FLOATING_SHADOW,
  },
});

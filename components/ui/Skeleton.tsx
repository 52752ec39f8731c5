import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { RADII } from '@/constants/design-tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

const PULSE = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonProps {
  style: StyleProp<ViewStyle>;
}

export function Skeleton({ style }: SkeletonProps): ReactElement {
  const { colors } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[styles.block, { backgroundColor: colors.outline }, !isMotionReduced && PULSE, style]}
    />
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: RADII.button },
});

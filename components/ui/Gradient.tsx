import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GRADIENTS } from '@/constants/design-tokens';

const END_POINTS = { down: { x: 0, y: 1 }, diagonal: { x: 1, y: 1 }, across: { x: 1, y: 0 } };

interface GradientProps {
  name: keyof typeof GRADIENTS;
  direction?: keyof typeof END_POINTS;
  locations?: readonly [number, number, ...number[]];
}

/** Fills its parent, which clips it to any rounded corners. */
export function Gradient({ name, direction = 'down', locations }: GradientProps): ReactElement {
  return (
    <LinearGradient
      colors={GRADIENTS[name]}
      locations={locations}
      start={{ x: 0, y: 0 }}
      end={END_POINTS[direction]}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  fill: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});

import { type ReactElement, useState } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_TRANSITION = { transitionProperty: 'transform', transitionDuration: 110 } as const;

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button that shrinks slightly while it is pressed, or dims under reduced motion. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const pressedStyle = useReducedMotion() ? styles.dimmed : styles.shrunk;
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[PRESS_TRANSITION, style, isPressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  shrunk: { transform: [{ scale: 0.97 }] },
  dimmed: { opacity: 0.7 },
});

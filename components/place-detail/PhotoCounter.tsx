import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { OVERLAY_COLORS, RADII } from '@/constants/design-tokens';
import { isolateLeftToRight } from '@/utils/localized-text';

interface PhotoCounterProps {
  index: number;
  photoCount: number;
  style?: StyleProp<ViewStyle>;
}

export function PhotoCounter({ index, photoCount, style }: PhotoCounterProps): ReactElement | null {
  if (photoCount < 2) return null;
  return (
    <View style={[styles.counter, style]}>
      <AppText variant="smallLabel" color={OVERLAY_COLORS.text}>
        {isolateLeftToRight(`${index + 1} / ${photoCount}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: OVERLAY_COLORS.darkFill,
    pointerEvents: 'none',
  },
});

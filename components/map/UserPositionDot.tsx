import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OVERLAY_COLORS, RADII } from '@/constants/design-tokens';

import { USER_POSITION_COLORS } from './map-colors';

export function UserPositionDot(): ReactElement {
  return (
    <View collapsable={false} style={styles.halo} testID="user-position">
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: USER_POSITION_COLORS.halo,
  },
  dot: {
    width: 18,
    height: 18,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: OVERLAY_COLORS.text,
    backgroundColor: USER_POSITION_COLORS.dot,
  },
});

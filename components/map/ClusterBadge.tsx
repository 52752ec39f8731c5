import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { DARK_COLORS, FONTS, LIGHT_COLORS, RADII } from '@/constants/design-tokens';

import { MARKER_SHADOW, PIN_CANVAS_MARGIN } from './marker-metrics';

interface ClusterBadgeProps {
  placeCount: number;
  isDark: boolean;
}

export function ClusterBadge({ placeCount, isDark }: ClusterBadgeProps): ReactElement {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const size = 36 + 4 * String(placeCount).length + 2 * PIN_CANVAS_MARGIN;

  return (
    // Android rasterizes a marker at the size of its first native child.
    <View collapsable={false} style={[styles.canvas, { width: size, height: size }]}>
      <View
        style={[styles.badge, { backgroundColor: colors.surface, borderColor: colors.primary }]}
      >
        <Text allowFontScaling={false} style={[styles.count, { color: colors.primary }]}>
          {placeCount}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { padding: PIN_CANVAS_MARGIN },
  badge: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 3,
    boxShadow: MARKER_SHADOW,
  },
  count: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 22, textAlign: 'center' },
});

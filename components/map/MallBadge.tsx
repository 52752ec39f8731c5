import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { FONTS, OVERLAY_COLORS, PIN_COLORS, SPACING } from '@/constants/design-tokens';
import { KIND_ICONS } from '@/constants/icons';

import { MARKER_SHADOW, PIN_CANVAS_MARGIN } from './marker-metrics';

interface MallBadgeProps {
  placeCount: number;
}

export function MallBadge({ placeCount }: MallBadgeProps): ReactElement {
  const width = 46 + 9 * String(placeCount).length + 2 * PIN_CANVAS_MARGIN;

  return (
    // Android rasterizes a marker at the size of its first native child.
    <View collapsable={false} style={[styles.canvas, { width }]}>
      <View style={styles.badge}>
        <KIND_ICONS.mall size={16} color={OVERLAY_COLORS.text} />
        <Text allowFontScaling={false} style={styles.count}>
          {placeCount}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { height: 38 + 2 * PIN_CANVAS_MARGIN, padding: PIN_CANVAS_MARGIN },
  badge: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: OVERLAY_COLORS.text,
    backgroundColor: PIN_COLORS.mall,
    boxShadow: MARKER_SHADOW,
  },
  count: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 22, color: OVERLAY_COLORS.text },
});

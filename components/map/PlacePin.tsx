import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OVERLAY_COLORS, PIN_COLORS, RADII } from '@/constants/design-tokens';
import { KIND_ICONS } from '@/constants/icons';
import type { PlaceKind } from '@/types/catalog';

import {
  MARKER_SHADOW,
  PIN_CANVAS_MARGIN,
  PIN_DIAMETER,
  SELECTED_PIN_DIAMETER,
} from './marker-metrics';

interface PlacePinProps {
  kind: PlaceKind;
  isSelected: boolean;
}

/** The vector equivalent of the images in assets/pins. */
export function PlacePin({ kind, isSelected }: PlacePinProps): ReactElement {
  const Icon = KIND_ICONS[kind];
  const size = isSelected ? SELECTED_PIN_DIAMETER : PIN_DIAMETER;

  return (
    <View collapsable={false} style={styles.canvas}>
      <View style={[styles.pin, { width: size, height: size, backgroundColor: PIN_COLORS[kind] }]}>
        <Icon size={size / 2} color={OVERLAY_COLORS.text} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { padding: PIN_CANVAS_MARGIN },
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: OVERLAY_COLORS.text,
    boxShadow: MARKER_SHADOW,
  },
});

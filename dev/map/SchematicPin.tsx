import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  MARKER_SHADOW,
  PIN_CANVAS_MARGIN,
  PIN_DIAMETER,
  SELECTED_PIN_DIAMETER,
} from '@/components/map/marker-metrics';
import { OVERLAY_COLORS, PIN_COLORS, RADII } from '@/constants/design-tokens';
import { KIND_ICONS } from '@/constants/icons';
import type { PlaceKind } from '@/types/catalog';

interface SchematicPinProps {
  kind: PlaceKind;
  isSelected: boolean;
}

/** The vector equivalent of the images in assets/pins. */
export function SchematicPin({ kind, isSelected }: SchematicPinProps): ReactElement {
  const Icon = KIND_ICONS[kind];
  const size = isSelected ? SELECTED_PIN_DIAMETER : PIN_DIAMETER;

  return (
    <View style={[styles.pin, { width: size, height: size, backgroundColor: PIN_COLORS[kind] }]}>
      <Icon size={size / 2} color={OVERLAY_COLORS.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    margin: PIN_CANVAS_MARGIN,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: OVERLAY_COLORS.text,
    boxShadow: MARKER_SHADOW,
  },
});

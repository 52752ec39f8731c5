import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type GRADIENTS, OVERLAY_COLORS, RADII } from '@/constants/design-tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Gradient } from './Gradient';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  size: number;
  gradient?: keyof typeof GRADIENTS;
}

export function IconTile({ icon, size, gradient }: IconTileProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      style={[styles.tile, { width: size, height: size, backgroundColor: colors.primaryContainer }]}
    >
      {gradient && <Gradient name={gradient} direction="diagonal" />}
      <Icon source={icon} size={22} color={gradient ? OVERLAY_COLORS.text : colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    overflow: 'hidden',
  },
});

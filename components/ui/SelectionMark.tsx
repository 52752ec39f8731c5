import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/design-tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Icon } from './Icon';

interface SelectionMarkProps {
  isSelected: boolean;
  /** Square where several rows can be selected. */
  isSquare?: boolean;
}

export function SelectionMark({ isSelected, isSquare }: SelectionMarkProps): ReactElement {
  const { colors } = useAppTheme();
  const stateStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.onSurfaceVariant };
  return (
    <View style={[styles.mark, isSquare && styles.square, stateStyle]}>
      {isSelected && <Icon source={Check} size={14} strokeWidth={3} color={colors.onPrimary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 22,
    height: 22,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  square: { borderRadius: 7 },
});

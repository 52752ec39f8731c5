import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/design-tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  segments: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value>({
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
      {segments.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}
          >
            <AppText variant="label" isCentered color={isSelected ? colors.onPrimary : undefined}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACING.xs,
    borderRadius: RADII.button,
  },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.button - SPACING.xs,
  },
});

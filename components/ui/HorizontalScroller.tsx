import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { GUTTER, SPACING } from '@/constants/design-tokens';

/** A ScrollView, because horizontal virtualised lists jump in a right-to-left layout. */
export function HorizontalScroller({
  style,
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      {...scrollProps}
      style={[styles.scroller, style]}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: GUTTER },
});

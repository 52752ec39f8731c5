import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/design-tokens';

interface RowProps extends ViewProps {
  gap?: keyof typeof SPACING;
  wraps?: boolean;
}

export function Row({ gap = 'sm', wraps, style, ...viewProps }: RowProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        { rowGap: SPACING[gap], columnGap: SPACING[gap] },
        wraps && styles.wrap,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});

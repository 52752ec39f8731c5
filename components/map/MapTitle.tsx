import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FLOATING_SHADOW, GUTTER, MIN_TOUCH_SIZE, RADII } from '@/constants/design-tokens';

interface MapTitleProps {
  title: string;
}

export function MapTitle({ title }: MapTitleProps): ReactElement {
  return (
    <Card style={styles.pill}>
      <AppText variant="subheading" role="heading" numberOfLines={1}>
        {title}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    borderRadius: RADII.pill,
    boxShadow: FLOATING_SHADOW,
  },
});

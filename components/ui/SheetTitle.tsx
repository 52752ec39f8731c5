import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/design-tokens';

import { AppText } from './AppText';
import { Row } from './Row';

interface SheetTitleProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  action?: ReactNode;
}

export function SheetTitle({ title, subtitle, leading, action }: SheetTitleProps): ReactElement {
  return (
    <Row gap="md" style={styles.row}>
      {leading}
      <View style={styles.titles}>
        <AppText variant="title" role="heading" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" isSecondary>
            {subtitle}
          </AppText>
        )}
      </View>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE },
  titles: { flex: 1 },
});

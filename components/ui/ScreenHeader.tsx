import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '@/constants/design-tokens';

import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { Row } from './Row';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  hasBackButton?: boolean;
  action?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  hasBackButton,
  action,
}: ScreenHeaderProps): ReactElement {
  return (
    <Row gap="md" style={styles.header}>
      {hasBackButton && <BackButton />}
      <View style={styles.titles}>
        <AppText
          variant={hasBackButton ? 'title' : 'display'}
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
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
  header: { paddingHorizontal: GUTTER, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  titles: { flex: 1 },
});

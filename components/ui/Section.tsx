import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/design-tokens';

import { AppText } from './AppText';
import { Row } from './Row';

interface SectionProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  isSmall?: boolean;
  headerStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Section({
  title,
  subtitle,
  action,
  isSmall,
  headerStyle,
  children,
}: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Row style={[styles.header, isSmall && styles.smallHeader, headerStyle]}>
        <View style={styles.titles}>
          <AppText variant={isSmall ? 'subheading' : 'heading'} role="heading">
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" isSecondary style={styles.subtitle}>
              {subtitle}
            </AppText>
          )}
        </View>
        {action}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  header: { minHeight: MIN_TOUCH_SIZE },
  smallHeader: { minHeight: 32 },
  titles: { flex: 1 },
  subtitle: { marginBottom: SPACING.xs },
});

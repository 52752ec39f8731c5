import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GUTTER, SPACING } from '@/constants/design-tokens';

import { BackButton } from './BackButton';
import { Row } from './Row';
import { TitleBlock } from './TitleBlock';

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
      <TitleBlock title={title} subtitle={subtitle} variant={hasBackButton ? 'title' : 'display'} />
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/design-tokens';

import { Row } from './Row';
import { TitleBlock } from './TitleBlock';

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
      <TitleBlock title={title} subtitle={subtitle} variant="title" />
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE },
});

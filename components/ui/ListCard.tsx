import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from './Card';

interface ListCardProps {
  children: ReactNode;
}

/** A card with a divider between its children. */
export function ListCard({ children }: ListCardProps): ReactElement {
  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1 },
});

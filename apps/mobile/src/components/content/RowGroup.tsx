import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from '../layout/Card';
import { Divider } from '../layout/Divider';

interface RowGroupProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
}

/** A card with a divider between its children. */
export function RowGroup({ children, style }: RowGroupProps): ReactNode {
  return (
    <Card style={[styles.card, style]}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});

import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from '../layout/Card';
import { DividedList } from './DividedList';

interface RowGroupProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
}

/** A card with a divider between its children. */
export function RowGroup({ children, style }: RowGroupProps): ReactNode {
  return (
    <Card style={[styles.card, style]}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});

import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Divider } from '../layout/Divider';

/** Draws a divider between its children. */
export function DividedList({ children, ...props }: ViewProps): ReactNode {
  return (
    <View {...props}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </View>
  );
}

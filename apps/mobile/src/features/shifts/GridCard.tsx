import { SPACING } from '@fitness/design-system';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '../../components';

interface GridCardProps extends PropsWithChildren {
  title: string;
  instruction: string;
  buttons: ReactNode;
}

/** A card whose children are day cells, seven to a row. */
export function GridCard({ title, instruction, buttons, children }: GridCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="section">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {instruction}
          </Text>
        </View>
        {buttons}
      </View>
      <View style={styles.grid}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs, gap: SPACING.xs },
  header: { paddingLeft: SPACING.xs, flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});

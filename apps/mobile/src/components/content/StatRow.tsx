import { SPACING } from '@fitness/design-system';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../theme';
import { Text } from './Text';

interface StatRowProps {
  stats: readonly { value: string | number; label: string }[];
  isCentered?: boolean;
}

export function StatRow({ stats, isCentered }: StatRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      {stats.map(({ value, label }) => (
        <View key={label} accessible style={[!isLargeText && styles.cell, isCentered && styles.centered]}>
          <Text variant="metric30">{value}</Text>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  column: { gap: SPACING.sm },
  cell: { flex: 1 },
  centered: { alignItems: 'center' },
});

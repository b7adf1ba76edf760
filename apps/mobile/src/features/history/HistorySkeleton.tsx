import { SPACING } from '@fitness/design-system';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, RowGroup, Skeleton, SkeletonGroup } from '../../components';

const ROW_COUNT = 4;

export function HistorySkeleton(): ReactNode {
  return (
    <SkeletonGroup label="Loading your history">
      <Card style={styles.card}>
        <Skeleton width={140} height={16} />
        <Skeleton width={96} height={40} radius={8} />
        <Skeleton height={132} />
      </Card>
      <RowGroup>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={48} height={48} />
            <View style={styles.rowTexts}>
              <Skeleton width={150} height={14} />
              <Skeleton width={96} height={12} />
            </View>
          </View>
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: { paddingVertical: SPACING.sm, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  rowTexts: { gap: SPACING.xs },
});

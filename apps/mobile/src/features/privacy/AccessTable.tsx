import { SPACING } from '@fitness/design-system';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckBadge, Icon, Row, RowGroup, Text } from '../../components';
import { useIsLargeText } from '../../theme';

interface DataCategory {
  name: string;
  isInGroupTotals: boolean;
}

const AUDIENCES = ['You', 'Your clinician', 'Dept. leaders'];

const CATEGORIES: readonly DataCategory[] = [
  { name: 'Sessions done', isInGroupTotals: true },
  { name: 'Reps and quality', isInGroupTotals: false },
  { name: 'Assessments', isInGroupTotals: false },
  { name: 'Pain reports', isInGroupTotals: false },
  { name: 'Shift schedule', isInGroupTotals: false },
];

function describeAccess({ isInGroupTotals }: DataCategory): string {
  return isInGroupTotals
    ? 'You and your clinician. Department leaders see group totals only.'
    : 'Only you and your clinician.';
}

function CellText({ children }: { children: string }): ReactNode {
  return (
    <Text variant="tab" size={13} color="textSecondary" align="center">
      {children}
    </Text>
  );
}

/** Phone screen readers have no table navigation, so each row is one element with a full sentence as its label. */
function CategoryRow({ category }: { category: DataCategory }): ReactNode {
  return (
    <View accessible role="group" aria-label={`${category.name}: ${describeAccess(category)}`} style={styles.row}>
      <Text variant="bodyStrong" size={15} style={styles.name}>
        {category.name}
      </Text>
      <View style={styles.cell}>
        <CheckBadge variant="inverse" />
      </View>
      <View style={styles.cell}>
        <CheckBadge variant="inverse" />
      </View>
      <View style={styles.cell}>
        {category.isInGroupTotals ? (
          <CellText>Group totals</CellText>
        ) : (
          <Icon icon={Minus} size={18} color="textTertiary" />
        )}
      </View>
    </View>
  );
}

export function AccessTable(): ReactNode {
  if (useIsLargeText()) {
    return (
      <RowGroup>
        {CATEGORIES.map((category) => (
          <Row key={category.name} title={category.name} subtitle={describeAccess(category)} />
        ))}
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <View aria-hidden style={styles.row}>
        {AUDIENCES.map((audience) => (
          <View key={audience} style={styles.cell}>
            <CellText>{audience}</CellText>
          </View>
        ))}
      </View>
      {CATEGORIES.map((category) => (
        <CategoryRow key={category.name} category={category} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 51,
    paddingVertical: SPACING.xxs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  name: { flex: 1 },
  cell: { width: 62, alignItems: 'center' },
});

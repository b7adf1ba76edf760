import type { RangeId } from '@fitness/exercises';
import type { IsoDate } from '@fitness/programs';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup, Text } from '../../components';
import { useIsLargeText } from '../../theme';
import { formatHistoryDate } from '../history/formatHistoryDate';
import type { AssessmentResult } from './loadAssessmentResult';
import type { AssessmentRecord } from './loadAssessments';
import { findDegrees, formatDegrees, SIDE_LABELS } from './rangeValues';

interface TableRowProps extends Pick<ComponentProps<typeof Text>, 'variant' | 'color'> {
  label: string;
  cells: readonly string[];
}

function TableRow({ label, cells, ...textProps }: TableRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View accessible style={[styles.row, !isLargeText && styles.inline]}>
      <Text {...textProps} style={!isLargeText && styles.fill}>
        {label}
      </Text>
      <View style={styles.inline}>
        {cells.map((cell, index) => (
          <Text key={index} {...textProps} style={isLargeText ? styles.fill : styles.cell}>
            {cell}
          </Text>
        ))}
      </View>
    </View>
  );
}

function listCellDegrees(record: AssessmentRecord, rangeId: RangeId): (number | null)[] {
  if (!record.type.isPerSide) return [findDegrees(record, rangeId, null)];
  const leftDegrees = findDegrees(record, rangeId, 'left');
  const rightDegrees = findDegrees(record, rangeId, 'right');
  const gapDegrees = leftDegrees === null || rightDegrees === null ? null : Math.abs(leftDegrees - rightDegrees);
  return [leftDegrees, rightDegrees, gapDegrees];
}

interface RangeTableProps {
  result: AssessmentResult;
  rangeId: RangeId;
  today: IsoDate;
}

export function RangeTable({
  result: { record, earlierRecords, baseline },
  rangeId,
  today,
}: RangeTableProps): ReactNode {
  return (
    <RowGroup>
      <TableRow
        label="Date"
        cells={record.type.isPerSide ? [SIDE_LABELS.left, SIDE_LABELS.right, 'Gap'] : ['Range']}
        variant="overline"
        color="textTertiary"
      />
      {[record, ...earlierRecords].map((rowRecord) => {
        const dateText = formatHistoryDate(rowRecord.date, today);
        return (
          <TableRow
            key={rowRecord.id}
            label={rowRecord === baseline ? `Baseline, ${dateText}` : dateText}
            cells={listCellDegrees(rowRecord, rangeId).map(formatDegrees)}
            variant={rowRecord === record ? 'bodyStrong' : 'body'}
            color={rowRecord === record ? 'text' : 'textSecondary'}
          />
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 11 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  cell: { minWidth: 56, textAlign: 'right' },
});

import { SPACING } from '@fitness/design-system';
import { RANGE_LABELS } from '@fitness/exercises';
import type { IsoDate } from '@fitness/programs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ExerciseThumbnail, Row, RowGroup, SectionLabel, SyncStateChip, Text } from '../../components';
import { useIsLargeText } from '../../theme';
import { formatHistoryDate } from '../history/formatHistoryDate';
import type { AssessmentRecord } from './loadAssessments';
import { summarizeRange } from './rangeValues';

function AssessmentRow({ record, today }: { record: AssessmentRecord; today: IsoDate }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Row
      leading={!isLargeText && <ExerciseThumbnail movement={record.type} />}
      title={record.type.name}
      subtitle={formatHistoryDate(record.date, today)}
      trailing={<SyncStateChip syncState={record.syncState} />}
      hasChevron={false}
      onPress={() => router.navigate(`/assessment-result/${record.id}`)}
    >
      {record.type.rangeIds.map((rangeId) => (
        <View key={rangeId} style={styles.range}>
          <Text variant="caption" color="textSecondary">
            {RANGE_LABELS[rangeId]}
          </Text>
          <Text variant="captionStrong">{summarizeRange(record, rangeId)}</Text>
        </View>
      ))}
    </Row>
  );
}

export function AssessmentHistory({
  records,
  today,
}: {
  records: readonly AssessmentRecord[];
  today: IsoDate;
}): ReactNode {
  return (
    <>
      <SectionLabel>History</SectionLabel>
      <RowGroup>
        {records.map((record) => (
          <AssessmentRow key={record.id} record={record} today={today} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  range: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.xs },
});

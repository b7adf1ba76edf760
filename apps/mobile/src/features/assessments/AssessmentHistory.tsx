import type { IsoDate } from '@fitness/programs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ExerciseThumbnail, Row, RowGroup, SectionLabel, SyncStateChip } from '../../components';
import { formatHistoryDate } from '../history/formatHistoryDate';
import type { AssessmentRecord } from './loadAssessments';
import { summarizeRanges } from './rangeValues';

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
          <Row
            key={record.id}
            leading={<ExerciseThumbnail movement={record.type} />}
            title={record.type.name}
            subtitle={`${formatHistoryDate(record.date, today)} · ${summarizeRanges(record)}`}
            trailing={<SyncStateChip syncState={record.syncState} />}
            hasChevron={false}
            onPress={() => router.navigate(`/assessment-result/${record.id}`)}
          />
        ))}
      </RowGroup>
    </>
  );
}

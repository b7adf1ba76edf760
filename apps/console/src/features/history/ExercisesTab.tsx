import { addDays, DAYS_PER_WEEK } from '@fitness/programs';
import { SegmentedControl, Text } from '@mantine/core';
import { ChartLine } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { api } from '../../api/api';
import { EmptyState } from '../../components/EmptyState';
import { Panel } from '../../components/Panel';
import { QueryResult } from '../../components/QueryResult';
import { useMember } from '../member/useMember';
import { ExerciseStatisticsRow } from './ExerciseStatisticsRow';

const PERIOD_OPTIONS = [
  { value: 4, label: '4 weeks' },
  { value: 12, label: '12 weeks' },
  { value: 52, label: '1 year' },
];

export function ExercisesTab(): ReactNode {
  const { id: memberId, today } = useMember();
  const [weekCount, setWeekCount] = useState(4);
  const range = { startDate: addDays(today, 1 - weekCount * DAYS_PER_WEEK), endDate: today };
  const statisticsQuery = api.useQuery('get', '/staff/members/{memberId}/exercises', {
    params: { path: { memberId }, query: range },
  });

  return (
    <Panel
      title="Quality and rejected reps"
      actions={<SegmentedControl aria-label="Period" data={PERIOD_OPTIONS} value={weekCount} onChange={setWeekCount} />}
    >
      <QueryResult query={statisticsQuery} subject="the exercises" loadingRowCount={5}>
        {(exercises) =>
          exercises.length === 0 ? (
            <EmptyState
              icon={ChartLine}
              title="No reps in this period"
              description="Choose a longer period, or check back after the next session."
            />
          ) : (
            <>
              {exercises.map((statistics) => (
                <ExerciseStatisticsRow key={statistics.exerciseId} statistics={statistics} range={range} />
              ))}
              <Text size="sm" c="dimmed" mt="md">
                Quality is how steadily a verified rep stayed in the target range, as estimated by the phone's camera.
              </Text>
            </>
          )
        }
      </QueryResult>
    </Panel>
  );
}

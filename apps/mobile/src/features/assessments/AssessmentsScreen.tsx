import type { ReactNode } from 'react';
import { Notice, Screen, ScreenTitle } from '../../components';
import { useMemberData, useMemberQuery, useSyncStatus } from '../../data/hooks';
import { HistoryPlaceholder } from '../history/HistoryPlaceholder';
import { AssessmentHistory } from './AssessmentHistory';
import { loadAssessments } from './loadAssessments';
import { NoTasksCard } from './NoTasksCard';
import { TaskCard } from './TaskCard';

function formatOverline(taskCount: number, hasSynced: boolean): string {
  if (taskCount > 0) return `${taskCount} requested`;
  return hasSynced ? 'None requested' : 'Movement re-checks';
}

export function AssessmentsScreen(): ReactNode {
  const member = useMemberData();
  const { today, tasks, unknownTaskCount, records } = useMemberQuery(loadAssessments);
  const { lastSyncedAt } = useSyncStatus();
  const taskCount = tasks.length + unknownTaskCount;

  return (
    <Screen onRefresh={member.syncNow}>
      <ScreenTitle overline={formatOverline(taskCount, lastSyncedAt !== null)} title="Assessments" />
      {unknownTaskCount > 0 && (
        <Notice
          title="Update the app"
          description="Your clinician asked for a re-check that this version doesn’t have yet."
        />
      )}
      {tasks.map((task, index) => (
        <TaskCard key={task.id} task={task} today={today} isPrimary={index === 0} />
      ))}
      {taskCount === 0 && (
        <HistoryPlaceholder>
          <NoTasksCard isCompact={records.length > 0} />
        </HistoryPlaceholder>
      )}
      {records.length > 0 && <AssessmentHistory records={records} today={today} />}
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { Notice, Screen, ScreenTitle } from '../../components';
import { useMemberData } from '../../data/hooks';
import { useFocusedQuery } from '../../shell/useFocusedQuery';
import { HistoryPlaceholder } from '../history/HistoryPlaceholder';
import { AssessmentHistory } from './AssessmentHistory';
import { loadAssessments } from './loadAssessments';
import { NoTasksCard } from './NoTasksCard';
import { TaskCard } from './TaskCard';

function formatOverline(taskCount: number, isDownloaded: boolean): string {
  if (taskCount > 0) return `${taskCount} requested`;
  return isDownloaded ? 'None requested' : 'Movement re-checks';
}

export function AssessmentsScreen(): ReactNode {
  const member = useMemberData();
  const { downloadState, today, tasks, unknownTaskCount, records } = useFocusedQuery(loadAssessments);
  const taskCount = tasks.length + unknownTaskCount;

  return (
    <Screen onRefresh={member.syncNow}>
      <ScreenTitle overline={formatOverline(taskCount, downloadState === 'complete')} title="Assessments" />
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

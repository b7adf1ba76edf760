import { formatDate, formatDuration, type ExerciseResult } from '@fitness/programs';
import { Divider, Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useNavigate, useParams } from 'react-router';
import { api } from '../../api/api';
import { combineQueries } from '../../api/queryState';
import { Dialog } from '../../components/Dialog';
import { MovementRow } from '../../components/MovementRow';
import { QueryResult } from '../../components/QueryResult';
import { StatusChip } from '../../components/StatusChip';
import { joinDetails } from '../../formatting/members';
import { findMovement, formatRejectionReason } from '../../formatting/movements';
import { formatPercent } from '../../formatting/numbers';
import { useMember } from '../member/useMember';
import { PainReportRow } from './PainReportsPanel';
import { formatStartTime, getEndReasonChip } from './sessionTexts';

function ResultRow({ result }: { result: ExerciseResult }): ReactNode {
  const stages = findMovement(result.exerciseId)?.stages ?? [];
  const reasons = Object.entries(result.rejectionCounts).map(
    ([reason, count]) => `${formatRejectionReason(reason)} × ${count}`,
  );
  const detail = (
    <>
      <div>
        {joinDetails([
          result.meanQuality > 0 && `Quality ${formatPercent(result.meanQuality)}`,
          `${result.repsRejected} rejected`,
          ...reasons,
        ])}
      </div>
      {stages.length > 1 && (
        <div>{joinDetails(stages.map(({ name }, index) => `${name} ${result.stageCounts[index] ?? 0}`))}</div>
      )}
    </>
  );
  return (
    <MovementRow movementId={result.exerciseId} side={result.side} detail={detail}>
      <Text variant="metric">
        {result.repsVerified} of {result.repsPrescribed}
      </Text>
    </MovementRow>
  );
}

export function SessionDialog(): ReactNode {
  const member = useMember();
  const navigate = useNavigate();
  const { sessionId = '' } = useParams();
  const memberId = member.id;
  const sessionQuery = api.useQuery('get', '/staff/members/{memberId}/sessions/{sessionId}', {
    params: { path: { memberId, sessionId } },
  });
  const reportsQuery = api.useQuery('get', '/staff/members/{memberId}/pain-reports', {
    params: { path: { memberId } },
  });

  return (
    <Dialog
      title="Session"
      width={620}
      onClose={() => void navigate('..', { replace: true, preventScrollReset: true })}
    >
      <QueryResult query={combineQueries(sessionQuery, reportsQuery)} subject="this session">
        {([session, painReports]) => (
          <Stack gap="sm">
            <Group justify="space-between">
              <div>
                <Text fw={600}>
                  {formatDate(session.programDate, 'long')}, {formatStartTime(session, member)}
                </Text>
                <Text size="sm" c="dimmed">
                  {member.name} · {formatDuration(session.durationSeconds)} active · Program version{' '}
                  {session.programVersion}
                </Text>
              </div>
              <StatusChip {...getEndReasonChip(session)} />
            </Group>
            {painReports
              .filter((report) => report.sessionId === session.id)
              .map((report) => (
                <PainReportRow key={report.id} memberId={memberId} report={report} />
              ))}
            <Divider />
            {session.results.map((result, index) => (
              <ResultRow key={index} result={result} />
            ))}
          </Stack>
        )}
      </QueryResult>
    </Dialog>
  );
}

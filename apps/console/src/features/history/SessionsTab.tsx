import { formatDate, formatDuration, sumCounts, type Session } from '@fitness/programs';
import { Anchor, Text } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import { Activity, ChevronRight } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { Link, Outlet } from 'react-router';
import { api } from '../../api/api';
import type { Column } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { PagedTable } from '../../components/PagedTable';
import { Panel } from '../../components/Panel';
import { StatusChip } from '../../components/StatusChip';
import { formatShortDate } from '../../formatting/dates';
import { formatPageRange } from '../../formatting/numbers';
import { useMember } from '../member/useMember';
import { formatStartTime, getEndReasonChip } from './sessionTexts';

const PAGE_SIZE = 10;

function sumReps({ results }: Session, field: 'repsVerified' | 'repsPrescribed' | 'repsRejected'): number {
  return sumCounts(results.map((result) => result[field]));
}

export function SessionsTab(): ReactNode {
  const member = useMember();
  const [page, setPage] = useState(1);
  const paging = { page, pageSize: PAGE_SIZE };
  const sessionsQuery = api.useQuery(
    'get',
    '/staff/members/{memberId}/sessions',
    { params: { path: { memberId: member.id }, query: paging } },
    { placeholderData: keepPreviousData },
  );

  const columns: Column<Session>[] = [
    {
      header: 'Day',
      renderCell: ({ id, programDate }) => (
        <Anchor component={Link} to={id} preventScrollReset inherit underline="never" data-row-link>
          <strong>
            {formatDate(programDate, 'weekday')}, {formatShortDate(programDate, member.today)}
          </strong>
        </Anchor>
      ),
    },
    { header: 'Start', visibleFrom: 'sm', renderCell: (session) => formatStartTime(session, member) },
    { header: 'Duration', visibleFrom: 'md', renderCell: ({ durationSeconds }) => formatDuration(durationSeconds) },
    {
      header: 'Verified reps',
      renderCell: (session) => (
        <Text variant="metric" c="var(--color-text)">
          {sumReps(session, 'repsVerified')} of {sumReps(session, 'repsPrescribed')}
        </Text>
      ),
    },
    { header: 'Rejected', visibleFrom: 'sm', renderCell: (session) => sumReps(session, 'repsRejected') },
    { header: 'Program', visibleFrom: 'md', renderCell: ({ programVersion }) => `Version ${programVersion}` },
    { header: 'Outcome', renderCell: (session) => <StatusChip {...getEndReasonChip(session)} /> },
    { header: 'Open', headerContent: null, width: 1, renderCell: () => <ChevronRight size={18} display="block" /> },
  ];

  return (
    <Panel title="Sessions" subtitle={formatPageRange(paging, sessionsQuery.data?.totalCount)}>
      <PagedTable
        query={sessionsQuery}
        label="Sessions"
        columns={columns}
        getRowKey={({ id }) => id}
        emptyState={
          <EmptyState
            icon={Activity}
            title="No sessions yet"
            description="Sessions appear here once the member's phone has synced them."
          />
        }
        paging={paging}
        onPageChange={setPage}
      />
      <Outlet context={member} />
    </Panel>
  );
}

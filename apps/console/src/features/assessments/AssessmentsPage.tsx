import {
  ASSESSMENT_REQUEST_STATUSES,
  type AssessmentRequest,
  type AssessmentRequestStatus,
} from '@fitness/api-contract/staff';
import { keepPreviousData } from '@tanstack/react-query';
import { ClipboardCheck, Plus, SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { api } from '../../api/api';
import { useCurrentStaff } from '../../api/CurrentStaffContext';
import { useListQuery } from '../../api/useListQuery';
import type { Column } from '../../components/DataTable';
import { DialogButton } from '../../components/DialogButton';
import { EmptyState } from '../../components/EmptyState';
import { ListFilters } from '../../components/ListFilters';
import { MemberLink } from '../../components/MemberLink';
import { MovementRow } from '../../components/MovementRow';
import { PagedTable } from '../../components/PagedTable';
import { PageHeader } from '../../components/PageHeader';
import { Panel } from '../../components/Panel';
import { StatusChip } from '../../components/StatusChip';
import { formatPageRange } from '../../formatting/numbers';
import { useDateFormats } from '../../formatting/useDateFormats';
import { MEMBER_STATUS_CHIPS } from '../roster/memberStatusChips';
import { formatAssessmentMetrics, REQUEST_STATUS_CHIPS } from './assessmentTexts';
import { RequestAssessmentDialog } from './RequestAssessmentDialog';
import { WithdrawRequestButton } from './WithdrawRequestButton';

export function AssessmentsPage(): ReactNode {
  const { department } = useCurrentStaff();
  const { formatDay } = useDateFormats();
  const { values, requestQuery, setFilter, setPage } = useListQuery<{ status?: AssessmentRequestStatus }>({});
  const requestsQuery = api.useQuery(
    'get',
    '/staff/assessment-requests',
    { params: { query: requestQuery } },
    { placeholderData: keepPreviousData },
  );

  const columns: Column<AssessmentRequest>[] = [
    {
      header: 'Member',
      renderCell: ({ member }) => <MemberLink member={member} path={`/members/${member.id}/assessments`} />,
    },
    {
      header: 'Movement and result',
      renderCell: ({ typeId, result }) => (
        <MovementRow
          movementId={typeId}
          detail={formatAssessmentMetrics(result?.metrics ?? []).map((line) => (
            <div key={line}>{line}</div>
          ))}
        />
      ),
    },
    { header: 'Due', visibleFrom: 'md', renderCell: ({ dueDate }) => formatDay(dueDate) },
    {
      header: 'Status',
      renderCell: ({ status, result }) => (
        <StatusChip
          {...(result?.isReviewed === false ? MEMBER_STATUS_CHIPS.newAssessment : REQUEST_STATUS_CHIPS[status])}
        />
      ),
    },
    {
      header: 'Actions',
      headerContent: null,
      width: 1,
      renderCell: (request) => request.status !== 'completed' && <WithdrawRequestButton request={request} />,
    },
  ];
  const filters = (
    <ListFilters
      statuses={ASSESSMENT_REQUEST_STATUSES}
      chips={REQUEST_STATUS_CHIPS}
      values={values}
      onChange={setFilter}
    />
  );
  const emptyState =
    values.status || requestQuery.search ? (
      <EmptyState icon={SearchX} title="No requests match" description="Try another name or status." />
    ) : (
      <EmptyState
        icon={ClipboardCheck}
        title="No assessments yet"
        description="Ask members to measure a joint range with their phone. Their first result becomes their baseline."
      />
    );

  return (
    <>
      <PageHeader overline={department.name} title="Assessments">
        <DialogButton
          variant="primary"
          leftSection={<Plus size={20} />}
          renderDialog={(onClose) => <RequestAssessmentDialog onClose={onClose} />}
        >
          Request assessment
        </DialogButton>
      </PageHeader>
      <Panel title="Requests" subtitle={formatPageRange(values, requestsQuery.data?.totalCount)} actions={filters}>
        <PagedTable
          query={requestsQuery}
          label="Requests"
          columns={columns}
          getRowKey={({ id }) => id}
          emptyState={emptyState}
          paging={values}
          onPageChange={setPage}
        />
      </Panel>
    </>
  );
}

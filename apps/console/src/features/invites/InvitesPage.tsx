import { INVITE_STATUSES, type Invite, type InviteStatus } from '@fitness/api-contract/staff';
import { Text } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import { Plus, SearchX, Ticket } from 'lucide-react';
import type { ReactNode } from 'react';
import { api } from '../../api/api';
import { useCurrentStaff } from '../../api/CurrentStaffContext';
import { useListQuery } from '../../api/useListQuery';
import type { Column } from '../../components/DataTable';
import { DialogButton } from '../../components/DialogButton';
import { EmptyState } from '../../components/EmptyState';
import { ListFilters } from '../../components/ListFilters';
import { MemberLink } from '../../components/MemberLink';
import { PagedTable } from '../../components/PagedTable';
import { PageHeader } from '../../components/PageHeader';
import { Panel } from '../../components/Panel';
import { StatusChip } from '../../components/StatusChip';
import { formatStationAndShift } from '../../formatting/members';
import { formatPageRange } from '../../formatting/numbers';
import { useDateFormats } from '../../formatting/useDateFormats';
import { InviteActions } from './InviteActions';
import { formatInviteCode, INVITE_STATUS_CHIPS } from './inviteTexts';
import { IssueInvitesDialog } from './IssueInvitesDialog';
import { PrintOpenInvitesButton } from './PrintOpenInvitesButton';

export function InvitesPage(): ReactNode {
  const { department } = useCurrentStaff();
  const { formatInstantDay } = useDateFormats();
  const { values, requestQuery, setFilter, setPage } = useListQuery<{ status?: InviteStatus }>({});
  const invitesQuery = api.useQuery(
    'get',
    '/staff/invites',
    { params: { query: requestQuery } },
    { placeholderData: keepPreviousData },
  );

  const columns: Column<Invite>[] = [
    {
      header: 'Member',
      renderCell: ({ member }) => <MemberLink member={member} path={`/members/${member.id}/access`} />,
    },
    { header: 'Station, shift', visibleFrom: 'md', renderCell: ({ member }) => formatStationAndShift(member) || '–' },
    {
      header: 'Code',
      renderCell: ({ code, status }) => (
        <Text
          component="code"
          variant="metric"
          fz={20}
          lts="0.06em"
          c={status === 'issued' ? 'var(--color-text)' : 'var(--color-text-tertiary)'}
        >
          {formatInviteCode(code)}
        </Text>
      ),
    },
    { header: 'Status', renderCell: ({ status }) => <StatusChip {...INVITE_STATUS_CHIPS[status]} /> },
    { header: 'Issued', visibleFrom: 'xl', renderCell: ({ createdAt }) => formatInstantDay(createdAt) },
    {
      header: 'Expires',
      visibleFrom: 'md',
      renderCell: ({ status, expiresAt }) =>
        status === 'issued' || status === 'expired' ? formatInstantDay(expiresAt) : '–',
    },
    { header: 'Actions', headerContent: null, width: 1, renderCell: (invite) => <InviteActions invite={invite} /> },
  ];
  const filters = (
    <ListFilters statuses={INVITE_STATUSES} chips={INVITE_STATUS_CHIPS} values={values} onChange={setFilter} />
  );
  const emptyState =
    values.status || requestQuery.search ? (
      <EmptyState icon={SearchX} title="No codes match" description="Try another name or status." />
    ) : (
      <EmptyState
        icon={Ticket}
        title="No codes yet"
        description="After a member's screening, issue a code and hand them the printed card."
      />
    );

  return (
    <>
      <PageHeader overline={department.name} title="Invite codes">
        <PrintOpenInvitesButton />
        <DialogButton
          variant="primary"
          leftSection={<Plus size={20} />}
          renderDialog={(onClose) => <IssueInvitesDialog onClose={onClose} />}
        >
          Issue invite codes
        </DialogButton>
      </PageHeader>
      <Panel title="Codes" subtitle={formatPageRange(values, invitesQuery.data?.totalCount)} actions={filters}>
        <PagedTable
          query={invitesQuery}
          label="Invite codes"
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

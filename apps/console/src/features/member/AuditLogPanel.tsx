import type { AuditEntry } from '@fitness/api-contract/staff';
import { keepPreviousData } from '@tanstack/react-query';
import { Download, Eye, List } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { api } from '../../api/api';
import type { Column } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { PagedTable } from '../../components/PagedTable';
import { Panel } from '../../components/Panel';
import { StatusChip, type StatusChipProps } from '../../components/StatusChip';
import { useDateFormats } from '../../formatting/useDateFormats';

const PAGE_SIZE = 10;

const ACTION_CHIPS: Record<AuditEntry['action'], StatusChipProps> = {
  list: { label: 'Seen in a list', icon: List },
  view: { label: 'Viewed', icon: Eye },
  export: { label: 'Exported', icon: Download },
};

export function AuditLogPanel({ memberId }: { memberId: string }): ReactNode {
  const { formatInstant } = useDateFormats();
  const [page, setPage] = useState(1);
  const paging = { page, pageSize: PAGE_SIZE };
  const auditQuery = api.useQuery(
    'get',
    '/staff/members/{memberId}/audit-log',
    { params: { path: { memberId }, query: paging } },
    { placeholderData: keepPreviousData },
  );

  const columns: Column<AuditEntry>[] = [
    { header: 'Clinician', renderCell: ({ staffName }) => <strong>{staffName}</strong> },
    { header: 'Email', visibleFrom: 'md', renderCell: ({ staffEmail }) => staffEmail },
    { header: 'Action', renderCell: ({ action }) => <StatusChip {...ACTION_CHIPS[action]} /> },
    { header: 'Time', renderCell: ({ occurredAt }) => formatInstant(occurredAt) },
  ];

  return (
    <Panel title="Who viewed this record">
      <PagedTable
        query={auditQuery}
        label="Access log"
        columns={columns}
        getRowKey={(_, index) => index}
        emptyState={
          <EmptyState
            icon={Eye}
            title="No views yet"
            description="Every view and export of this record is listed here."
          />
        }
        paging={paging}
        onPageChange={setPage}
      />
    </Panel>
  );
}

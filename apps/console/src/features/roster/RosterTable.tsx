import type { RosterRow, RosterSortKey } from '@fitness/api-contract/staff';
import { Group, UnstyledButton } from '@mantine/core';
import { ArrowDown, ArrowUp, ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { DataTable, type Column } from '../../components/DataTable';
import { MemberLink } from '../../components/MemberLink';
import { StatusChip } from '../../components/StatusChip';
import { formatStationAndShift } from '../../formatting/members';
import { useDateFormats } from '../../formatting/useDateFormats';
import { MEMBER_STATUS_CHIPS } from './memberStatusChips';
import { AdherenceCell, QualityCell, RecentDaysCell } from './rosterCells';

export interface RosterOrder {
  sort: RosterSortKey;
  direction: 'asc' | 'desc';
}

interface RosterTableProps {
  rows: readonly RosterRow[];
  order: RosterOrder;
  onOrderChange: (order: RosterOrder) => void;
}

const DIRECTIONS = {
  asc: { name: 'ascending', icon: <ArrowUp size={14} />, opposite: 'desc' },
  desc: { name: 'descending', icon: <ArrowDown size={14} />, opposite: 'asc' },
} as const;

export function RosterTable({ rows, order, onOrderChange }: RosterTableProps): ReactNode {
  const { formatDay } = useDateFormats();

  function createSortHeader(header: string, sort: RosterSortKey): Omit<Column<RosterRow>, 'renderCell'> {
    const direction = order.sort === sort ? DIRECTIONS[order.direction] : null;
    const headerContent = (
      <UnstyledButton
        h={44}
        fz="inherit"
        lts="inherit"
        tt="inherit"
        c={direction ? 'var(--color-text)' : undefined}
        style={{ outlineOffset: -2 }}
        onClick={() => onOrderChange({ sort, direction: direction?.opposite ?? 'asc' })}
      >
        <Group component="span" gap={4} wrap="nowrap">
          {header}
          {direction?.icon}
        </Group>
      </UnstyledButton>
    );
    return { header, headerContent, sortDirection: direction?.name };
  }

  const columns: Column<RosterRow>[] = [
    { ...createSortHeader('Member', 'name'), width: '20%', renderCell: (row) => <MemberLink member={row} /> },
    {
      ...createSortHeader('Station, shift', 'station'),
      visibleFrom: 'md',
      renderCell: (row) => formatStationAndShift(row) || '–',
    },
    { header: 'Last 7 days', visibleFrom: 'sm', renderCell: (row) => <RecentDaysCell {...row} /> },
    {
      ...createSortHeader('Adherence, 4 wk', 'adherence'),
      visibleFrom: 'xs',
      renderCell: (row) => <AdherenceCell {...row} />,
    },
    { ...createSortHeader('Rep quality', 'quality'), visibleFrom: 'lg', renderCell: (row) => <QualityCell {...row} /> },
    {
      ...createSortHeader('Last session', 'lastSession'),
      visibleFrom: 'xl',
      renderCell: ({ lastSessionDate }) => (lastSessionDate ? formatDay(lastSessionDate) : 'None yet'),
    },
    {
      ...createSortHeader('Status', 'status'),
      renderCell: ({ status }) => (
        <Group justify="space-between" gap={4} wrap="nowrap">
          <StatusChip {...MEMBER_STATUS_CHIPS[status]} />
          <ChevronRight size={18} />
        </Group>
      ),
    },
  ];

  return <DataTable label="Roster" columns={columns} rows={rows} getRowKey={(row) => row.id} />;
}

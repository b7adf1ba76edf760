import type { RosterImportRow, RosterRowError } from '@fitness/api-contract/staff';
import { Group } from '@mantine/core';
import { CircleHelp, Pencil, Plus, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Column } from '../../components/DataTable';
import { Panel } from '../../components/Panel';
import { StatusChip, type StatusChipProps } from '../../components/StatusChip';
import { FileRowsTable } from './FileRowsTable';

const ACTION_CHIPS: Record<RosterImportRow['action'], StatusChipProps> = {
  create: { label: 'New', tone: 'accent', icon: Plus },
  update: { label: 'Update', icon: Pencil },
  unchanged: { label: 'Unchanged' },
  confirm: { label: 'Same name', tone: 'warning', icon: CircleHelp },
};

/** A second import is mostly unchanged rows, which must not hide the others. */
const ACTION_ORDER: RosterImportRow['action'][] = ['update', 'confirm', 'create', 'unchanged'];

function NameCell({ member, action, candidates: [match] }: RosterImportRow): ReactNode {
  return (
    <>
      <strong>{member.name}</strong>
      {action === 'update' && match && match.name !== member.name && <div>Was {match.name}</div>}
    </>
  );
}

const ROW_COLUMNS: Column<RosterImportRow>[] = [
  { header: 'Name', renderCell: (row) => <NameCell {...row} /> },
  { header: 'Employee ID', visibleFrom: 'sm', renderCell: ({ member }) => member.employeeId ?? '–' },
  { header: 'Station', visibleFrom: 'sm', renderCell: ({ member }) => member.station ?? '–' },
  { header: 'Shift', visibleFrom: 'sm', renderCell: ({ member }) => member.shift ?? '–' },
  { header: 'Email', visibleFrom: 'md', renderCell: ({ member }) => member.email ?? '–' },
  { header: 'Result', renderCell: ({ action }) => <StatusChip {...ACTION_CHIPS[action]} /> },
];

const ERROR_COLUMNS: Column<RosterRowError>[] = [
  {
    header: 'Problem',
    renderCell: ({ message }) => (
      <Group gap="xs" wrap="nowrap" c="var(--color-warning)" fw={500}>
        <TriangleAlert size={17} />
        {message}
      </Group>
    ),
  },
];

export function ImportRowsPanel({ rows }: { rows: readonly RosterImportRow[] }): ReactNode {
  const sortedRows = ACTION_ORDER.flatMap((action) => rows.filter((row) => row.action === action));
  return (
    <Panel title="Preview" subtitle="Changes come first. Check that each column was read as you meant it.">
      <FileRowsTable label="Preview" columns={ROW_COLUMNS} rows={sortedRows} />
    </Panel>
  );
}

export function ImportErrorsPanel({ errors }: { errors: readonly RosterRowError[] }): ReactNode {
  return (
    <Panel title="Rows with errors" subtitle="These are left out. Correct them in the file and import it again.">
      <FileRowsTable label="Rows with errors" columns={ERROR_COLUMNS} rows={errors} />
    </Panel>
  );
}

import type { RosterGroup, RosterRow } from '@fitness/api-contract/staff';
import { SegmentedControl } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import { ChevronRight, UsersRound } from 'lucide-react';
import type { ReactNode } from 'react';
import { api } from '../../api/api';
import { useListQuery } from '../../api/useListQuery';
import type { Column } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { MemberLink } from '../../components/MemberLink';
import type { Option } from '../../components/OptionSelect';
import { PagedTable } from '../../components/PagedTable';
import { Panel } from '../../components/Panel';
import { SearchInput } from '../../components/SearchInput';
import { StatusChip } from '../../components/StatusChip';
import { formatStationAndShift } from '../../formatting/members';
import { formatPageRange } from '../../formatting/numbers';
import { useDateFormats } from '../../formatting/useDateFormats';

const PAGE_SIZE = 10;

const GROUP_OPTIONS: Option<RosterGroup>[] = [
  { value: 'active', label: 'All' },
  { value: 'hasProgram', label: 'Prescribed' },
  { value: 'noProgram', label: 'No program' },
];

export function MemberProgramsPanel(): ReactNode {
  const { formatInstantDay } = useDateFormats();
  const { values, requestQuery, setFilter, setPage } = useListQuery<{ group: RosterGroup }>(
    { group: 'active' },
    PAGE_SIZE,
  );
  const rosterQuery = api.useQuery(
    'get',
    '/staff/members',
    { params: { query: { ...requestQuery, sort: 'name' } } },
    { placeholderData: keepPreviousData },
  );

  const columns: Column<RosterRow>[] = [
    { header: 'Member', renderCell: (row) => <MemberLink member={row} path={`/programs/members/${row.id}`} /> },
    { header: 'Station, shift', visibleFrom: 'md', renderCell: (row) => formatStationAndShift(row) || '–' },
    {
      header: 'Program',
      renderCell: ({ program }) => (program ? <strong>{program.name}</strong> : <StatusChip label="No program" />),
    },
    { header: 'Version', visibleFrom: 'sm', renderCell: ({ program }) => program?.version ?? '–' },
    {
      header: 'Published',
      visibleFrom: 'sm',
      renderCell: ({ program }) => (program ? formatInstantDay(program.publishedAt) : '–'),
    },
    { header: 'Open', headerContent: null, width: 1, renderCell: () => <ChevronRight size={18} display="block" /> },
  ];
  const filters = (
    <>
      <SegmentedControl
        aria-label="Show"
        data={GROUP_OPTIONS}
        value={values.group}
        onChange={(group) => setFilter({ group })}
      />
      <SearchInput label="Search members" value={values.search} onChange={(search) => setFilter({ search })} />
    </>
  );

  return (
    <Panel title="Member programs" subtitle={formatPageRange(values, rosterQuery.data?.totalCount)} actions={filters}>
      <PagedTable
        query={rosterQuery}
        label="Member programs"
        columns={columns}
        getRowKey={({ id }) => id}
        emptyState={
          <EmptyState
            icon={UsersRound}
            title="No members to show"
            description="Change the search or the filter, or add people on the Members page."
          />
        }
        paging={values}
        onPageChange={setPage}
      />
    </Panel>
  );
}

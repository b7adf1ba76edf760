import { DEFAULT_PAGE_SIZE, type RosterFilter, type RosterGroup } from '@fitness/api-contract/staff';
import { Divider, Group } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import { SearchX, UsersRound } from 'lucide-react';
import type { ReactNode } from 'react';
import { api } from '../../api/api';
import { useListQuery } from '../../api/useListQuery';
import { DAY_LEGEND_ENTRIES } from '../../components/DaySymbol';
import { EmptyState } from '../../components/EmptyState';
import { Legend } from '../../components/Legend';
import { OptionSelect, type Option } from '../../components/OptionSelect';
import { Pager } from '../../components/Pager';
import { Panel } from '../../components/Panel';
import { QueryResult } from '../../components/QueryResult';
import { SearchInput } from '../../components/SearchInput';
import { formatPageRange } from '../../formatting/numbers';
import { AddMemberButtons } from './AddMemberButtons';
import { ShiftFilter, StationFilter } from './rosterFilterControls';
import { RosterTable, type RosterOrder } from './RosterTable';

const COMPACT_PAGE_SIZE = 6;

const GROUP_OPTIONS: Option<RosterGroup | undefined>[] = [
  { value: undefined, label: 'All members' },
  { value: 'needsAttention', label: 'Needs attention' },
  { value: 'noProgram', label: 'No program' },
  { value: 'notInvited', label: 'Needs a code' },
  { value: 'signedUp', label: 'Signed up' },
  { value: 'deactivated', label: 'Deactivated' },
];

export function RosterPanel({ isCompact = false }: { isCompact?: boolean }): ReactNode {
  const { values, requestQuery, setFilter, setPage } = useListQuery<RosterFilter & RosterOrder>(
    { sort: isCompact ? 'status' : 'name', direction: 'asc' },
    isCompact ? COMPACT_PAGE_SIZE : DEFAULT_PAGE_SIZE,
  );
  const rosterQuery = api.useQuery(
    'get',
    '/staff/members',
    { params: { query: requestQuery } },
    { placeholderData: keepPreviousData },
  );
  const isFiltered = [requestQuery.search, values.group, values.station, values.shift].some(Boolean);

  const filters = (
    <>
      {!isCompact && (
        <>
          <OptionSelect
            aria-label="Show"
            options={GROUP_OPTIONS}
            value={values.group}
            onChange={(group) => setFilter({ group })}
          />
          <StationFilter value={values.station} onChange={(station) => setFilter({ station })} />
        </>
      )}
      <ShiftFilter value={values.shift} onChange={(shift) => setFilter({ shift })} />
      <SearchInput label="Search members" value={values.search} onChange={(search) => setFilter({ search })} />
    </>
  );
  const emptyState =
    isFiltered || rosterQuery.isPlaceholderData ? (
      <EmptyState icon={SearchX} title="No members match" description="Try another name, or widen the filters." />
    ) : (
      <EmptyState
        icon={UsersRound}
        title="No members yet"
        description="Import your department's roster from a spreadsheet, or add members one at a time."
      >
        {isCompact && <AddMemberButtons variant="secondary" />}
      </EmptyState>
    );

  return (
    <Panel title="Roster" subtitle={formatPageRange(values, rosterQuery.data?.totalCount)} actions={filters}>
      <QueryResult query={rosterQuery} subject="the roster" loadingRowCount={COMPACT_PAGE_SIZE}>
        {({ items, totalCount }) =>
          totalCount === 0 ? (
            emptyState
          ) : (
            <>
              <RosterTable rows={items} order={values} onOrderChange={setFilter} />
              <Divider mx={-8} />
              <Group justify="space-between" gap={0} mt={4} mb={-10}>
                <Legend entries={DAY_LEGEND_ENTRIES} />
                <Pager {...values} totalCount={totalCount} onChange={setPage} />
              </Group>
            </>
          )
        }
      </QueryResult>
    </Panel>
  );
}

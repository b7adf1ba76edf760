import type { MemberSummary, RosterFilter, RosterGroup } from '@fitness/api-contract/staff';
import { Box, Checkbox, Divider, Group, Input, Stack, Text } from '@mantine/core';
import { useDebouncedValue, useSetState } from '@mantine/hooks';
import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '../../api/api';
import { SEARCH_DEBOUNCE_MS } from '../../api/useListQuery';
import { QueryResult } from '../../components/QueryResult';
import { SearchInput } from '../../components/SearchInput';
import { formatMemberDetails } from '../../formatting/members';
import { ShiftFilter, StationFilter } from './rosterFilterControls';

interface SelectionProps {
  selectedIds: readonly string[];
  onChange: (memberIds: string[]) => void;
}

interface MemberPickerProps extends SelectionProps {
  label: string;
  group: RosterGroup;
  hasError: boolean;
}

const MAX_VISIBLE_ROWS = 100;

function MemberCheckboxes({
  members,
  selectedIds,
  onChange,
}: SelectionProps & { members: MemberSummary[] }): ReactNode {
  const selection = new Set(selectedIds);
  const selectedCount = members.filter(({ id }) => selection.has(id)).length;

  function setSelected(changedMembers: readonly MemberSummary[], isSelected: boolean): void {
    const changedIds = new Set(changedMembers.map(({ id }) => id));
    const otherIds = selectedIds.filter((id) => !changedIds.has(id));
    onChange(isSelected ? [...otherIds, ...changedIds] : otherIds);
  }

  if (members.length === 0) {
    return (
      <Text c="dimmed" ta="center" py="xl">
        No members to choose from here.
      </Text>
    );
  }
  return (
    <div>
      <Checkbox
        label={`Select all ${members.length}`}
        fw={600}

        checked={selectedCount === members.length}
        indeterminate={selectedCount > 0 && selectedCount < members.length}
        onChange={() => setSelected(members, selectedCount < members.length)}
      />
      <Divider />
      <Box mah={242} px={4} mx={-4} style={{ overflowY: 'auto' }}>
        {members.slice(0, MAX_VISIBLE_ROWS).map((member) => (
          <Checkbox
            key={member.id}

            label={
              <Group component="span" justify="space-between" gap="0 12px">
                {member.name}{' '}
                <Text span size="sm" c="dimmed">
                  {formatMemberDetails(member)}
                </Text>
              </Group>
            }
            checked={selection.has(member.id)}
            onChange={(event) => setSelected([member], event.currentTarget.checked)}
          />
        ))}
        {members.length > MAX_VISIBLE_ROWS && (
          <Text size="sm" c="dimmed" py="xs">
            And {members.length - MAX_VISIBLE_ROWS} more. Search or filter to find them.
          </Text>
        )}
      </Box>
    </div>
  );
}

export function MemberPicker({ label, group, hasError, ...selectionProps }: MemberPickerProps): ReactNode {
  const [filter, setFilter] = useSetState<RosterFilter>({ group });
  const [search] = useDebouncedValue(filter.search, SEARCH_DEBOUNCE_MS);
  const optionsQuery = api.useQuery(
    'get',
    '/staff/member-options',
    { params: { query: { ...filter, search } } },
    { placeholderData: keepPreviousData },
  );

  return (
    <Input.Wrapper
      label={`${label} · ${selectionProps.selectedIds.length} selected`}
      labelElement="div"
      error={hasError && 'Choose at least one member'}
    >
      <Stack gap={4}>
        <Group gap="xs">
          <Box flex="1 1 10rem">
            <SearchInput
              label="Search members"
              width="100%"
              value={filter.search ?? ''}
              onChange={(text) => setFilter({ search: text })}
            />
          </Box>
          <StationFilter value={filter.station} onChange={(station) => setFilter({ station })} />
          <ShiftFilter value={filter.shift} onChange={(shift) => setFilter({ shift })} />
        </Group>
        {/* While the previous filter's members are still listed, "Select all" would select the wrong ones. */}
        <div inert={optionsQuery.isPlaceholderData || search !== filter.search}>
          <QueryResult query={optionsQuery} subject="the members">
            {(members) => <MemberCheckboxes members={members} {...selectionProps} />}
          </QueryResult>
        </div>
      </Stack>
    </Input.Wrapper>
  );
}

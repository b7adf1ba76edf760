import { SegmentedControl } from '@mantine/core';
import type { ReactNode } from 'react';
import { SearchInput } from './SearchInput';
import type { StatusChipProps } from './StatusChip';

interface ListFiltersProps<Status extends string> {
  statuses: readonly Status[];
  chips: Record<Status, StatusChipProps>;
  /** An undefined `status` matches every status. */
  values: { status?: Status; search: string };
  onChange: (changes: { status?: Status } | { search: string }) => void;
}

export function ListFilters<Status extends string>({
  statuses,
  chips,
  values,
  onChange,
}: ListFiltersProps<Status>): ReactNode {
  return (
    <>
      <SegmentedControl<string>
        aria-label="Status"
        data={[
          { value: 'all', label: 'All' },
          ...statuses.map((status) => ({ value: status, label: chips[status].label })),
        ]}
        value={values.status ?? 'all'}
        onChange={(selectedValue) => onChange({ status: statuses.find((status) => status === selectedValue) })}
      />
      <SearchInput label="Search members" value={values.search} onChange={(search) => onChange({ search })} />
    </>
  );
}

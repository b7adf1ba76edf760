import { SegmentedControl } from '@mantine/core';
import type { ReactNode } from 'react';
import type { StatusChipProps } from './StatusChip';

interface StatusFilterProps<Status extends string> {
  statuses: readonly Status[];
  chips: Record<Status, StatusChipProps>;
  /** Undefined matches every status. */
  value: Status | undefined;
  onChange: (status: Status | undefined) => void;
}

export function StatusFilter<Status extends string>({
  statuses,
  chips,
  value,
  onChange,
}: StatusFilterProps<Status>): ReactNode {
  return (
    <SegmentedControl<string>
      aria-label="Status"
      data={[
        { value: 'all', label: 'All' },
        ...statuses.map((status) => ({ value: status, label: chips[status].label })),
      ]}
      value={value ?? 'all'}
      onChange={(selectedValue) => onChange(statuses.find((status) => status === selectedValue))}
    />
  );
}

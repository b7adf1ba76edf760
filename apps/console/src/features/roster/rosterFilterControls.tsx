import { SegmentedControl } from '@mantine/core';
import type { ReactNode } from 'react';
import { api } from '../../api/api';
import { OptionSelect } from '../../components/OptionSelect';
import { formatStation } from '../../formatting/members';

interface FilterProps {
  /** Undefined matches every member. */
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

/** Shift names with more characters in total do not fit in a segmented control. */
const MAX_SEGMENT_CHARACTERS = 5;

export function StationFilter(props: FilterProps): ReactNode {
  const stations = api.useQuery('get', '/staff/member-filters').data?.stations ?? [];
  if (stations.length === 0) return null;
  const options = stations.map((station) => ({ value: station, label: formatStation(station) }));
  return (
    <OptionSelect
      aria-label="Station"
      maw={200}
      options={[{ value: undefined, label: 'All stations' }, ...options]}
      {...props}
    />
  );
}

export function ShiftFilter({ value, onChange }: FilterProps): ReactNode {
  const shifts = api.useQuery('get', '/staff/member-filters').data?.shifts ?? [];
  if (shifts.length === 0) return null;
  const options = [{ value: '', label: 'All shifts' }, ...shifts.map((shift) => ({ value: shift, label: shift }))];
  const controlProps = {
    'aria-label': 'Shift',
    value: value ?? '',
    onChange: (shift: string) => onChange(shift || undefined),
  };
  return shifts.join('').length <= MAX_SEGMENT_CHARACTERS ? (
    <SegmentedControl data={options} {...controlProps} />
  ) : (
    <OptionSelect maw={200} options={options} {...controlProps} />
  );
}

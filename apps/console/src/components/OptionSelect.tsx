import { NativeSelect, type NativeSelectProps } from '@mantine/core';
import { ChevronDown } from 'lucide-react';
import type { ReactNode } from 'react';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface OptionSelectProps<Value> extends Omit<NativeSelectProps, 'value' | 'onChange' | 'data'> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A native select whose values keep their type. */
export function OptionSelect<Value>({ options, value, onChange, ...selectProps }: OptionSelectProps<Value>): ReactNode {
  return (
    <NativeSelect
      {...selectProps}
      rightSection={<ChevronDown size={18} />}
      data={options.map(({ label }, index) => ({ label, value: String(index) }))}
      value={options.findIndex((option) => option.value === value)}
      onChange={(event) => {
        const option = options[event.currentTarget.selectedIndex];
        if (option) onChange(option.value);
      }}
    />
  );
}

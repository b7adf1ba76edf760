import { Group, Input, Toggle } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Option } from './OptionSelect';

interface ToggleGroupProps<Value> {
  label: string;
  description?: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function ToggleGroup<Value>({
  label,
  description,
  options,
  values,
  onChange,
}: ToggleGroupProps<Value>): ReactNode {
  return (
    <Input.Wrapper label={label} labelElement="div" description={description} flex="1 1 auto">
      <Group role="group" aria-label={label} gap={4}>
        {options.map((option) => (
          <Toggle
            key={option.label}
            flex="1 1 auto"
            active={values.includes(option.value)}
            onActiveChange={(isActive) =>
              onChange(isActive ? [...values, option.value] : values.filter((value) => value !== option.value))
            }
          >
            {option.label}
          </Toggle>
        ))}
      </Group>
    </Input.Wrapper>
  );
}

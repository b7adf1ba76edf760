import type { ComponentProps, ReactNode } from 'react';
import { DividedList } from '../content/DividedList';
import { Row } from '../content/Row';
import { CheckBadge } from '../feedback/CheckBadge';
import { SelectionPressable } from './SelectionPressable';

export interface RadioOption<Value> extends Pick<
  ComponentProps<typeof Row>,
  'title' | 'subtitle' | 'icon' | 'leading'
> {
  value: Value;
}

interface RadioListProps<Value> {
  label: string;
  options: readonly RadioOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function RadioList<Value>({ label, options, value, onChange }: RadioListProps<Value>): ReactNode {
  return (
    <DividedList role="radiogroup" aria-label={label}>
      {options.map(({ value: optionValue, ...rowProps }) => (
        <SelectionPressable
          key={rowProps.title}
          role="radio"
          aria-label={rowProps.title}
          aria-checked={optionValue === value}
          onPress={() => onChange(optionValue)}
        >
          <Row {...rowProps} trailing={optionValue === value && <CheckBadge variant="inverse" />} />
        </SelectionPressable>
      ))}
    </DividedList>
  );
}

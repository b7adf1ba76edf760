import { NumberInput } from '@mantine/core';
import { clamp } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';

interface IntegerInputProps {
  label: string;
  value: number | null;
  min: number;
  max: number;
  placeholder?: string;
  width?: number;
  onChange: (value: number) => void;
  /** Without it, an emptied field returns to `value` when it loses focus. */
  onClear?: () => void;
}

const INPUT_STYLE = { font: '700 1.375rem var(--mantine-font-family-headings)' };

export function IntegerInput({
  value,
  min,
  max,
  width = 72,
  onChange,
  onClear,
  ...inputProps
}: IntegerInputProps): ReactNode {
  const [typedValue, setTypedValue] = useState<string | number | null>(null);

  function updateValue(newValue: string | number): void {
    setTypedValue(newValue);
    const integer = Number.parseInt(String(newValue), 10);
    if (Number.isNaN(integer)) onClear?.();
    else onChange(clamp(integer, min, max));
  }

  const isOutOfRange = typeof typedValue === 'number' && (typedValue < min || typedValue > max);
  return (
    <NumberInput
      {...inputProps}
      w={width}
      min={min}
      max={max}
      allowDecimal={false}
      allowNegative={min < 0}
      clampBehavior="none"
      styles={{ input: INPUT_STYLE }}
      error={isOutOfRange && `${min} to ${max}`}
      value={typedValue ?? value ?? ''}
      onChange={updateValue}
      onBlur={() => setTypedValue(null)}
    />
  );
}

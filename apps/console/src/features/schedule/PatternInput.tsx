import { MAX_SHIFT_PATTERN_DAYS, type ShiftPattern } from '@fitness/programs';
import { ActionIcon, Group, Input, Toggle } from '@mantine/core';
import { Minus, Plus } from 'lucide-react';
import type { ReactNode } from 'react';

interface PatternInputProps {
  pattern: ShiftPattern;
  onChange: (pattern: ShiftPattern) => void;
}

export function PatternInput({ pattern, onChange }: PatternInputProps): ReactNode {
  return (
    <Input.Wrapper label={`On-shift days in a ${pattern.length}-day cycle`} labelElement="div">
      <Group gap={4}>
        {pattern.map((status, index) => (
          <Toggle
            key={index}
            aria-label={`Day ${index + 1}`}
            active={status === 1}
            onActiveChange={(isActive) => onChange(pattern.with(index, isActive ? 1 : 0))}
          >
            {index + 1}
          </Toggle>
        ))}
        <Group gap={0} ml="auto">
          <ActionIcon
            aria-label="Remove the last day"
            disabled={pattern.length <= 1}
            onClick={() => onChange(pattern.slice(0, -1))}
          >
            <Minus size={20} />
          </ActionIcon>
          <ActionIcon
            aria-label="Add a day"
            disabled={pattern.length >= MAX_SHIFT_PATTERN_DAYS}
            onClick={() => onChange([...pattern, 0])}
          >
            <Plus size={20} />
          </ActionIcon>
        </Group>
      </Group>
    </Input.Wrapper>
  );
}

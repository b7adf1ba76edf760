import { FOCUS_AREA_LABELS, FOCUS_AREAS, type FocusArea } from '@fitness/exercises';
import { Checkbox, Group, Input, SegmentedControl } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Option } from '../../components/OptionSelect';
import type { Finding } from './formatFinding';

interface FindingsInputProps {
  findings: readonly Finding[];
  onChange: (findings: Finding[]) => void;
}

const SIDE_OPTIONS: Option<Finding['side']>[] = [
  { value: 'left', label: 'Left' },
  { value: 'both', label: 'Both' },
  { value: 'right', label: 'Right' },
];

export function FindingsInput({ findings, onChange }: FindingsInputProps): ReactNode {
  function setSide(changedArea: FocusArea, side: Finding['side'] | null): void {
    const changedFindings = side ? [{ focusArea: changedArea, side }] : [];
    onChange(
      FOCUS_AREAS.flatMap((area) =>
        area === changedArea ? changedFindings : findings.filter(({ focusArea }) => focusArea === area),
      ),
    );
  }

  return (
    <Input.Wrapper role="group" aria-label="Focus areas" label="Focus areas" labelElement="div">
      {FOCUS_AREAS.map((area) => {
        const label = FOCUS_AREA_LABELS[area];
        const finding = findings.find(({ focusArea }) => focusArea === area);
        return (
          <Group key={area} h={52} wrap="nowrap">
            <Checkbox
              label={label}
              flex={1}
              checked={finding !== undefined}
              onChange={() => setSide(area, finding ? null : 'both')}
            />
            {finding && (
              <SegmentedControl
                aria-label={`${label} side`}
                data={SIDE_OPTIONS}
                value={finding.side}
                onChange={(side) => setSide(area, side)}
              />
            )}
          </Group>
        );
      })}
    </Input.Wrapper>
  );
}

import { MAX_HOLD_SECONDS, MAX_REPS, MAX_SETS, type PrescribedItem } from '@fitness/api-contract/staff';
import { getExercise, validatePersonalRange } from '@fitness/exercises';
import { SHIFT_FILTERS, WEEKDAYS, type ItemSide, type ShiftFilter } from '@fitness/programs';
import { Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { HeroCard } from '../../components/HeroCard';
import { OptionSelect, type Option } from '../../components/OptionSelect';
import { ToggleGroup } from '../../components/ToggleGroup';
import { Demonstration } from './Demonstration';
import { IntegerInput } from './IntegerInput';
import { SHIFT_FILTER_LABELS } from './itemTexts';

interface ItemFieldsProps {
  item: PrescribedItem;
  onChange: (changes: Partial<PrescribedItem>) => void;
}

const MAX_DEGREES = 360;

const SIDE_OPTIONS: Option<ItemSide | null>[] = [
  { value: 'each', label: 'Each' },
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
];

const SHIFT_OPTIONS: Option<ShiftFilter | null>[] = [
  { value: null, label: 'On or off shift' },
  ...SHIFT_FILTERS.map((value) => ({ value, label: SHIFT_FILTER_LABELS[value] })),
];

function PersonalRangeFields({ item, onChange }: ItemFieldsProps): ReactNode {
  const exercise = getExercise(item.exerciseId);
  const fields = [
    { key: 'startDegrees', label: 'Start, °', placeholder: String(exercise.startDegrees) },
    { key: 'targetDegrees', label: 'Target, °', placeholder: String(exercise.targetDegrees) },
    { key: 'limitDegrees', label: 'Limit, °', placeholder: '–' },
  ] as const;

  return (
    <>
      {fields.map(({ key, ...field }) => (
        <IntegerInput
          key={key}
          {...field}
          width={84}
          min={-MAX_DEGREES}
          max={MAX_DEGREES}
          value={item[key]}
          onChange={(degrees) => onChange({ [key]: degrees })}
          onClear={() => onChange({ [key]: null })}
        />
      ))}
      <Text fz={13} lh={1.25} c="dimmed" flex="1 1 7rem" mt={22}>
        Personal range of the {exercise.angleName.toLowerCase()}. Blank uses the standard.
      </Text>
    </>
  );
}

export function ItemFields({ item, onChange }: ItemFieldsProps): ReactNode {
  const exercise = getExercise(item.exerciseId);
  const hasValidRange = validatePersonalRange(exercise, item) === null;

  return (
    <Stack gap="sm" px={14} pt={4} pb={14}>
      <Group gap="sm" align="start">
        <IntegerInput label="Sets" min={1} max={MAX_SETS} value={item.sets} onChange={(sets) => onChange({ sets })} />
        <IntegerInput label="Reps" min={1} max={MAX_REPS} value={item.reps} onChange={(reps) => onChange({ reps })} />
        <IntegerInput
          label="Hold, s"
          placeholder="–"
          width={80}
          min={1}
          max={MAX_HOLD_SECONDS}
          value={item.holdSeconds}
          onChange={(holdSeconds) => onChange({ holdSeconds })}
          onClear={() => onChange({ holdSeconds: null })}
        />
        {exercise.isPerSide && (
          <OptionSelect
            label="Side"
            w={92}
            options={SIDE_OPTIONS}
            value={item.side}
            onChange={(side) => onChange({ side })}
          />
        )}
        <ToggleGroup
          label="Days"
          options={WEEKDAYS}
          values={item.daysOfWeek}
          onChange={(daysOfWeek) => onChange({ daysOfWeek })}
        />
      </Group>
      <Group gap="sm" align="start">
        <OptionSelect
          label="Shift"
          w={156}
          options={SHIFT_OPTIONS}
          value={item.shiftFilter}
          onChange={(shiftFilter) => onChange({ shiftFilter })}
        />
        {exercise.hasPersonalRange && <PersonalRangeFields item={item} onChange={onChange} />}
        <HeroCard w={96} h={70} p={4} ml="auto" bdrs={12} visibleFrom="xl">
          <Demonstration exercise={exercise} item={hasValidRange ? item : undefined} />
        </HeroCard>
      </Group>
    </Stack>
  );
}

import { isoDateSchema, shiftScheduleSchema } from '@fitness/api-contract';
import type { MemberRecord } from '@fitness/api-contract/staff';
import {
  applyRotation,
  createDefaultSchedule,
  findShiftPreset,
  flipShiftDate,
  SHIFT_PRESETS,
  type IsoDate,
  type ShiftPreset,
  type ShiftSchedule,
} from '@fitness/programs';
import { SimpleGrid, Text } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import { useState, type ReactNode } from 'react';
import { api } from '../../api/api';
import { DateInput } from '../../components/DateInput';
import { DialogButton } from '../../components/DialogButton';
import { FormDialog } from '../../components/FormDialog';
import { OptionSelect, type Option } from '../../components/OptionSelect';
import { PatternInput } from './PatternInput';
import { formatHour } from './scheduleTexts';
import { ShiftCalendar } from './ShiftCalendar';

type Rotation = ShiftPreset | 'custom' | 'none';

const HOUR_OPTIONS = Array.from({ length: 24 }, (_, hour) => ({ value: hour, label: formatHour(hour) }));

const ROTATION_OPTIONS: Option<Rotation>[] = [
  ...SHIFT_PRESETS.map((preset) => ({ value: preset, label: `${preset.name} (${preset.description})` })),
  { value: 'custom', label: 'Custom pattern' },
  { value: 'none', label: 'No shift schedule' },
];

function ShiftScheduleDialog({ member, onClose }: { member: MemberRecord; onClose: () => void }): ReactNode {
  const form = useForm<ShiftSchedule>({
    initialValues: member.shiftSchedule ?? createDefaultSchedule(member.today),
    validate: schemaResolver(shiftScheduleSchema, { sync: true }),
  });
  const schedule = form.values;
  // The schedule when a trade was last changed. A partly typed anchorDate therefore drops no trade.
  const [baseSchedule, setBaseSchedule] = useState(schedule);
  const [rotation, setRotation] = useState<Rotation>(findShiftPreset(schedule.pattern) ?? 'custom');
  const updateMember = api.useMutation('patch', '/staff/members/{memberId}', { onSuccess: onClose });

  function selectRotation(selectedRotation: Rotation): void {
    setRotation(selectedRotation);
    if (typeof selectedRotation === 'object') form.setFieldValue('pattern', selectedRotation.pattern);
  }

  function getEditedSchedule(): ShiftSchedule {
    const { pattern, anchorDate, dayStartHour } = form.values;
    return applyRotation({ ...baseSchedule, dayStartHour }, { pattern, anchorDate });
  }

  function flipDate(date: IsoDate): void {
    const flippedSchedule = flipShiftDate(getEditedSchedule(), date);
    setBaseSchedule(flippedSchedule);
    form.setFieldValue('flippedDates', flippedSchedule.flippedDates);
  }

  function saveSchedule(shiftSchedule: ShiftSchedule | null): void {
    updateMember.mutate({ params: { path: { memberId: member.id } }, body: { shiftSchedule } });
  }

  return (
    <FormDialog
      title="Shift schedule"
      width={560}
      submitLabel="Save"
      mutation={updateMember}
      isDirty={form.isDirty()}
      onSubmit={rotation === 'none' ? () => saveSchedule(null) : form.onSubmit(() => saveSchedule(getEditedSchedule()))}
      onClose={onClose}
    >
      <OptionSelect
        label="Rotation"
        description="Past days keep the schedule that they had."
        options={ROTATION_OPTIONS}
        value={rotation}
        onChange={selectRotation}
        data-autofocus
      />
      {rotation === 'custom' && (
        <PatternInput pattern={schedule.pattern} onChange={(pattern) => form.setFieldValue('pattern', pattern)} />
      )}
      {rotation !== 'none' && (
        <SimpleGrid cols={2} spacing="sm">
          <DateInput label="First day of a cycle" {...form.getInputProps('anchorDate')} />
          <OptionSelect
            label="Shift change"
            options={HOUR_OPTIONS}
            value={schedule.dayStartHour}
            onChange={(hour) => form.setFieldValue('dayStartHour', hour)}
          />
        </SimpleGrid>
      )}
      {rotation !== 'none' && isoDateSchema.allows(schedule.anchorDate) && (
        <div>
          <Text size="sm" c="dimmed" mb="sm">
            Select a day to record a trade or overtime.
          </Text>
          <ShiftCalendar schedule={getEditedSchedule()} today={member.today} onFlipDate={flipDate} />
        </div>
      )}
    </FormDialog>
  );
}

export function ShiftScheduleButton({ member }: { member: MemberRecord }): ReactNode {
  return (
    <DialogButton renderDialog={(onClose) => <ShiftScheduleDialog member={member} onClose={onClose} />}>
      {member.shiftSchedule ? 'Edit schedule' : 'Set schedule'}
    </DialogButton>
  );
}

import {
  MAX_SCREENING_NOTES_LENGTH,
  screeningInputSchema,
  type Screening,
  type ScreeningInput,
} from '@fitness/api-contract/staff';
import { formatCount } from '@fitness/programs';
import { Textarea } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import { useState, type ReactNode } from 'react';
import { api } from '../../api/api';
import { useCurrentStaff } from '../../api/CurrentStaffContext';
import { DateInput } from '../../components/DateInput';
import { FormDialog } from '../../components/FormDialog';
import { FindingsInput } from './FindingsInput';

interface ScreeningDialogProps {
  memberId: string;
  /** The screening to edit. Without it, a new one is recorded. */
  screening?: Screening;
  onClose: () => void;
}

export function ScreeningDialog({ memberId, screening, onClose }: ScreeningDialogProps): ReactNode {
  const { today } = useCurrentStaff();
  const [baseVersion] = useState(screening?.version ?? 0);
  const form = useForm({
    initialValues: {
      date: screening?.date ?? today,
      findings: screening?.findings ?? [],
      notes: screening?.notes ?? '',
    },
    validate: schemaResolver(screeningInputSchema, { sync: true }),
  });
  const createScreening = api.useMutation('post', '/staff/members/{memberId}/screenings', { onSuccess: onClose });
  const updateScreening = api.useMutation('put', '/staff/members/{memberId}/screenings/{screeningId}', {
    onSuccess: onClose,
  });

  function saveScreening(body: ScreeningInput): void {
    if (screening)
      updateScreening.mutate({
        params: { path: { memberId, screeningId: screening.id } },
        body: { ...body, baseVersion },
      });
    else createScreening.mutate({ params: { path: { memberId } }, body });
  }

  return (
    <FormDialog
      title={screening ? 'Edit screening' : 'Record screening'}
      submitLabel="Save"
      mutation={screening ? updateScreening : createScreening}
      isDirty={form.isDirty()}
      onSubmit={form.onSubmit(saveScreening)}
      onClose={onClose}
    >
      <DateInput label="Date" max={today} {...form.getInputProps('date')} />
      <FindingsInput
        findings={form.values.findings}
        onChange={(findings) => form.setFieldValue('findings', findings)}
      />
      <Textarea
        label="Notes"
        description="Only your department's clinicians can read these."
        rows={4}
        resize="vertical"
        {...form.getInputProps('notes')}
        error={form.errors.notes && `Use at most ${formatCount(MAX_SCREENING_NOTES_LENGTH, 'character')} of plain text`}
      />
    </FormDialog>
  );
}

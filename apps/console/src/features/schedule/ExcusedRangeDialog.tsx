import { excusedRangeInputSchema, type MemberRecord } from '@fitness/api-contract/staff';
import { SimpleGrid, Text, TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { api } from '../../api/api';
import { DateInput } from '../../components/DateInput';
import { FormDialog } from '../../components/FormDialog';

export function ExcusedRangeDialog({ member, onClose }: { member: MemberRecord; onClose: () => void }): ReactNode {
  const form = useForm({
    initialValues: { startDate: member.today, endDate: member.today, reason: '' },
    validate: schemaResolver(excusedRangeInputSchema, { sync: true }),
  });
  const createRange = api.useMutation('post', '/staff/members/{memberId}/excused-ranges', { onSuccess: onClose });

  return (
    <FormDialog
      title="Excuse dates"
      submitLabel="Save"
      mutation={createRange}
      isDirty={form.isDirty()}
      onSubmit={form.onSubmit((body) => createRange.mutate({ params: { path: { memberId: member.id } }, body }))}
      onClose={onClose}
    >
      <Text c="dimmed">Unfinished days in this range don't count against adherence or break the streak.</Text>
      <SimpleGrid cols={2} spacing="sm">
        <DateInput label="First day" data-autofocus {...form.getInputProps('startDate')} />
        <DateInput label="Last day" min={form.values.startDate} {...form.getInputProps('endDate')} />
      </SimpleGrid>
      <TextInput label="Reason (optional)" placeholder="Injury leave, deployment" {...form.getInputProps('reason')} />
    </FormDialog>
  );
}

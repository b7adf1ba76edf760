import { memberInputSchema, type MemberInput, type MemberSummary } from '@fitness/api-contract/staff';
import { Autocomplete, SimpleGrid, Text, TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { api } from '../../api/api';
import { FormDialog } from '../../components/FormDialog';

/** Edits `member`, or adds a member and opens their page. */
export function MemberDialog({ member, onClose }: { member?: MemberSummary; onClose: () => void }): ReactNode {
  const navigate = useNavigate();
  const filters = api.useQuery('get', '/staff/member-filters').data;
  const form = useForm({
    initialValues: {
      name: member?.name ?? '',
      employeeId: member?.employeeId ?? '',
      station: member?.station ?? '',
      shift: member?.shift ?? '',
      email: member?.email ?? '',
    },
    validate: schemaResolver(memberInputSchema, { sync: true }),
  });
  const createMember = api.useMutation('post', '/staff/members', { onSuccess: ({ id }) => navigate(`/members/${id}`) });
  const updateMember = api.useMutation('patch', '/staff/members/{memberId}', { onSuccess: onClose });

  function saveMember(body: MemberInput): void {
    if (!member) return createMember.mutate({ body });
    // Sending an unchanged field would revert another clinician's change to it.
    const changedFields = Object.fromEntries(Object.entries(body).filter(([field]) => form.isDirty(field)));
    updateMember.mutate({ params: { path: { memberId: member.id } }, body: changedFields });
  }

  return (
    <FormDialog
      title={member ? 'Edit details' : 'Add member'}
      submitLabel="Save"
      mutation={member ? updateMember : createMember}
      isDirty={form.isDirty()}
      onSubmit={form.onSubmit(saveMember)}
      onClose={onClose}
    >
      <Text c="dimmed">Only the name is required.</Text>
      <TextInput label="Name" autoComplete="off" data-autofocus {...form.getInputProps('name')} />
      <SimpleGrid cols={{ base: 1, xs: 3 }} spacing="sm">
        <TextInput label="Employee ID" autoComplete="off" {...form.getInputProps('employeeId')} />
        <Autocomplete label="Station" data={filters?.stations} {...form.getInputProps('station')} />
        <Autocomplete label="Shift" data={filters?.shifts} {...form.getInputProps('shift')} />
      </SimpleGrid>
      <TextInput label="Email" type="email" autoComplete="off" {...form.getInputProps('email')} />
    </FormDialog>
  );
}

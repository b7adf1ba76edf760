import { staffUserInputSchema, type StaffUserInput } from '@fitness/api-contract/staff';
import { Radio, TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { api } from '../../api/api';
import { FormDialog } from '../../components/FormDialog';
import { showSuccessToast } from '../../components/toasts';

export function InviteStaffDialog({ onClose }: { onClose: () => void }): ReactNode {
  const form = useForm<StaffUserInput>({
    // The default is the role with the least access.
    initialValues: { name: '', email: '', role: 'chief' },
    validate: schemaResolver(staffUserInputSchema, { sync: true }),
  });
  const inviteStaff = api.useMutation('post', '/staff/users', {
    onSuccess: ({ email }) => {
      showSuccessToast(`We emailed an invitation to ${email}.`);
      onClose();
    },
  });

  return (
    <FormDialog
      title="Invite staff"
      submitLabel="Send invitation"
      mutation={inviteStaff}
      isDirty={form.isDirty()}
      onSubmit={form.onSubmit((body) => inviteStaff.mutate({ body }))}
      onClose={onClose}
    >
      <TextInput label="Name" autoComplete="off" data-autofocus {...form.getInputProps('name')} />
      <TextInput label="Email" type="email" autoComplete="off" {...form.getInputProps('email')} />
      <Radio.Group
        label="Role"
        description="Members are promised that their chain of command cannot read their record."
        {...form.getInputProps('role')}
      >
        <Radio value="chief" label="Chief: sees department totals only" />
        <Radio value="clinician" label="Clinician: sees every member's health record" />
      </Radio.Group>
    </FormDialog>
  );
}

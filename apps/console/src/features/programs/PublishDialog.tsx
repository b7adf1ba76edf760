import {
  programInputSchema,
  type MemberRecord,
  type PrescribedItem,
  type ProgramInput,
} from '@fitness/api-contract/staff';
import { Paper, SimpleGrid, Text, TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { api, hasErrorCode } from '../../api/api';
import { DateInput } from '../../components/DateInput';
import { FormDialog } from '../../components/FormDialog';
import { showSuccessToast } from '../../components/toasts';
import { ChangeList } from '../builder/ChangeList';
import { FocusAreasInput } from '../builder/FocusAreasInput';
import { AFTER_SAVE } from '../builder/UnsavedChangesGuard';

interface PublishDialogProps {
  member: MemberRecord;
  input: ProgramInput;
  previousItems: readonly PrescribedItem[];
  onClose: () => void;
}

export function PublishDialog({ member, input, previousItems, onClose }: PublishDialogProps): ReactNode {
  const navigate = useNavigate();
  const form = useForm({
    initialValues: { ...input, activeFrom: member.today },
    validate: schemaResolver(programInputSchema, { sync: true }),
  });
  const publishVersion = api.useMutation('post', '/staff/members/{memberId}/program/versions', {
    onSuccess: async ({ version }) => {
      showSuccessToast(`Version ${version} is published.`);
      await navigate(`/members/${member.id}`, AFTER_SAVE);
    },
    onError: (error) => {
      // The builder behind the dialog shows the other clinician's changes.
      if (hasErrorCode(error, 'versionConflict')) onClose();
    },
  });

  return (
    <FormDialog
      title={`Publish version ${input.baseVersion + 1}`}
      width={600}
      submitLabel="Publish"
      mutation={publishVersion}
      isDirty={form.isDirty()}
      onSubmit={form.onSubmit((body) => publishVersion.mutate({ params: { path: { memberId: member.id } }, body }))}
      onClose={onClose}
    >
      <Paper p="md" bg="var(--color-surface-raised)">
        <Text fw={600} mb="xs">
          What changes for {member.name}
        </Text>
        <ChangeList previousItems={previousItems} items={input.items} />
      </Paper>
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
        <TextInput label="Program name" {...form.getInputProps('name')} />
        <DateInput label="Active from" min={member.today} {...form.getInputProps('activeFrom')} />
      </SimpleGrid>
      <FocusAreasInput values={form.values.focusAreas} onChange={(areas) => form.setFieldValue('focusAreas', areas)} />
    </FormDialog>
  );
}

import { programAssignmentInputSchema, type ProgramAssignmentInput, type Template } from '@fitness/api-contract/staff';
import { Text } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { api } from '../../api/api';
import { FormDialog } from '../../components/FormDialog';
import { BulkResultDialog } from '../roster/BulkResultDialog';
import { MemberPicker } from '../roster/MemberPicker';

export function AssignTemplateDialog({ template, onClose }: { template: Template; onClose: () => void }): ReactNode {
  const form = useForm<ProgramAssignmentInput>({
    initialValues: { templateId: template.id, memberIds: [] },
    validate: schemaResolver(programAssignmentInputSchema, { sync: true }),
  });
  const assignTemplate = api.useMutation('post', '/staff/program-assignments');
  const title = `Assign ${template.name}`;

  if (assignTemplate.data) {
    return (
      <BulkResultDialog title={title} summaryPrefix="Assigned to" result={assignTemplate.data} onClose={onClose} />
    );
  }
  return (
    <FormDialog
      title={title}
      width={680}
      submitLabel="Assign"
      mutation={assignTemplate}
      isDirty={form.isDirty()}
      onSubmit={form.onSubmit((body) => assignTemplate.mutate({ body }))}
      onClose={onClose}
    >
      <Text c="dimmed">Each member gets their own copy. An existing program is never overwritten.</Text>
      <MemberPicker
        label="Members without a program"
        group="noProgram"
        selectedIds={form.values.memberIds}
        hasError={'memberIds' in form.errors}
        onChange={(memberIds) => form.setFieldValue('memberIds', memberIds)}
      />
    </FormDialog>
  );
}

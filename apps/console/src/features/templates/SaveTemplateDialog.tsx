import { programContentInputSchema, type ProgramContent } from '@fitness/api-contract/staff';
import { Text, TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { api, hasErrorCode } from '../../api/api';
import { FormDialog } from '../../components/FormDialog';
import { showSuccessToast } from '../../components/toasts';
import { FocusAreasInput } from '../builder/FocusAreasInput';

interface SaveTemplateDialogProps {
  content: ProgramContent;
  /** The template to replace. Without it, a new one is created. */
  target?: { templateId: string; baseVersion: number };
  onSaved: () => void;
  onClose: () => void;
}

export function SaveTemplateDialog({
  content: { name, focusAreas, items },
  target,
  onSaved,
  onClose,
}: SaveTemplateDialogProps): ReactNode {
  const form = useForm({
    initialValues: { name, focusAreas, items },
    validate: schemaResolver(programContentInputSchema, { sync: true }),
  });

  function onSuccess(): void {
    showSuccessToast('Template saved.');
    onSaved();
  }

  const createTemplate = api.useMutation('post', '/staff/templates', { onSuccess });
  const updateTemplate = api.useMutation('put', '/staff/templates/{templateId}', {
    onSuccess,
    onError: (error) => {
      // The builder behind the dialog shows the other clinician's changes.
      if (hasErrorCode(error, 'versionConflict')) onClose();
    },
  });

  function saveTemplate(values: ProgramContent): void {
    if (!target) return createTemplate.mutate({ body: values });
    const { templateId, baseVersion } = target;
    updateTemplate.mutate({ params: { path: { templateId } }, body: { ...values, baseVersion } });
  }

  return (
    <FormDialog
      title={target ? 'Save template' : 'Save a new template'}
      submitLabel="Save"
      mutation={target ? updateTemplate : createTemplate}
      isDirty={form.isDirty()}
      onSubmit={form.onSubmit(saveTemplate)}
      onClose={onClose}
    >
      <Text c="dimmed">
        {target
          ? 'Programs that were made from this template stay as they are.'
          : "Your department's clinicians can all use it."}
      </Text>
      <TextInput label="Template name" data-autofocus {...form.getInputProps('name')} />
      <FocusAreasInput values={form.values.focusAreas} onChange={(areas) => form.setFieldValue('focusAreas', areas)} />
    </FormDialog>
  );
}

import type { Template } from '@fitness/api-contract/staff';
import { Button, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Trash2 } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { api } from '../../api/api';
import { DialogButton } from '../../components/DialogButton';
import { FormDialog } from '../../components/FormDialog';
import { PageHeader } from '../../components/PageHeader';
import { StatusChip } from '../../components/StatusChip';
import { ConflictNotice } from '../builder/ConflictNotice';
import { describeItemChanges } from '../builder/itemChanges';
import { ProgramEditor } from '../builder/ProgramEditor';
import { isPublishable } from '../builder/programItems';
import { AFTER_SAVE, UnsavedChangesGuard } from '../builder/UnsavedChangesGuard';
import { SaveTemplateDialog } from './SaveTemplateDialog';

function DeleteTemplateDialog({ template, onClose }: { template: Template; onClose: () => void }): ReactNode {
  const navigate = useNavigate();
  const deleteTemplate = api.useMutation('delete', '/staff/templates/{templateId}', {
    onSuccess: () => navigate('/programs', AFTER_SAVE),
  });
  return (
    <FormDialog
      title={`Delete ${template.name}?`}
      submitLabel="Delete template"
      submitVariant="danger"
      mutation={deleteTemplate}
      onSubmit={() => deleteTemplate.mutate({ params: { path: { templateId: template.id } } })}
      onClose={onClose}
    >
      <Text>Programs that were made from this template stay as they are.</Text>
    </FormDialog>
  );
}

export function TemplateBuilder({ template }: { template: Template | undefined }): ReactNode {
  const navigate = useNavigate();
  const [baseTemplate, setBaseTemplate] = useState(template);
  const [items, setItems] = useState(template?.items ?? []);
  const [isSaving, saveDialog] = useDisclosure();

  const name = template?.name ?? '';
  const content = {
    name: template?.isStarter ? `${name} (copy)` : name,
    focusAreas: template?.focusAreas ?? [],
    items,
  };
  const target =
    baseTemplate && !baseTemplate.isStarter
      ? { templateId: baseTemplate.id, baseVersion: baseTemplate.version }
      : undefined;
  // While the dialog is open, the newer version can be the one that it has just saved.
  const hasConflict = template?.version !== baseTemplate?.version && !isSaving;

  return (
    <>
      <PageHeader
        overline={[{ label: 'Programs', path: '/programs' }]}
        title={template?.name ?? 'New template'}
        badge={template && <StatusChip label={template.isStarter ? 'Starter template' : 'Template'} />}
      >
        {template && target && (
          <DialogButton
            leftSection={<Trash2 size={18} />}
            renderDialog={(onClose) => <DeleteTemplateDialog template={template} onClose={onClose} />}
          >
            Delete
          </DialogButton>
        )}
        <Button
          variant="primary"
          aria-haspopup="dialog"
          disabled={!isPublishable(items) || hasConflict}
          onClick={saveDialog.open}
        >
          {template?.isStarter ? 'Save as your own' : 'Save template'}
        </Button>
      </PageHeader>
      <Stack>
        {template && hasConflict && (
          <ConflictNotice
            title="Another clinician saved this template after you began editing"
            baseItems={baseTemplate?.items ?? []}
            newestItems={template.items}
            onUseNewest={() => {
              setBaseTemplate(template);
              setItems(template.items);
            }}
            onKeepEdits={() => setBaseTemplate(template)}
          />
        )}
        <ProgramEditor items={items} previousItems={template?.items} onChange={setItems} />
      </Stack>
      {isSaving && (
        <SaveTemplateDialog
          content={content}
          target={target}
          onSaved={() => void navigate('/programs', AFTER_SAVE)}
          onClose={saveDialog.close}
        />
      )}
      {describeItemChanges(template?.items ?? [], items).length > 0 && <UnsavedChangesGuard />}
    </>
  );
}

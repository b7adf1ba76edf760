import type { MemberProgram, ProgramInput } from '@fitness/api-contract/staff';
import { Group, Text } from '@mantine/core';
import { BookmarkPlus, History, LayoutTemplate, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { api } from '../../api/api';
import { DialogButton } from '../../components/DialogButton';
import { FormDialog } from '../../components/FormDialog';
import { isPublishable } from '../builder/programItems';
import { ChooseTemplateDialog } from '../templates/ChooseTemplateDialog';
import { SaveTemplateDialog } from '../templates/SaveTemplateDialog';
import { applyTemplate, createProgramInput } from './programInput';
import { VersionHistoryDialog } from './VersionHistoryDialog';

interface ProgramToolsProps {
  memberId: string;
  program: MemberProgram;
  input: ProgramInput;
  onChange: (input: ProgramInput) => void;
}

function DiscardDraftDialog({
  memberId,
  program,
  onChange,
  onClose,
}: ProgramToolsProps & { onClose: () => void }): ReactNode {
  const discardDraft = api.useMutation('delete', '/staff/members/{memberId}/program/draft', {
    onSuccess: () => onChange(createProgramInput(program.versions[0])),
  });
  return (
    <FormDialog
      title="Discard your draft?"
      submitLabel="Discard draft"
      submitVariant="danger"
      mutation={discardDraft}
      onSubmit={() => discardDraft.mutate({ params: { path: { memberId } } })}
      onClose={onClose}
    >
      <Text>Published versions are not affected.</Text>
    </FormDialog>
  );
}

export function ProgramTools(props: ProgramToolsProps): ReactNode {
  const { memberId, program, input, onChange } = props;
  return (
    <Group gap={4} justify="center" my={-6}>
      <DialogButton
        variant={input.items.length === 0 ? 'textAccent' : 'text'}
        leftSection={<LayoutTemplate size={18} />}
        renderDialog={(onClose) => (
          <ChooseTemplateDialog
            memberId={memberId}
            onChoose={(template) => onChange(applyTemplate(input, template, program))}
            onClose={onClose}
          />
        )}
      >
        Use a template
      </DialogButton>
      <DialogButton
        variant="text"
        leftSection={<BookmarkPlus size={18} />}
        disabled={!isPublishable(input.items)}
        renderDialog={(onClose) => <SaveTemplateDialog content={input} onSaved={onClose} onClose={onClose} />}
      >
        Save as template
      </DialogButton>
      {program.versions.length > 0 && (
        <DialogButton
          variant="text"
          leftSection={<History size={18} />}
          renderDialog={(onClose) => (
            <VersionHistoryDialog
              versions={program.versions}
              onRestore={({ name, focusAreas, items }) => onChange({ ...input, name, focusAreas, items })}
              onClose={onClose}
            />
          )}
        >
          Version history
        </DialogButton>
      )}
      {program.draft && (
        <DialogButton
          variant="text"
          leftSection={<Trash2 size={18} />}
          renderDialog={(onClose) => <DiscardDraftDialog {...props} onClose={onClose} />}
        >
          Discard draft
        </DialogButton>
      )}
    </Group>
  );
}

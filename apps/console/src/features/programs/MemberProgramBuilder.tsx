import type { MemberProgram, MemberRecord, Template } from '@fitness/api-contract/staff';
import { Button, Stack, Text } from '@mantine/core';
import { useDisclosure, useSetState } from '@mantine/hooks';
import { Send } from 'lucide-react';
import type { ReactNode } from 'react';
import { api } from '../../api/api';
import { Notice } from '../../components/Notice';
import { PageHeader } from '../../components/PageHeader';
import { StatusChip } from '../../components/StatusChip';
import { showErrorToast, showSuccessToast } from '../../components/toasts';
import { ConflictNotice } from '../builder/ConflictNotice';
import { describeItemChanges } from '../builder/itemChanges';
import { ProgramEditor } from '../builder/ProgramEditor';
import { isPublishable } from '../builder/programItems';
import { UnsavedChangesGuard } from '../builder/UnsavedChangesGuard';
import { ShiftScheduleButton } from '../schedule/ShiftScheduleButton';
import { applyTemplate, createProgramInput, findBaseItems, getSavedInput } from './programInput';
import { ProgramTools } from './ProgramTools';
import { PublishDialog } from './PublishDialog';

interface MemberProgramBuilderProps {
  member: MemberRecord;
  program: MemberProgram;
  /** Ignored once the member has a draft or a published version. */
  initialTemplate: Template | undefined;
}

export function MemberProgramBuilder({ member, program, initialTemplate }: MemberProgramBuilderProps): ReactNode {
  const savedInput = getSavedInput(program);
  const [input, setInput] = useSetState(
    initialTemplate && savedInput.items.length === 0 ? applyTemplate(savedInput, initialTemplate, program) : savedInput,
  );
  const [isPublishing, publishDialog] = useDisclosure();
  const saveDraft = api.useMutation('put', '/staff/members/{memberId}/program/draft', {
    onSuccess: () => showSuccessToast('Draft saved. Only you can see it.'),
    onError: showErrorToast,
  });

  const [newest] = program.versions;
  const newestVersion = newest?.version ?? 0;
  const hasUnsavedChanges = describeItemChanges(savedInput.items, input.items).length > 0;
  const isDraft = hasUnsavedChanges || program.draft !== null || !newest;
  // While the dialog is open, the newer version can be the one that it has just published.
  const hasConflict = input.baseVersion !== newestVersion && !isPublishing;
  const isScheduleMissing = !member.shiftSchedule && input.items.some((item) => item.shiftFilter !== null);

  return (
    <>
      <PageHeader
        overline={[
          { label: 'Programs', path: '/programs' },
          { label: member.name, path: `/members/${member.id}` },
        ]}
        title={input.name}
        documentTitle="Program"
        badge={
          <StatusChip
            label={isDraft ? `Draft · version ${newestVersion + 1}` : `Published · version ${newestVersion}`}
          />
        }
      >
        <Text size="sm" c="dimmed" ta="right" w={220} visibleFrom="xl">
          Reaches the phone at its next sync, never during a session
        </Text>
        <Button
          disabled={!hasUnsavedChanges}
          loading={saveDraft.isPending}
          onClick={() => saveDraft.mutate({ params: { path: { memberId: member.id } }, body: input })}
        >
          Save draft
        </Button>
        <Button
          variant="primary"
          leftSection={<Send size={18} />}
          disabled={!isPublishable(input.items) || hasConflict || isScheduleMissing}
          aria-haspopup="dialog"
          onClick={publishDialog.open}
        >
          Publish
        </Button>
      </PageHeader>
      <Stack>
        {newest && hasConflict && (
          <ConflictNotice
            title={`${newest.publishedByName} published version ${newest.version} after you began editing`}
            baseItems={findBaseItems(program, input)}
            newestItems={newest.items}
            onUseNewest={() => setInput(createProgramInput(newest))}
            onKeepEdits={() => setInput({ baseVersion: newest.version })}
          />
        )}
        {isScheduleMissing && (
          <Notice title={`${member.name} has no shift schedule`} action={<ShiftScheduleButton member={member} />}>
            An exercise that is only on or off shift needs one before you publish.
          </Notice>
        )}
        <ProgramEditor
          items={input.items}
          previousItems={newest?.items}
          footer={<ProgramTools memberId={member.id} program={program} input={input} onChange={setInput} />}
          onChange={(items) => setInput({ items })}
        />
      </Stack>
      {isPublishing && (
        <PublishDialog
          member={member}
          input={input}
          previousItems={findBaseItems(program, input)}
          onClose={publishDialog.close}
        />
      )}
      {hasUnsavedChanges && <UnsavedChangesGuard />}
    </>
  );
}

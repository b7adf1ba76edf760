import { INVITE_LIFETIME_DAYS } from '@fitness/api-contract';
import { memberSelectionSchema } from '@fitness/api-contract/staff';
import { Text } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { api } from '../../api/api';
import { FormDialog } from '../../components/FormDialog';
import { MemberPicker } from '../roster/MemberPicker';
import { useShowInviteCards } from './InviteCardsProvider';

export function IssueInvitesDialog({ onClose }: { onClose: () => void }): ReactNode {
  const showInviteCards = useShowInviteCards();
  const form = useForm<{ memberIds: string[] }>({
    initialValues: { memberIds: [] },
    validate: schemaResolver(memberSelectionSchema, { sync: true }),
  });
  const issueInvites = api.useMutation('post', '/staff/invites', {
    onSuccess: (result) => {
      onClose();
      showInviteCards(result);
    },
  });
  const { memberIds } = form.values;

  return (
    <FormDialog
      title="Issue invite codes"
      width={680}
      submitLabel={memberIds.length > 1 ? `Issue ${memberIds.length} codes` : 'Issue code'}
      mutation={issueInvites}
      isDirty={form.isDirty()}
      onSubmit={form.onSubmit((body) => issueInvites.mutate({ body }))}
      onClose={onClose}
    >
      <Text c="dimmed">Each code is for one member, works once and lasts {INVITE_LIFETIME_DAYS} days.</Text>
      <MemberPicker
        label="Members without a code"
        group="notInvited"
        selectedIds={memberIds}
        hasError={'memberIds' in form.errors}
        onChange={(ids) => form.setFieldValue('memberIds', ids)}
      />
    </FormDialog>
  );
}

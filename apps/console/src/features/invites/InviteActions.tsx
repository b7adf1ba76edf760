import type { Invite } from '@fitness/api-contract/staff';
import { Button, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { api } from '../../api/api';
import { DialogButton } from '../../components/DialogButton';
import { FormDialog } from '../../components/FormDialog';
import { useShowInviteCards } from './InviteCardsProvider';
import { isInviteInForce } from './isInviteInForce';

interface InviteDialogProps {
  invite: Invite;
  onClose: () => void;
}

function RevokeDialog({ invite: { id, status, member }, onClose }: InviteDialogProps): ReactNode {
  const revokeInvite = api.useMutation('post', '/staff/invites/{inviteId}/revoke', { onSuccess: onClose });
  return (
    <FormDialog
      title="Revoke this code?"
      submitLabel="Revoke code"
      submitVariant="danger"
      mutation={revokeInvite}
      onSubmit={() => revokeInvite.mutate({ params: { path: { inviteId: id } } })}
      onClose={onClose}
    >
      <Text>
        {status === 'redeemed'
          ? `${member.name}'s phone is signed out at its next sync. Their history is kept, and a new code restores their access.`
          : `${member.name} will not be able to sign up with it.`}
      </Text>
    </FormDialog>
  );
}

function ReissueDialog({ invite: { id, member }, onClose }: InviteDialogProps): ReactNode {
  const showInviteCards = useShowInviteCards();
  const reissueInvite = api.useMutation('post', '/staff/invites/{inviteId}/reissue', {
    onSuccess: (invite) => {
      onClose();
      showInviteCards({ invites: [invite] });
    },
  });
  return (
    <FormDialog
      title="Issue a new code?"
      submitLabel="Reissue code"
      mutation={reissueInvite}
      onSubmit={() => reissueInvite.mutate({ params: { path: { inviteId: id } } })}
      onClose={onClose}
    >
      <Text>
        {member.name}'s earlier codes stop working. If they have an account, their phone is signed out until they enter
        the new code with their email and password.
      </Text>
    </FormDialog>
  );
}

export function InviteActions({ invite }: { invite: Invite }): ReactNode {
  const showInviteCards = useShowInviteCards();
  return (
    <Group gap={0} justify="end" wrap="nowrap">
      {invite.status === 'issued' && (
        <Button variant="textAccent" onClick={() => showInviteCards({ invites: [invite] })}>
          Print
        </Button>
      )}
      <DialogButton variant="text" renderDialog={(onClose) => <ReissueDialog invite={invite} onClose={onClose} />}>
        Reissue
      </DialogButton>
      {isInviteInForce(invite) && (
        <DialogButton variant="text" renderDialog={(onClose) => <RevokeDialog invite={invite} onClose={onClose} />}>
          Revoke
        </DialogButton>
      )}
    </Group>
  );
}

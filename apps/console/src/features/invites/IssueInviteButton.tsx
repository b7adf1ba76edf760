import { Button } from '@mantine/core';
import { Ticket } from 'lucide-react';
import type { ReactNode } from 'react';
import { api } from '../../api/api';
import { showErrorToast } from '../../components/toasts';
import { useShowInviteCards } from './InviteCardsProvider';

interface IssueInviteButtonProps {
  memberId: string;
  variant: 'primary' | 'secondary';
}

export function IssueInviteButton({ memberId, variant }: IssueInviteButtonProps): ReactNode {
  const showInviteCards = useShowInviteCards();
  const issueInvite = api.useMutation('post', '/staff/invites', {
    onSuccess: (result) => showInviteCards(result),
    onError: showErrorToast,
  });
  return (
    <Button
      variant={variant}
      leftSection={<Ticket size={18} />}
      loading={issueInvite.isPending}
      onClick={() => issueInvite.mutate({ body: { memberIds: [memberId] } })}
    >
      Issue invite code
    </Button>
  );
}

import { MAX_PAGE_SIZE } from '@fitness/api-contract';
import type { Invite } from '@fitness/api-contract/staff';
import { Button } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { Printer } from 'lucide-react';
import type { ReactNode } from 'react';
import { api } from '../../api/api';
import { queryClient } from '../../api/queryClient';
import { showErrorToast } from '../../components/toasts';
import { useShowInviteCards } from './InviteCardsProvider';

async function fetchOpenInvites(): Promise<Invite[]> {
  const invites: Invite[] = [];
  for (let page = 1; ; page += 1) {
    const query = { status: 'issued', page, pageSize: MAX_PAGE_SIZE } as const;
    const { items } = await queryClient.fetchQuery(api.queryOptions('get', '/staff/invites', { params: { query } }));
    invites.push(...items);
    if (items.length < MAX_PAGE_SIZE) return invites;
  }
}

export function PrintOpenInvitesButton(): ReactNode {
  const showInviteCards = useShowInviteCards();
  const loadInvites = useMutation({
    mutationFn: fetchOpenInvites,
    onSuccess: (invites) => showInviteCards({ invites }),
    onError: showErrorToast,
  });
  return (
    <Button leftSection={<Printer size={18} />} loading={loadInvites.isPending} onClick={() => loadInvites.mutate()}>
      Print open codes
    </Button>
  );
}

import type { Invite, SkippedMember } from '@fitness/api-contract/staff';
import { formatCount } from '@fitness/programs';
import { Button, Group, Portal, SimpleGrid, Stack, Text } from '@mantine/core';
import { Printer } from 'lucide-react';
import type { ReactNode } from 'react';
import { Dialog } from '../../components/Dialog';
import { SkippedMembersNotice } from '../roster/SkippedMembersNotice';
import { InviteCard } from './InviteCard';
import classes from './InviteCardsDialog.module.css';
import { sortInvitesByStation } from './sortInvitesByStation';

interface InviteCardsDialogProps {
  invites: readonly Invite[];
  skipped?: readonly SkippedMember[];
  onClose: () => void;
}

const MAX_PREVIEW_COUNT = 4;

export function InviteCardsDialog({ invites, skipped = [], onClose }: InviteCardsDialogProps): ReactNode {
  const hasSeveral = invites.length > 1;
  const cards = sortInvitesByStation(invites).map((invite) => <InviteCard key={invite.id} invite={invite} />);

  return (
    <Dialog title={hasSeveral ? 'Invite cards' : 'Invite card'} width={hasSeveral ? 780 : 440} onClose={onClose}>
      <Stack>
        <SkippedMembersNotice skipped={skipped} />
        <SimpleGrid cols={{ base: 1, sm: hasSeveral ? 2 : 1 }} spacing="sm">
          {cards.slice(0, MAX_PREVIEW_COUNT)}
        </SimpleGrid>
        {invites.length === 0 && <Text c="dimmed">There is no open code to print.</Text>}
        <Group justify="end" gap="sm" mt="xs">
          {invites.length > MAX_PREVIEW_COUNT && (
            <Text c="dimmed" mr="auto">
              And {invites.length - MAX_PREVIEW_COUNT} more
            </Text>
          )}
          <Button onClick={onClose}>Done</Button>
          {invites.length > 0 && (
            <Button variant="primary" leftSection={<Printer size={18} />} onClick={() => window.print()} data-autofocus>
              Print {formatCount(invites.length, 'card')}
            </Button>
          )}
        </Group>
      </Stack>
      <Portal>
        <div className={classes.printSheet}>{cards}</div>
      </Portal>
    </Dialog>
  );
}

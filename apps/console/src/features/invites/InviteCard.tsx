import type { Invite } from '@fitness/api-contract/staff';
import { formatDate } from '@fitness/programs';
import { Group, QRCode, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useCurrentStaff } from '../../api/CurrentStaffContext';
import { Logo } from '../../components/Logo';
import { Stripe } from '../../components/Stripe';
import { getLocalDate } from '../../formatting/dates';
import { formatMemberDetails } from '../../formatting/members';
import classes from './InviteCard.module.css';
import { createInviteLink, formatInviteCode } from './inviteTexts';

/** A card passes through other hands, so it holds no health detail. */
export function InviteCard({ invite: { code, expiresAt, member } }: { invite: Invite }): ReactNode {
  const { department } = useCurrentStaff();
  const expiryDate = formatDate(getLocalDate(expiresAt, department.timeZone), 'monthDayYear');
  return (
    <article aria-label={`Invite card for ${member.name}`} className={classes.card}>
      <Group justify="space-between" wrap="nowrap" px="md" py="sm">
        <Logo />
        <Text size="xs" fw={600} ta="right" flex={1}>
          {department.name}
        </Text>
      </Group>
      <Stripe />
      <Group justify="space-between" gap={0} wrap="nowrap" pl="md" pr={4} py={4} flex={1}>
        <div>
          <Text fw={600} lh={1.15}>
            {member.name}
          </Text>
          <Text size="xs">{formatMemberDetails(member)}</Text>
          <Text variant="overline" mt="sm">
            Invite code
          </Text>
          <Text component="code" variant="metric" fz={34} lts="0.06em">
            {formatInviteCode(code)}
          </Text>
        </div>
        <QRCode value={createInviteLink(code)} size={116} flex="none" aria-hidden />
      </Group>
      <Text size="xs" px="md" pb="sm">
        Install the app, then scan this card with your phone's camera or type the code. It expires on {expiryDate}.
      </Text>
    </article>
  );
}

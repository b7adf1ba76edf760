import type { MemberRecord } from '@fitness/api-contract/staff';
import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Panel } from '../../components/Panel';
import { StatusChip } from '../../components/StatusChip';
import { useDateFormats } from '../../formatting/useDateFormats';
import { InviteActions } from './InviteActions';
import { formatInviteCode, INVITE_STATUS_CHIPS } from './inviteTexts';
import { IssueInviteButton } from './IssueInviteButton';

export function MemberInvitePanel({ member: { id, invite, isActive } }: { member: MemberRecord }): ReactNode {
  const { formatInstantDay } = useDateFormats();

  if (!invite) {
    return (
      <Panel title="Invite code" actions={isActive && <IssueInviteButton memberId={id} variant="secondary" />}>
        <Text c="dimmed">No code has been issued yet.</Text>
      </Panel>
    );
  }
  return (
    <Panel title="Invite code" actions={<InviteActions invite={invite} />}>
      <Group gap="sm">
        <Text component="code" variant="metric" fz={36} lts="0.06em">
          {formatInviteCode(invite.code)}
        </Text>
        <StatusChip {...INVITE_STATUS_CHIPS[invite.status]} />
      </Group>
      <Text size="sm" c="dimmed">
        Issued: {formatInstantDay(invite.createdAt)}
        {invite.status === 'issued' && ` · Expires: ${formatInstantDay(invite.expiresAt)}`}
      </Text>
    </Panel>
  );
}

import { SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { MemberInvitePanel } from '../invites/MemberInvitePanel';
import { AccountPanel } from './AccountPanel';
import { AuditLogPanel } from './AuditLogPanel';
import { useMember } from './useMember';

export function AccessTab(): ReactNode {
  const member = useMember();
  return (
    <>
      <SimpleGrid cols={{ base: 1, md: 2 }}>
        <MemberInvitePanel member={member} />
        <AccountPanel member={member} />
      </SimpleGrid>
      <AuditLogPanel memberId={member.id} />
    </>
  );
}

import type { MemberSummary } from '@fitness/api-contract/staff';
import { Anchor, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { InitialsAvatar } from './InitialsAvatar';

interface MemberLinkProps {
  member: MemberSummary;
  path?: string;
}

/** The main link of a `DataTable` row. */
export function MemberLink({ member, path = `/members/${member.id}` }: MemberLinkProps): ReactNode {
  return (
    <Group gap="sm" wrap="nowrap" miw={140}>
      <InitialsAvatar name={member.name} />
      <Anchor component={Link} to={path} inherit underline="never" data-row-link>
        <strong>{member.name}</strong>
      </Anchor>
    </Group>
  );
}

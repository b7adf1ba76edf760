import type { SkippedMember } from '@fitness/api-contract/staff';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { formatCount } from '../../formatting/numbers';

export function SkippedMembersNotice({ skipped }: { skipped: readonly SkippedMember[] }): ReactNode {
  if (skipped.length === 0) return null;
  return (
    <Notice title={`${formatCount(skipped.length, 'member was', 'members were')} skipped`}>
      {skipped.map(({ member, reason }) => (
        <div key={member.id}>
          {member.name}: {reason}
        </div>
      ))}
    </Notice>
  );
}

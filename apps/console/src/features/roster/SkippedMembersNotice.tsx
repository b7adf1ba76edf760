import type { SkippedMember } from '@fitness/api-contract/staff';
import { formatCount } from '@fitness/programs';
import { Box } from '@mantine/core';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';

export function SkippedMembersNotice({ skipped }: { skipped: readonly SkippedMember[] }): ReactNode {
  if (skipped.length === 0) return null;
  return (
    <Notice title={`${formatCount(skipped.length, 'member was', 'members were')} skipped`}>
      <Box role="region" aria-label="Skipped members" tabIndex={0} mah={160} style={{ overflowY: 'auto' }}>
        {skipped.map(({ member, reason }) => (
          <div key={member.id}>
            {member.name}: {reason}
          </div>
        ))}
      </Box>
    </Notice>
  );
}

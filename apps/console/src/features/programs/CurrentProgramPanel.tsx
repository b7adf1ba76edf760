import type { MemberRecord } from '@fitness/api-contract/staff';
import { Stack, Text } from '@mantine/core';
import { Check, Clock, ListChecks } from 'lucide-react';
import type { ReactNode } from 'react';
import { api } from '../../api/api';
import { EmptyState } from '../../components/EmptyState';
import { MovementRow } from '../../components/MovementRow';
import { Panel } from '../../components/Panel';
import { QueryResult } from '../../components/QueryResult';
import { StatusChip } from '../../components/StatusChip';
import { useDateFormats } from '../../formatting/useDateFormats';
import { formatPrescription } from '../builder/itemTexts';

function DeliveryChip({ member: { program, account } }: { member: MemberRecord }): ReactNode {
  if (!program || !account) return null;
  if (account.programVersion === program.version)
    return <StatusChip tone="accent" icon={Check} label="In use on the phone" />;
  return <StatusChip tone="warning" icon={Clock} label="Not in use yet" />;
}

export function CurrentProgramPanel({ member }: { member: MemberRecord }): ReactNode {
  const { formatInstantDay } = useDateFormats();
  const programQuery = api.useQuery('get', '/staff/members/{memberId}/program', {
    params: { path: { memberId: member.id } },
  });

  return (
    <Panel
      title="Program"
      subtitle={programQuery.data?.draft && <StatusChip label="You have a draft" />}
      actions={<DeliveryChip member={member} />}
    >
      <QueryResult query={programQuery} subject="the program">
        {({ versions: [newest] }) =>
          newest ? (
            <Stack gap="sm">
              <div>
                <Text fw={600}>{newest.name}</Text>
                <Text size="sm" c="dimmed">
                  Version {newest.version} · {newest.publishedByName} · {formatInstantDay(newest.publishedAt)}
                </Text>
              </div>
              {newest.items.map((item) => (
                <MovementRow key={item.id} movementId={item.exerciseId} detail={formatPrescription(item)} />
              ))}
            </Stack>
          ) : (
            <EmptyState
              icon={ListChecks}
              title="No program yet"
              description="Start from a template, or build one from the exercise library."
            />
          )
        }
      </QueryResult>
    </Panel>
  );
}

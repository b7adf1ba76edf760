import type { Screening } from '@fitness/api-contract/staff';
import { formatDate } from '@fitness/programs';
import { Divider, Group, Stack, Text } from '@mantine/core';
import { ClipboardList, Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { api } from '../../api/api';
import { DialogButton } from '../../components/DialogButton';
import { EmptyState } from '../../components/EmptyState';
import { Panel } from '../../components/Panel';
import { QueryResult } from '../../components/QueryResult';
import { StatusChip } from '../../components/StatusChip';
import { useMember } from '../member/useMember';
import { formatFinding } from './formatFinding';
import { ScreeningDialog } from './ScreeningDialog';

function ScreeningEntry({ memberId, screening }: { memberId: string; screening: Screening }): ReactNode {
  return (
    <Stack component="article" gap="xs" mt="sm">
      <Divider />
      <Group gap="sm">
        <Text variant="metric">{formatDate(screening.date, 'monthDayYear')}</Text>
        <Text size="sm" c="dimmed">
          {screening.recordedByName}
        </Text>
        <DialogButton
          variant="text"
          ml="auto"
          renderDialog={(onClose) => <ScreeningDialog memberId={memberId} screening={screening} onClose={onClose} />}
        >
          Edit
        </DialogButton>
      </Group>
      <Group gap="xs">
        {screening.findings.map((finding) => (
          <StatusChip key={finding.focusArea} label={formatFinding(finding)} />
        ))}
        {screening.findings.length === 0 && <StatusChip label="No focus areas found" />}
      </Group>
      <Text maw="75ch" style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
        {screening.notes}
      </Text>
    </Stack>
  );
}

export function ScreeningsTab(): ReactNode {
  const memberId = useMember().id;
  const screeningsQuery = api.useQuery('get', '/staff/members/{memberId}/screenings', {
    params: { path: { memberId } },
  });
  const action = (
    <DialogButton
      leftSection={<Plus size={20} />}
      renderDialog={(onClose) => <ScreeningDialog memberId={memberId} onClose={onClose} />}
    >
      Record screening
    </DialogButton>
  );

  return (
    <Panel title="Screenings" actions={action}>
      <QueryResult query={screeningsQuery} subject="the screenings">
        {(screenings) =>
          screenings.length === 0 ? (
            <EmptyState
              icon={ClipboardList}
              title="No screening yet"
              description="Record the focus areas that you found in person. They point you to a template."
            />
          ) : (
            screenings.map((screening) => (
              <ScreeningEntry key={screening.id} memberId={memberId} screening={screening} />
            ))
          )
        }
      </QueryResult>
    </Panel>
  );
}

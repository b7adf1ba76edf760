import type { MemberDay, MemberRecord } from '@fitness/api-contract/staff';
import { formatDate, formatDuration, type IsoDate } from '@fitness/programs';
import { Anchor, Box, Divider, Group, Stack, Text } from '@mantine/core';
import { Check, Moon } from 'lucide-react';
import { Fragment, type ReactNode } from 'react';
import { Link } from 'react-router';
import { api } from '../../api/api';
import { DAY_LABELS } from '../../components/DaySymbol';
import { EmptyState } from '../../components/EmptyState';
import { FractionBar } from '../../components/FractionBar';
import { MovementRow } from '../../components/MovementRow';
import { Panel } from '../../components/Panel';
import { QueryResult } from '../../components/QueryResult';
import { StatusChip } from '../../components/StatusChip';
import { formatStartTime, getEndReasonChip } from './sessionTexts';

interface DayPanelProps {
  member: MemberRecord;
  date: IsoDate;
  /** Undefined until the calendar has loaded. */
  day: MemberDay | undefined;
}

export function DayPanel({ member, date, day }: DayPanelProps): ReactNode {
  const sessionsQuery = api.useQuery('get', '/staff/members/{memberId}/sessions', {
    params: { path: { memberId: member.id }, query: { date } },
  });
  const chipProps = day?.status === 'adherent' ? ({ tone: 'accent', icon: Check } as const) : {};

  return (
    <Panel
      title={formatDate(date, 'long')}
      actions={day && <StatusChip label={DAY_LABELS[day.status]} {...chipProps} />}
    >
      <Stack gap="xs">
        {day?.entries.length === 0 && (
          <EmptyState
            icon={Moon}
            title="No exercises due"
            description="Days like this never count against adherence."
          />
        )}
        {day?.entries.map(({ exerciseId, side, repsVerified, repsPrescribed, isDone }, index) => (
          <MovementRow
            key={index}
            movementId={exerciseId}
            side={side}
            detail={
              <Box mt={6}>
                <FractionBar fraction={repsVerified / repsPrescribed} tone={isDone ? 'accent' : 'warning'} />
              </Box>
            }
          >
            <Text variant="metric" miw={72} ta="right">
              {repsVerified} of {repsPrescribed}
            </Text>
          </MovementRow>
        ))}
        <QueryResult query={sessionsQuery} subject="the day's sessions" loadingRowCount={1}>
          {({ items }) =>
            items.map((session) => (
              <Fragment key={session.id}>
                <Divider mt={4} />
                <Group justify="space-between" gap="xs">
                  <Anchor component={Link} to={`/members/${member.id}/sessions/${session.id}`} fw={600} fz={15}>
                    Session at {formatStartTime(session, member)} ({formatDuration(session.durationSeconds)})
                  </Anchor>
                  <StatusChip {...getEndReasonChip(session)} />
                </Group>
              </Fragment>
            ))
          }
        </QueryResult>
      </Stack>
    </Panel>
  );
}

import type { ExcusedRange, MemberRecord } from '@fitness/api-contract/staff';
import { countDaysBetween, formatCount } from '@fitness/programs';
import { Box, Group, Text } from '@mantine/core';
import { CalendarOff, Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { api } from '../../api/api';
import { DialogButton } from '../../components/DialogButton';
import { EmptyState } from '../../components/EmptyState';
import { FormDialog } from '../../components/FormDialog';
import { Panel } from '../../components/Panel';
import { formatShortDate } from '../../formatting/dates';
import { joinDetails } from '../../formatting/members';
import { ExcusedRangeDialog } from './ExcusedRangeDialog';

interface RangeProps {
  member: MemberRecord;
  range: ExcusedRange;
}

function RemoveRangeDialog({ member, range, onClose }: RangeProps & { onClose: () => void }): ReactNode {
  const deleteRange = api.useMutation('delete', '/staff/members/{memberId}/excused-ranges/{rangeId}', {
    onSuccess: onClose,
  });
  return (
    <FormDialog
      title="Remove these dates?"
      submitLabel="Remove"
      submitVariant="danger"
      mutation={deleteRange}
      onSubmit={() => deleteRange.mutate({ params: { path: { memberId: member.id, rangeId: range.id } } })}
      onClose={onClose}
    >
      <Text>Unfinished days in this range will count as missed, which can end {member.name}'s streak.</Text>
    </FormDialog>
  );
}

function ExcusedRangeRow({ member, range }: RangeProps): ReactNode {
  const { startDate, endDate, reason } = range;
  return (
    <Group wrap="nowrap" py="xs">
      <Box flex={1} miw={0}>
        <Text fw={600}>
          {formatShortDate(startDate, member.today)}
          {endDate !== startDate && ` to ${formatShortDate(endDate, member.today)}`}
        </Text>
        <Text size="sm" c="dimmed">
          {joinDetails([formatCount(countDaysBetween(startDate, endDate) + 1, 'day'), reason])}
        </Text>
      </Box>
      <DialogButton
        variant="text"
        renderDialog={(onClose) => <RemoveRangeDialog member={member} range={range} onClose={onClose} />}
      >
        Remove
      </DialogButton>
    </Group>
  );
}

export function ExcusedRangesPanel({ member }: { member: MemberRecord }): ReactNode {
  const action = (
    <DialogButton
      variant="textAccent"
      leftSection={<Plus size={18} />}
      renderDialog={(onClose) => <ExcusedRangeDialog member={member} onClose={onClose} />}
    >
      Excuse dates
    </DialogButton>
  );
  return (
    <Panel title="Excused dates" actions={action}>
      {member.excusedRanges.length === 0 && (
        <EmptyState
          icon={CalendarOff}
          title="No excused dates"
          description="Excuse injury leave or a deployment, so that it doesn't count as missed."
        />
      )}
      {member.excusedRanges.map((range) => (
        <ExcusedRangeRow key={range.id} member={member} range={range} />
      ))}
    </Panel>
  );
}

import { Grid, Text } from '@mantine/core';
import { CalendarDays } from 'lucide-react';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Panel } from '../../components/Panel';
import { useMember } from '../member/useMember';
import { ExcusedRangesPanel } from './ExcusedRangesPanel';
import { formatHour, formatRotationName } from './scheduleTexts';
import { ShiftCalendar } from './ShiftCalendar';
import { ShiftScheduleButton } from './ShiftScheduleButton';

export function ScheduleTab(): ReactNode {
  const member = useMember();
  const schedule = member.shiftSchedule;

  return (
    <Grid>
      <Grid.Col span={{ base: 12, md: 7.5 }} display="grid">
        <Panel title="Shift schedule" actions={<ShiftScheduleButton member={member} />}>
          {schedule ? (
            <>
              <Text variant="metric" fz={36}>
                {formatRotationName(schedule)}
              </Text>
              <Text size="sm" c="dimmed" mt={4} mb="lg">
                Shift change at {formatHour(schedule.dayStartHour)}. The member can also change this in the app.
              </Text>
              <ShiftCalendar schedule={schedule} today={member.today} />
            </>
          ) : (
            <EmptyState
              icon={CalendarDays}
              title="No shift schedule"
              description="Set one to prescribe exercises for on-shift or off-shift days. The member can also set it in the app."
            />
          )}
        </Panel>
      </Grid.Col>
      <Grid.Col span={{ base: 12, md: 4.5 }} display="grid">
        <ExcusedRangesPanel member={member} />
      </Grid.Col>
    </Grid>
  );
}

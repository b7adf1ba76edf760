import type { MemberDay, MemberRecord } from '@fitness/api-contract/staff';
import { addDays, formatDate, getMonthRange } from '@fitness/programs';
import { ActionIcon, Grid, Group, Text } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { api } from '../../api/api';
import { CalendarDay, CalendarGrid } from '../../components/CalendarGrid';
import { DAY_LABELS, DAY_LEGEND_ENTRIES, DaySymbol, getDayKind } from '../../components/DaySymbol';
import { Legend } from '../../components/Legend';
import { Panel } from '../../components/Panel';
import { QueryResult } from '../../components/QueryResult';
import { ShiftMark } from '../../components/Stripe';
import { DayPanel } from './DayPanel';

const LEGEND_ENTRIES = [...DAY_LEGEND_ENTRIES, { label: 'On shift', symbol: <ShiftMark /> }];

export function AdherenceCalendar({ member }: { member: MemberRecord }): ReactNode {
  const [selectedDate, setSelectedDate] = useState(member.today);
  const month = getMonthRange(selectedDate);
  const daysQuery = api.useQuery(
    'get',
    '/staff/members/{memberId}/days',
    { params: { path: { memberId: member.id }, query: month } },
    { placeholderData: keepPreviousData },
  );

  function renderDay(day: MemberDay): ReactNode {
    const kind = getDayKind(day);
    const label = `${formatDate(day.date, 'long')}: ${DAY_LABELS[kind]}${day.isOnShift ? ', on shift' : ''}`;
    return (
      <CalendarDay
        key={day.date}
        label={label}
        isToday={day.date === member.today}
        isSelected={day.date === selectedDate}
        onClick={() => setSelectedDate(day.date)}
      >
        <Group component="span" w="100%" justify="space-between" gap={0}>
          {formatDate(day.date, 'day')}
          <DaySymbol kind={kind} />
        </Group>
        {day.isOnShift && <ShiftMark />}
      </CalendarDay>
    );
  }

  const monthControls = (
    <Group gap={0} mr={-10}>
      <ActionIcon aria-label="Previous month" onClick={() => setSelectedDate(addDays(month.startDate, -1))}>
        <ChevronLeft size={20} />
      </ActionIcon>
      <Text fw={600} w={124} ta="center" aria-live="polite">
        {formatDate(month.startDate, 'monthYear')}
      </Text>
      <ActionIcon aria-label="Next month" onClick={() => setSelectedDate(addDays(month.endDate, 1))}>
        <ChevronRight size={20} />
      </ActionIcon>
    </Group>
  );

  return (
    <Grid>
      <Grid.Col span={{ base: 12, md: 7.5 }} display="grid">
        <Panel title="Adherence" actions={monthControls}>
          <QueryResult query={daysQuery} subject="the calendar" loadingRowCount={5}>
            {(days) => <CalendarGrid startDate={days[0]?.date ?? month.startDate}>{days.map(renderDay)}</CalendarGrid>}
          </QueryResult>
          <Legend entries={LEGEND_ENTRIES} />
        </Panel>
      </Grid.Col>
      <Grid.Col span={{ base: 12, md: 4.5 }} display="grid">
        <DayPanel member={member} date={selectedDate} day={daysQuery.data?.find(({ date }) => date === selectedDate)} />
      </Grid.Col>
    </Grid>
  );
}

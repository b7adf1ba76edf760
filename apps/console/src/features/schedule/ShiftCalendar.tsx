import {
  addDays,
  formatDate,
  getWeekRange,
  isOnShift,
  listDates,
  type IsoDate,
  type ShiftSchedule,
} from '@fitness/programs';
import { Group } from '@mantine/core';
import { ArrowLeftRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { CalendarDay, CalendarGrid } from '../../components/CalendarGrid';
import { Legend } from '../../components/Legend';
import { ShiftMark } from '../../components/Stripe';

interface ShiftCalendarProps {
  schedule: ShiftSchedule;
  today: IsoDate;
  onFlipDate?: (date: IsoDate) => void;
}

const MIN_DAY_COUNT = 21;

const LEGEND_ENTRIES = [
  { label: 'On shift', symbol: <ShiftMark /> },
  { label: 'Trade or overtime', symbol: <ArrowLeftRight size={14} /> },
];

/** Shows the coming weeks of `schedule`. */
export function ShiftCalendar({ schedule, today, onFlipDate }: ShiftCalendarProps): ReactNode {
  const { endDate } = getWeekRange(addDays(today, MIN_DAY_COUNT));

  function renderDay(date: IsoDate): ReactNode {
    const isShiftDay = isOnShift(schedule, date);
    const isFlipped = schedule.flippedDates.includes(date);
    const label = `${formatDate(date, 'long')}: ${isShiftDay ? 'on' : 'off'} shift${isFlipped ? ', trade or overtime' : ''}`;
    return (
      <CalendarDay
        key={date}
        label={label}
        isToday={date === today}
        isSelected={isFlipped}
        onClick={onFlipDate && (() => onFlipDate(date))}
      >
        {formatDate(date, date === today || date.endsWith('-01') ? 'monthDay' : 'day')}
        <Group component="span" w="100%" h={7} justify="space-between" gap={0} wrap="nowrap">
          <span>{isShiftDay && <ShiftMark />}</span>
          {isFlipped && <ArrowLeftRight size={14} />}
        </Group>
      </CalendarDay>
    );
  }

  return (
    <>
      <CalendarGrid startDate={today}>{listDates({ startDate: today, endDate }).map(renderDay)}</CalendarGrid>
      <Legend entries={LEGEND_ENTRIES} />
    </>
  );
}

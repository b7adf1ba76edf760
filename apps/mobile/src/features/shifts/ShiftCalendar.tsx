import {
  addDays,
  countDaysBetween,
  formatDate,
  getMonthRange,
  getWeekRange,
  isOnShift,
  listDates,
  type IsoDate,
  type ShiftSchedule,
} from '@fitness/programs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '../../components';
import { DAY_CELL_WIDTH, DayCell } from './DayCell';
import { GridCard } from './GridCard';

/** What a tap on a date changes. */
export type CalendarMode = 'anchor' | 'trade';

const INSTRUCTIONS: Record<CalendarMode, string> = {
  anchor: 'Tap the first day of a rotation',
  trade: 'Tap a day to switch it on or off',
};

interface ShiftCalendarProps {
  schedule: ShiftSchedule;
  today: IsoDate;
  mode: CalendarMode;
  onSelectDate: (date: IsoDate) => void;
}

function CalendarDay({ date, schedule, today, mode, onSelectDate }: ShiftCalendarProps & { date: IsoDate }): ReactNode {
  const isShiftDay = isOnShift(schedule, date);
  const isFlipped = schedule.flippedDates.includes(date);
  const isAnchor = mode === 'anchor' && date === schedule.anchorDate;
  const shiftVariant = isShiftDay ? 'onShift' : 'offShift';
  const labelParts = [
    formatDate(date, 'long'),
    isShiftDay ? 'on shift' : 'off shift',
    isFlipped && 'trade or overtime',
    isAnchor && 'rotation start',
  ];
  return (
    <DayCell
      text={formatDate(date, 'day')}
      label={labelParts.filter(Boolean).join(', ')}
      variant={isAnchor ? 'rotationStart' : shiftVariant}
      isToday={date === today}
      isFlipped={isFlipped}
      isDisabled={mode === 'trade' && date < today}
      onPress={() => onSelectDate(date)}
    />
  );
}

export function ShiftCalendar(props: ShiftCalendarProps): ReactNode {
  const [month, setMonth] = useState(() => getMonthRange(props.today));
  const firstWeek = getWeekRange(month.startDate);
  return (
    <GridCard
      title={formatDate(month.startDate, 'monthYear')}
      instruction={INSTRUCTIONS[props.mode]}
      buttons={
        <>
          <IconButton
            icon={ChevronLeft}
            label="Previous month"
            variant="plain"
            onPress={() => setMonth(getMonthRange(addDays(month.startDate, -1)))}
          />
          <IconButton
            icon={ChevronRight}
            label="Next month"
            variant="plain"
            onPress={() => setMonth(getMonthRange(addDays(month.endDate, 1)))}
          />
        </>
      }
    >
      {listDates(firstWeek).map((date) => (
        <Text key={date} aria-hidden variant="captionStrong" color="textTertiary" align="center" style={styles.column}>
          {formatDate(date, 'weekdayInitial')}
        </Text>
      ))}
      {Array.from({ length: countDaysBetween(firstWeek.startDate, month.startDate) }, (_, index) => (
        <View key={index} style={styles.column} />
      ))}
      {listDates(month).map((date) => (
        <CalendarDay key={date} date={date} {...props} />
      ))}
    </GridCard>
  );
}

const styles = StyleSheet.create({
  column: { width: DAY_CELL_WIDTH },
});

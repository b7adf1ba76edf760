import { countDaysBetween, getWeekRange, WEEKDAYS, type IsoDate } from '@fitness/programs';
import { Text, UnstyledButton } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './CalendarGrid.module.css';

interface CalendarGridProps {
  /** The date of the first child. */
  startDate: IsoDate;
  children: ReactNode;
}

export function CalendarGrid({ startDate, children }: CalendarGridProps): ReactNode {
  const leadingDayCount = countDaysBetween(getWeekRange(startDate).startDate, startDate);
  return (
    <div className={classes.grid}>
      {WEEKDAYS.map(({ label }) => (
        <Text key={label} variant="overline" px="xs" pb={4} aria-hidden>
          {label}
        </Text>
      ))}
      {leadingDayCount > 0 && <div style={{ gridColumn: `span ${leadingDayCount}` }} />}
      {children}
    </div>
  );
}

interface CalendarDayProps {
  label: string;
  isToday: boolean;
  isSelected?: boolean;
  /** Without it, the day is not interactive. */
  onClick?: () => void;
  children: ReactNode;
}

export function CalendarDay({ label, isToday, isSelected = false, onClick, children }: CalendarDayProps): ReactNode {
  const dayProps = {
    className: classes.day,
    'aria-label': label,
    'aria-current': isToday && ('date' as const),
    children,
  };
  return onClick ? (
    <UnstyledButton aria-pressed={isSelected} onClick={onClick} {...dayProps} />
  ) : (
    <div role="img" {...dayProps} />
  );
}

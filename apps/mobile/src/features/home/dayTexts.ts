import { countDueDays, formatDate, type DayStatus, type ProgramDay } from '@fitness/programs';

const STATUS_LABELS: Record<DayStatus, string> = {
  nothingDue: 'nothing due',
  adherent: 'done',
  excused: 'excused',
  missed: 'missed',
  open: 'due',
};

/** Returns the date and, with a shift schedule, the shift status: "Thu, Jan 14 · On shift". */
export function formatDayWithShift({ date, isOnShift }: ProgramDay, format: 'weekday' | 'weekdayMonthDay'): string {
  if (isOnShift === null) return formatDate(date, format);
  return `${formatDate(date, format)} · ${isOnShift ? 'On shift' : 'Off shift'}`;
}

/** Returns a screen-reader label such as "Thursday, today, due, on shift". */
export function describeDay(day: ProgramDay, isToday: boolean): string {
  const isPartlyDone = day.status !== 'adherent' && day.entries.some((entry) => entry.repsVerified > 0);
  return [
    formatDate(day.date, 'longWeekday'),
    isToday && 'today',
    isPartlyDone ? 'partly done' : STATUS_LABELS[day.status],
    day.isOnShift && 'on shift',
  ]
    .filter(Boolean)
    .join(', ');
}

/** Returns adherent days against due days, such as "2 of 5". */
export function formatAdherence(days: readonly ProgramDay[]): string {
  const { adherentDayCount, missedDayCount, openDayCount } = countDueDays(days);
  const dueDayCount = adherentDayCount + missedDayCount + openDayCount;
  return dueDayCount === 0 ? 'Nothing due' : `${adherentDayCount} of ${dueDayCount}`;
}

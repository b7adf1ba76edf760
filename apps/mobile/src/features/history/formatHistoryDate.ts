import { formatDate, type IsoDate } from '@fitness/programs';

/** Returns "Today", "Jan 14" or, for a date of another year, "Dec 18, 2026". */
export function formatHistoryDate(date: IsoDate, today: IsoDate): string {
  if (date === today) return 'Today';
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isCurrentYear ? 'monthDay' : 'monthDayYear');
}

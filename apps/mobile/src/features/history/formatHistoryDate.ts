import { countDaysBetween, formatDate, type IsoDate } from '@fitness/programs';

const MAX_DAYS_WITHOUT_YEAR = 300;

/** Returns "Today", "Yesterday", "Dec 18" or, for a date that could be mistaken for a recent one, "Jan 14, 2026". */
export function formatHistoryDate(date: IsoDate, today: IsoDate): string {
  const dayCount = countDaysBetween(date, today);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return formatDate(date, dayCount > MAX_DAYS_WITHOUT_YEAR ? 'monthDayYear' : 'monthDay');
}

import { countDaysBetween, formatDate, type IsoDate } from '@fitness/programs';

const MAX_DAYS_WITHOUT_YEAR = 300;

/** Returns "Today", "Dec 18" or, for a date that could be mistaken for a more recent one, "Jan 14, 2026". */
export function formatHistoryDate(date: IsoDate, today: IsoDate): string {
  if (date === today) return 'Today';
  return formatDate(date, countDaysBetween(date, today) > MAX_DAYS_WITHOUT_YEAR ? 'monthDayYear' : 'monthDay');
}

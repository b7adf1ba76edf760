import { countDaysBetween, formatDate, getProgramDate, type IsoDate, type IsoDateTime } from '@fitness/programs';

const RELATIVE_DAY_LABELS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Includes the year only if it is not the year of `today`. */
export function formatShortDate(date: IsoDate, today: IsoDate): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'monthDay' : 'monthDayYear');
}

export function formatRelativeDate(date: IsoDate, today: IsoDate): string {
  return RELATIVE_DAY_LABELS[countDaysBetween(today, date)] ?? formatShortDate(date, today);
}

export function getLocalDate(instant: IsoDateTime, timeZone: string): IsoDate {
  return getProgramDate(Date.parse(instant), { timeZone, dayStartHour: 0 });
}

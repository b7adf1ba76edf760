/** A calendar date as `YYYY-MM-DD`. Dates in this form sort and compare as strings. */
export type IsoDate = string;

/** An instant in the form of `Date.prototype.toISOString`. */
export type IsoDateTime = string;

/** Both ends are included. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

export const DAYS_PER_WEEK = 7;

// An IsoDate parses as midnight UTC, where every day has this length.
const MS_PER_DAY = 86_400_000;

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getDayOfWeek(date: IsoDate): number {
  return new Date(date).getUTCDay();
}

/** Returns the Monday-to-Sunday week that contains `date`. */
export function getWeekRange(date: IsoDate): DateRange {
  const daysSinceMonday = (getDayOfWeek(date) + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const startDate = addDays(date, -daysSinceMonday);
  return { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
}

export function listDates({ startDate, endDate }: DateRange): IsoDate[] {
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index) => addDays(startDate, index));
}

export function isDateInRange(date: IsoDate, { startDate, endDate }: DateRange): boolean {
  return startDate <= date && date <= endDate;
}

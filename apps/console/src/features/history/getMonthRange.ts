import { addDays, type DateRange, type IsoDate } from '@fitness/programs';

const MAX_DAYS_PER_MONTH = 31;

function getFirstOfMonth(date: IsoDate): IsoDate {
  return date.replace(/\d\d$/, '01');
}

export function getMonthRange(date: IsoDate): DateRange {
  const startDate = getFirstOfMonth(date);
  const nextStartDate = getFirstOfMonth(addDays(startDate, MAX_DAYS_PER_MONTH));
  return { startDate, endDate: addDays(nextStartDate, -1) };
}

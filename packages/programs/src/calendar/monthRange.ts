import { DateTime } from 'luxon';
import type { DateRange, IsoDate } from './isoDate';

const ISO_DATE_FORMAT = 'yyyy-MM-dd';

/** Returns the calendar month that contains `date`. */
export function getMonthRange(date: IsoDate): DateRange {
  const day = DateTime.fromISO(date, { zone: 'utc', numberingSystem: 'latn' });
  return {
    startDate: day.startOf('month').toFormat(ISO_DATE_FORMAT),
    endDate: day.endOf('month').toFormat(ISO_DATE_FORMAT),
  };
}

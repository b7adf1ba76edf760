import { getProgramDate, type IsoDate, type IsoDateTime } from '@fitness/programs';

/** Between midnight and the shift change, the calendar date is one day after the program date. */
export function getCalendarDate(instant: IsoDateTime, timeZone: string): IsoDate {
  return getProgramDate(Date.parse(instant), { timeZone, dayStartHour: 0 });
}

import { DateTime } from 'luxon';
import { addDays, type IsoDate } from './isoDate';

export interface DayBoundary {
  /** An IANA time zone, such as "Pacific/Honolulu". */
  timeZone: string;
  dayStartHour: number;
}

export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** Returns the program day that contains `epochMs`. Local hours before `dayStartHour` belong to the previous date. */
export function getProgramDate(epochMs: number, { timeZone, dayStartHour }: DayBoundary): IsoDate {
  const localTime = DateTime.fromMillis(epochMs, { zone: timeZone });
  if (!localTime.isValid) throw new RangeError(`Cannot convert epochMs ${epochMs} to timeZone "${timeZone}"`);
  const localDate = localTime.toISODate();
  return localTime.hour < dayStartHour ? addDays(localDate, -1) : localDate;
}

/** Returns the instant within the program day `date` at which the local clock shows `time`. */
export function getEpochMsInProgramDay(
  date: IsoDate,
  time: TimeOfDay,
  { timeZone, dayStartHour }: DayBoundary,
): number {
  const localDate = time.hour < dayStartHour ? addDays(date, 1) : date;
  return DateTime.fromISO(localDate, { zone: timeZone }).set(time).toMillis();
}

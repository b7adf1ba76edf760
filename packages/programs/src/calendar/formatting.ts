import { DateTime, Duration } from 'luxon';
import type { IsoDate, IsoDateTime } from './isoDate';
import type { TimeOfDay } from './programDate';

const LOCALE = 'en-US';
const TIME_FORMAT = 'HH:mm';

const DATE_FORMATS = {
  /** 14 */
  day: 'd',
  /** T */
  weekdayInitial: 'ccccc',
  /** Thu */
  weekday: 'ccc',
  /** Thursday */
  longWeekday: 'cccc',
  /** Jan 14 */
  monthDay: 'LLL d',
  /** Jan 14, 2027 */
  monthDayYear: 'LLL d, yyyy',
  /** January 2027 */
  monthYear: 'LLLL yyyy',
  /** Thu, Jan 14 */
  weekdayMonthDay: 'ccc, LLL d',
  /** Thursday, January 14 */
  long: 'cccc, LLLL d',
};

export function formatDate(date: IsoDate, format: keyof typeof DATE_FORMATS): string {
  return DateTime.fromISO(date, { zone: 'utc', locale: LOCALE }).toFormat(DATE_FORMATS[format]);
}

/** Returns the 24-hour local time of `instant`, such as "14:18". */
export function formatTime(instant: IsoDateTime, timeZone: string): string {
  return DateTime.fromISO(instant, { zone: timeZone, locale: LOCALE }).toFormat(TIME_FORMAT);
}

export function formatTimeOfDay(time: TimeOfDay): string {
  return DateTime.fromObject(time, { zone: 'utc', locale: LOCALE }).toFormat(TIME_FORMAT);
}

/** Returns minutes and seconds, such as "7:52". */
export function formatDuration(seconds: number): string {
  return Duration.fromObject({ seconds }, { locale: LOCALE }).toFormat('m:ss');
}

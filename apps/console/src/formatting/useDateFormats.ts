import { formatTime, type IsoDate, type IsoDateTime } from '@fitness/programs';
import { useCurrentStaff } from '../api/CurrentStaffContext';
import { formatRelativeDate, getLocalDate } from './dates';

export interface DateFormats {
  /** "Today", "Jan 7" or "Dec 28, 2026". */
  formatDay: (date: IsoDate) => string;
  formatInstantDay: (instant: IsoDateTime) => string;
  /** "Today 09:12". */
  formatInstant: (instant: IsoDateTime) => string;
}

/** Formats in the department's time zone and by the server's date, whatever the browser's clock says. */
export function useDateFormats(): DateFormats {
  const { today, department } = useCurrentStaff();
  const formatDay = (date: IsoDate): string => formatRelativeDate(date, today);
  const formatInstantDay = (instant: IsoDateTime): string => formatDay(getLocalDate(instant, department.timeZone));
  return {
    formatDay,
    formatInstantDay,
    formatInstant: (instant) => `${formatInstantDay(instant)} ${formatTime(instant, department.timeZone)}`,
  };
}

import { countDaysBetween, type IsoDate } from '../calendar';
import type { ShiftSchedule } from '../model';

export function isOnShift({ pattern, anchorDate, flippedDates }: ShiftSchedule, date: IsoDate): boolean {
  // Before anchorDate the remainder is negative, which `at` counts from the end of the pattern.
  const isScheduled = pattern.at(countDaysBetween(anchorDate, date) % pattern.length) === 1;
  return flippedDates.includes(date) ? !isScheduled : isScheduled;
}

/** Records a trade or overtime on `date`, or removes the one that is recorded there. */
export function flipShiftDate(schedule: ShiftSchedule, date: IsoDate): ShiftSchedule {
  const flippedDates = schedule.flippedDates.includes(date)
    ? schedule.flippedDates.filter((flippedDate) => flippedDate !== date)
    : [...schedule.flippedDates, date].sort();
  return { ...schedule, flippedDates };
}

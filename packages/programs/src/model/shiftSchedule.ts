import type { IsoDate } from '../calendar/isoDate';

/** One entry per day of the rotation: 1 on shift, 0 off shift. */
export type ShiftPattern = (0 | 1)[];

export const MAX_SHIFT_PATTERN_DAYS = 56;

export interface ShiftSchedule {
  pattern: ShiftPattern;
  /** A date on which `pattern` is at index 0. */
  anchorDate: IsoDate;
  /** The shift-change hour (0..23), at which a program day begins. */
  dayStartHour: number;
  /** Trades and overtime: dates whose status is the opposite of the pattern's. */
  flippedDates: IsoDate[];
}

/** Records that the phone used `schedule` from `effectiveDate` until its next activation. One per date. */
export interface ScheduleActivation {
  effectiveDate: IsoDate;
  schedule: ShiftSchedule | null;
}

import type { IsoDate } from '../calendar';
import type { ShiftSchedule } from '../model';
import { SHIFT_PRESETS } from './shiftPresets';
import { isOnShift } from './shiftStatus';

const DEFAULT_SHIFT_CHANGE_HOUR = 7;

export type RotationChanges = Partial<Pick<ShiftSchedule, 'pattern' | 'anchorDate'>>;

export function createDefaultSchedule(today: IsoDate): ShiftSchedule {
  return {
    pattern: SHIFT_PRESETS[0].pattern,
    anchorDate: today,
    dayStartHour: DEFAULT_SHIFT_CHANGE_HOUR,
    flippedDates: [],
  };
}

/** A trade inverts its day. Where the new rotation inverts that day too, the trade is dropped to keep its status. */
export function applyRotation(schedule: ShiftSchedule, changes: RotationChanges): ShiftSchedule {
  const nextSchedule = { ...schedule, ...changes };
  const flippedDates = schedule.flippedDates.filter(
    (date) => isOnShift(nextSchedule, date) === isOnShift(schedule, date),
  );
  return { ...nextSchedule, flippedDates };
}

import { addDays, getProgramDate, type IsoDate } from '../calendar';
import type { TrainingHistory } from '../model';
import { getScheduleOn } from './activations';

/**
 * Returns the member's program date at `epochMs`. A day ends at the shift-change hour of its own schedule, so setting
 * a later hour during the night does not reopen the previous day.
 */
export function getMemberDate(
  history: Pick<TrainingHistory, 'scheduleActivations'>,
  epochMs: number,
  timeZone: string,
): IsoDate {
  const calendarDate = getProgramDate(epochMs, { timeZone, dayStartHour: 0 });
  const dayStartHour = getScheduleOn(history, addDays(calendarDate, -1))?.dayStartHour ?? 0;
  return getProgramDate(epochMs, { timeZone, dayStartHour });
}

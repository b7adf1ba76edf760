import { addDays, listDates, type IsoDate } from '../calendar';
import { MAX_SHIFT_PATTERN_DAYS, type TrainingHistory } from '../model';
import { getProgramDay, type ProgramDay } from './programDays';
import { assumePendingActivations } from './programUpdates';

/** Returns the first day after `today` with something due, searching one rotation of the longest shift pattern. */
export function findNextDueDay(history: TrainingHistory, today: IsoDate): ProgramDay | null {
  const tomorrow = addDays(today, 1);
  const expectedHistory = assumePendingActivations(history, tomorrow);
  for (const date of listDates({ startDate: tomorrow, endDate: addDays(today, MAX_SHIFT_PATTERN_DAYS) })) {
    const day = getProgramDay(expectedHistory, date, today);
    if (day.entries.length > 0) return day;
  }
  return null;
}

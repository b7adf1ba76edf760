import { addDays, DAYS_PER_WEEK, getWeekRange, type IsoDate } from '../calendar';
import type { TrainingHistory } from '../model';
import { listProgramDays, type DayStatus } from './programDays';

/** Due days by status. Excused days and days with nothing due are in none of the counts. */
export interface AdherenceCounts {
  adherentDayCount: number;
  missedDayCount: number;
  openDayCount: number;
}

export interface WeeklyAdherence extends AdherenceCounts {
  /** The week's Monday. */
  startDate: IsoDate;
}

export function countDueDays(days: readonly { status: DayStatus }[]): AdherenceCounts {
  const countStatus = (status: DayStatus): number => days.filter((day) => day.status === status).length;
  return {
    adherentDayCount: countStatus('adherent'),
    missedDayCount: countStatus('missed'),
    openDayCount: countStatus('open'),
  };
}

/** Returns `weekCount` weeks, oldest first, ending with the week of `today`. */
export function listWeeklyAdherence(history: TrainingHistory, today: IsoDate, weekCount: number): WeeklyAdherence[] {
  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const week = getWeekRange(addDays(today, (weekIndex + 1 - weekCount) * DAYS_PER_WEEK));
    return { startDate: week.startDate, ...countDueDays(listProgramDays(history, week, today)) };
  });
}

import { isDateInRange, listDates, type DateRange, type IsoDate } from '../calendar';
import type { ExerciseResult, Program, TrainingHistory } from '../model';
import { isOnShift } from '../shifts';
import { getProgramOn, getScheduleOn } from './activations';
import { createDueEntries, isItemDue, type DueEntry } from './dueEntries';
import { hasPainAdviceOn } from './painAdvice';

/**
 * - `nothingDue`: a rest day, or a day before sign-up or the first program.
 * - `adherent`: every entry is done.
 * - `excused`: unfinished, under pain advice or in a range that the clinician excused.
 * - `missed`: unfinished and in the past.
 * - `open`: unfinished, today or later.
 */
export type DayStatus = 'nothingDue' | 'adherent' | 'excused' | 'missed' | 'open';

export interface ProgramDay {
  date: IsoDate;
  status: DayStatus;
  /** Null without a shift schedule. */
  isOnShift: boolean | null;
  program: Program | null;
  entries: DueEntry[];
}

function groupResultsByDate(sessions: TrainingHistory['sessions']): Map<IsoDate, ExerciseResult[]> {
  const resultsByDate = new Map<IsoDate, ExerciseResult[]>();
  for (const { programDate, results } of sessions) {
    resultsByDate.set(programDate, [...(resultsByDate.get(programDate) ?? []), ...results]);
  }
  return resultsByDate;
}

function isExcused(history: TrainingHistory, date: IsoDate): boolean {
  return (
    history.excusedRanges.some((range) => isDateInRange(date, range)) || hasPainAdviceOn(history.painReports, date)
  );
}

function getDayStatus(history: TrainingHistory, date: IsoDate, today: IsoDate, entries: DueEntry[]): DayStatus {
  if (entries.length === 0) return 'nothingDue';
  if (entries.every((entry) => entry.isDone)) return 'adherent';
  if (isExcused(history, date)) return 'excused';
  return date < today ? 'missed' : 'open';
}

function evaluateDay(history: TrainingHistory, date: IsoDate, today: IsoDate, results: ExerciseResult[]): ProgramDay {
  const schedule = getScheduleOn(history, date);
  const isShiftDay = schedule && isOnShift(schedule, date);
  const program = date < history.signUpDate ? null : getProgramOn(history, date);
  const dueItems = program?.items.filter((item) => isItemDue(item, date, isShiftDay)) ?? [];
  const entries = createDueEntries(dueItems, results);
  return { date, status: getDayStatus(history, date, today, entries), isOnShift: isShiftDay, program, entries };
}

export function getProgramDay(history: TrainingHistory, date: IsoDate, today: IsoDate): ProgramDay {
  const results = history.sessions
    .filter((session) => session.programDate === date)
    .flatMap((session) => session.results);
  return evaluateDay(history, date, today, results);
}

/** Returns one day per date of `range`, oldest first. */
export function listProgramDays(history: TrainingHistory, range: DateRange, today: IsoDate): ProgramDay[] {
  const resultsByDate = groupResultsByDate(history.sessions);
  return listDates(range).map((date) => evaluateDay(history, date, today, resultsByDate.get(date) ?? []));
}

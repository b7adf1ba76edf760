import { isExerciseId } from '@fitness/exercises';
import {
  findNextDueDay,
  getProgramDay,
  getWeekRange,
  isItemDue,
  isPainAdviceActive,
  listProgramDays,
  type IsoDate,
  type ProgramDay,
  type TrainingHistory,
} from '@fitness/programs';
import type { MemberData } from '../../data/MemberData';
import { getDownloadState, type DownloadState } from '../history/downloadState';
import { createRoutine, getRoutineProgress, type Routine, type RoutineProgress } from './routine';

export type Agenda =
  | { kind: 'due'; routine: Routine; progress: RoutineProgress }
  /** `routine` is that of the next due day. */
  | { kind: 'restDay'; routine: Routine | null }
  /** This app version lacks every exercise that is due. */
  | { kind: 'unsupported'; routine: null };

export interface HomeData {
  downloadState: DownloadState;
  today: ProgramDay;
  weekDays: ProgramDay[];
  streak: number;
  agenda: Agenda;
  hasPainAdvice: boolean;
  /** The number of items due today whose exercise this app version lacks. */
  unknownExerciseCount: number;
  /** The earliest `activeFrom` after today among the downloaded program versions. */
  nextProgramDate: IsoDate | null;
  timeZone: string;
}

function countUnknownExercises({ program, date, isOnShift }: ProgramDay): number {
  return (
    program?.items.filter((item) => isItemDue(item, date, isOnShift) && !isExerciseId(item.exerciseId)).length ?? 0
  );
}

function loadAgenda(member: MemberData, history: TrainingHistory, today: ProgramDay): Agenda {
  if (today.entries.length > 0) {
    const sessions = member.listSessions({ startDate: today.date, endDate: today.date });
    return { kind: 'due', routine: createRoutine(today), progress: getRoutineProgress(today, sessions) };
  }
  if (countUnknownExercises(today) > 0) return { kind: 'unsupported', routine: null };
  const nextDueDay = today.program && findNextDueDay(history, today.date);
  return { kind: 'restDay', routine: nextDueDay && createRoutine(nextDueDay) };
}

export function loadHome(member: MemberData): HomeData {
  const date = member.getToday();
  const week = getWeekRange(date);
  const history = member.getHistory(week);
  const today = getProgramDay(history, date, date);
  const futureProgramDates = history.programs
    .map(({ activeFrom }) => activeFrom)
    .filter((activeFrom) => activeFrom > date);
  return {
    downloadState: getDownloadState(member),
    today,
    weekDays: listProgramDays(history, week, date),
    streak: member.getStreak(),
    agenda: loadAgenda(member, history, today),
    hasPainAdvice: isPainAdviceActive(history.painReports, date),
    unknownExerciseCount: countUnknownExercises(today),
    nextProgramDate: futureProgramDates.sort()[0] ?? null,
    timeZone: member.getDayBoundary().timeZone,
  };
}

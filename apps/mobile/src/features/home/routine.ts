import { formatFocusAreas, type Exercise } from '@fitness/exercises';
import { createSessionPlan, roundUpToMinutes, sumCounts, type ProgramDay, type Session } from '@fitness/programs';
import { listRoutineItems, type RoutineItem } from './routineItems';

/** What is due on one day. */
export interface Routine {
  day: ProgramDay;
  title: string;
  items: RoutineItem[];
  /** The estimate for the day's next session. */
  minutes: number;
  /** The first exercise of the day's next session. Null when nothing is left. */
  nextExercise: Exercise | null;
  /** Whether the 10-minute cap leaves reps for a further session. */
  hasRemainder: boolean;
}

export type RoutineProgress =
  | { kind: 'notStarted' }
  | { kind: 'unfinished'; lastSession: Session; repsVerified: number }
  | { kind: 'done'; lastSession: Session; repsVerified: number; durationSeconds: number };

export function createRoutine(day: ProgramDay): Routine {
  const plan = createSessionPlan(day.entries);
  return {
    day,
    title: formatFocusAreas(day.program?.focusAreas ?? []),
    items: listRoutineItems(day.entries),
    minutes: roundUpToMinutes(plan.estimatedSeconds),
    nextExercise: plan.entries[0]?.exercise ?? null,
    hasRemainder: plan.remainder.length > 0,
  };
}

/** `sessions` are those of `day`, oldest first. */
export function getRoutineProgress(day: ProgramDay, sessions: readonly Session[]): RoutineProgress {
  const lastSession = sessions.at(-1);
  if (!lastSession) return { kind: 'notStarted' };

  const repsVerified = sumCounts(day.entries.map((entry) => entry.repsVerified));
  if (day.status === 'adherent') {
    const durationSeconds = sumCounts(sessions.map((session) => session.durationSeconds));
    return { kind: 'done', lastSession, repsVerified, durationSeconds };
  }
  if (repsVerified === 0 && lastSession.stopDetail === null) return { kind: 'notStarted' };
  return { kind: 'unfinished', lastSession, repsVerified };
}

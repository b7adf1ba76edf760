import { ATTEMPTS_PER_SIDE, SIDES, type AssessmentType } from '@fitness/exercises';
import type { DueEntry } from '../adherence';

export const SESSION_CAP_SECONDS = 600;
/** The rest after every set but the session's last. */
export const REST_SECONDS = 20;
const POSITION_CHECK_SECONDS = 10;
/** The exercise card shows during the preceding rest, and the position check follows it. */
const SETUP_SECONDS = REST_SECONDS + POSITION_CHECK_SECONDS;
const SECONDS_PER_MINUTE = 60;

/** The reps that one set prescribes, per stage. */
export type PlannedSet = number[];

export function sumCounts(counts: readonly number[]): number {
  return counts.reduce((sum, count) => sum + count, 0);
}

export function estimateEntrySeconds({ item, exercise }: DueEntry, sets: readonly PlannedSet[]): number {
  const secondsPerRep = exercise.estSecondsPerRep + (item.holdSeconds ?? 0);
  return SETUP_SECONDS + sumCounts(sets.flat()) * secondsPerRep + (sets.length - 1) * REST_SECONDS;
}

export function estimateAssessmentSeconds({ isPerSide, stageCount, estSecondsPerRep }: AssessmentType): number {
  const sideCount = isPerSide ? SIDES.length : 1;
  return sideCount * (SETUP_SECONDS + ATTEMPTS_PER_SIDE * stageCount * estSecondsPerRep);
}

/** Rounds an estimate up to the whole minutes that a screen shows. */
export function roundUpToMinutes(estimatedSeconds: number): number {
  return Math.ceil(estimatedSeconds / SECONDS_PER_MINUTE);
}

import { ATTEMPTS_PER_SIDE, SIDES, type AssessmentType, type Exercise, type Rep, type Side } from '@fitness/exercises';
import type { ProgramItem } from '../model';
import type { PlannedSet, SessionPlan } from '../plan';

const MAX_CONSECUTIVE_SHALLOW_REPS = 3;

/** One set of a session, or the attempts on one side of an assessment. */
export interface SessionSet {
  movement: Exercise | AssessmentType;
  /** Null in an assessment. */
  item: ProgramItem | null;
  side: Side | null;
  /** The index of the plan entry, or of the assessment's side, that this set belongs to. */
  entryIndex: number;
  /** The index among the `setCount` sets of that entry. */
  setIndex: number;
  setCount: number;
  prescribedCounts: PlannedSet;
  /** Every rejected rep, and the verified reps up to `prescribedCounts`. */
  reps: readonly Rep[];
}

export function listPlanSets(plan: SessionPlan): SessionSet[] {
  return plan.entries.flatMap(({ exercise, item, side, sets }, entryIndex) =>
    sets.map((prescribedCounts, setIndex) => ({
      movement: exercise,
      item,
      side,
      entryIndex,
      setIndex,
      setCount: sets.length,
      prescribedCounts,
      reps: [],
    })),
  );
}

export function listAssessmentSets(type: AssessmentType): SessionSet[] {
  const sides = type.isPerSide ? SIDES : [null];
  return sides.map((side, entryIndex) => ({
    movement: type,
    item: null,
    side,
    entryIndex,
    setIndex: 0,
    setCount: 1,
    prescribedCounts: type.stages.map(() => ATTEMPTS_PER_SIDE),
    reps: [],
  }));
}

export function countVerifiedReps(reps: readonly Rep[]): number {
  return reps.filter((rep) => rep.isVerified).length;
}

export function countStageReps(reps: readonly Rep[], stageIndex: number): number {
  return countVerifiedReps(reps.filter((rep) => rep.stageIndex === stageIndex));
}

export function isStageComplete(set: SessionSet, stageIndex: number): boolean {
  return countStageReps(set.reps, stageIndex) >= (set.prescribedCounts[stageIndex] ?? 0);
}

export function isSetComplete(set: SessionSet): boolean {
  return set.prescribedCounts.every((_, stageIndex) => isStageComplete(set, stageIndex));
}

/** Returns the first stage that lacks reps, or the last stage of a complete set. */
export function getPromptedStageIndex(set: SessionSet): number {
  const openStageIndex = set.prescribedCounts.findIndex((_, stageIndex) => !isStageComplete(set, stageIndex));
  return openStageIndex === -1 ? set.prescribedCounts.length - 1 : openStageIndex;
}

/** Whether the latest reps suggest that the member cannot reach the target range today. */
export function isRangeLimited(set: SessionSet): boolean {
  const latestReps = set.reps.slice(-MAX_CONSECUTIVE_SHALLOW_REPS);
  const shallowReps = latestReps.filter((rep) => !rep.isVerified && rep.reason === 'tooShallow');
  return shallowReps.length === MAX_CONSECUTIVE_SHALLOW_REPS;
}

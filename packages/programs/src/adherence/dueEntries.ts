import { getExercise, isExerciseId, SIDES, type Exercise, type Side } from '@fitness/exercises';
import { getDayOfWeek, type IsoDate } from '../calendar';
import type { ExerciseResult, ProgramItem } from '../model';

const ADHERENT_FRACTION = 0.8;

/** One side of one program item on one day, with that day's results added up. */
export interface DueEntry {
  item: ProgramItem;
  exercise: Exercise;
  side: Side | null;
  /** sets × reps × stageCount. */
  repsPrescribed: number;
  repsVerified: number;
  /** Verified reps per stage, each capped at sets × reps. */
  stageCounts: number[];
  /** Whether `repsVerified` is at least 80% of `repsPrescribed`. */
  isDone: boolean;
}

/** `isOnShift` is null for a member without a shift schedule, who is treated as off shift. */
export function isItemDue(item: ProgramItem, date: IsoDate, isOnShift: boolean | null): boolean {
  const shiftStatus = isOnShift ? 'onShift' : 'offShift';
  return (
    item.daysOfWeek.includes(getDayOfWeek(date)) && (item.shiftFilter === null || item.shiftFilter === shiftStatus)
  );
}

function isResultOf(result: ExerciseResult, item: ProgramItem, side: Side | null): boolean {
  const isSameItem = result.programItemId === null || result.programItemId === item.id;
  return isSameItem && result.exerciseId === item.exerciseId && result.side === side;
}

function createDueEntry(
  item: ProgramItem,
  exercise: Exercise,
  side: Side | null,
  dayResults: readonly ExerciseResult[],
): DueEntry {
  const results = dayResults.filter((result) => isResultOf(result, item, side));
  const repsPerStage = item.sets * item.reps;
  const stageCounts = Array.from({ length: exercise.stageCount }, (_, stageIndex) => {
    const repCount = results.reduce((sum, result) => sum + (result.stageCounts[stageIndex] ?? 0), 0);
    return Math.min(repCount, repsPerStage);
  });
  const repsPrescribed = repsPerStage * exercise.stageCount;
  const repsVerified = stageCounts.reduce((sum, repCount) => sum + repCount, 0);
  const isDone = repsVerified / repsPrescribed >= ADHERENT_FRACTION;
  return { item, exercise, side, repsPrescribed, repsVerified, stageCounts, isDone };
}

/** Returns the entries of `items` in program order. Items whose exercise this app version lacks are left out. */
export function createDueEntries(
  items: readonly ProgramItem[],
  dayResults: readonly ExerciseResult[] = [],
): DueEntry[] {
  return [...items]
    .sort((first, second) => first.order - second.order)
    .flatMap((item) => {
      if (!isExerciseId(item.exerciseId)) return [];
      const exercise = getExercise(item.exerciseId);
      const sides = item.side === 'each' ? SIDES : [item.side];
      return sides.map((side) => createDueEntry(item, exercise, side, dayResults));
    });
}

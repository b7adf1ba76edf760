import { getExercise, isExerciseId, type Exercise } from '@fitness/exercises';
import { SIDE_TEXTS, sumCounts, type ExerciseResult, type Program } from '@fitness/programs';
import { calculateResultTotals, type ResultTotals } from './resultTotals';

/** The results of one program item, with its sides added up. */
export interface ItemResult extends ResultTotals {
  /** Null for an exercise that this app version lacks. */
  exercise: Exercise | null;
  detailText: string;
}

function isSameItem(first: ExerciseResult, second: ExerciseResult): boolean {
  return first.programItemId === second.programItemId && first.exerciseId === second.exerciseId;
}

function describeResults(first: ExerciseResult, results: readonly ExerciseResult[], program: Program | null): string {
  const { repsVerified, repsRejected, qualityPercent } = calculateResultTotals(results);
  if (repsVerified + repsRejected === 0) return 'No reps counted';
  if (first.stageCounts.length > 1) {
    const stageCounts = first.stageCounts.map((_, index) =>
      sumCounts(results.map((result) => result.stageCounts[index] ?? 0)),
    );
    return `Stages ${stageCounts.join(' · ')}`;
  }
  const holdSeconds = program?.items.find(({ id }) => id === first.programItemId)?.holdSeconds;
  if (holdSeconds) {
    const sideText = first.side ? SIDE_TEXTS[first.side].toLowerCase() : 'hold';
    return `${holdSeconds} s ${results.length > 1 ? 'each side' : sideText}`;
  }
  return qualityPercent === null ? `${repsRejected} rejected` : `${repsRejected} rejected · ${qualityPercent}% quality`;
}

export function listItemResults(results: readonly ExerciseResult[], program: Program | null): ItemResult[] {
  const firstResults = results.filter((result) => results.find((other) => isSameItem(result, other)) === result);
  return firstResults.map((first) => {
    const sideResults = results.filter((result) => isSameItem(first, result));
    return {
      ...calculateResultTotals(sideResults),
      exercise: isExerciseId(first.exerciseId) ? getExercise(first.exerciseId) : null,
      detailText: describeResults(first, sideResults, program),
    };
  });
}

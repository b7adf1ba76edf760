import type { ExerciseResult } from './session';

/** Returns the mean quality of all the verified reps in `results`, or null when there is none. */
export function calculateMeanQuality(
  results: readonly Pick<ExerciseResult, 'repsVerified' | 'meanQuality'>[],
): number | null {
  const repCount = results.reduce((sum, result) => sum + result.repsVerified, 0);
  const qualitySum = results.reduce((sum, result) => sum + result.meanQuality * result.repsVerified, 0);
  return repCount === 0 ? null : qualitySum / repCount;
}

import type { ExerciseResult } from './session';

/**
 * Returns the mean quality of the verified reps in `results`, or null when none has a quality. A `meanQuality` of 0
 * means that it was not measured, since every verified rep has frames within tolerance.
 */
export function calculateMeanQuality(
  results: readonly Pick<ExerciseResult, 'repsVerified' | 'meanQuality'>[],
): number | null {
  const measuredResults = results.filter(({ meanQuality }) => meanQuality > 0);
  const repCount = measuredResults.reduce((sum, result) => sum + result.repsVerified, 0);
  const qualitySum = measuredResults.reduce((sum, result) => sum + result.meanQuality * result.repsVerified, 0);
  return repCount === 0 ? null : qualitySum / repCount;
}

import { calculateMeanQuality, sumCounts, type ExerciseResult } from '@fitness/programs';

export interface ResultTotals extends Pick<ExerciseResult, 'repsPrescribed' | 'repsVerified' | 'repsRejected'> {
  /** `repsVerified` as a fraction of `repsPrescribed`, 0..1. */
  verifiedFraction: number;
  /** Null without a verified rep. */
  qualityPercent: number | null;
}

export function calculateResultTotals(results: readonly ExerciseResult[]): ResultTotals {
  const sumResults = (getValue: (result: ExerciseResult) => number): number => sumCounts(results.map(getValue));
  const repsPrescribed = sumResults((result) => result.repsPrescribed);
  const repsVerified = sumResults((result) => result.repsVerified);
  const meanQuality = calculateMeanQuality(results);
  return {
    repsPrescribed,
    repsVerified,
    repsRejected: sumResults((result) => result.repsRejected),
    verifiedFraction: repsVerified === 0 ? 0 : Math.min(1, repsVerified / repsPrescribed),
    qualityPercent: meanQuality === null ? null : Math.round(100 * meanQuality),
  };
}

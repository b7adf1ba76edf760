import { getStage, type Movement } from '../movement';
import { calculateProgress } from '../personalRange';
import type { RejectionReason } from '../rejectionReasons';
import { isConditionMet } from './conditions';
import { findPeak, listBodies, type Sample } from './sample';

/** Returns whether most of `samples` are past the personal limit. */
export function isPastLimit(samples: readonly Sample[]): boolean {
  const pastSamples = samples.filter(
    ({ progress, range }) => range.limitDegrees !== null && progress > calculateProgress(range, range.limitDegrees),
  );
  return pastSamples.length > samples.length / 2;
}

/** Returns the reason of the first compensation that `samples` (at least one) show. */
export function findCompensation(
  movement: Movement,
  samples: readonly Sample[],
  startSamples: readonly Sample[],
): RejectionReason | null {
  const { range, stageIndex } = findPeak(samples);
  const hasDefaultTarget = range.targetDegrees === getStage(movement, stageIndex).targetDegrees;
  const bodies = listBodies(samples);
  const compensation = movement.rule.compensations
    .filter(({ reason }) => hasDefaultTarget || reason !== 'tooShallow')
    .filter(({ isMeasurable }) => !isMeasurable || bodies.every(isMeasurable))
    .find((condition) => !isConditionMet(condition, bodies, listBodies(startSamples)));
  return compensation?.reason ?? null;
}

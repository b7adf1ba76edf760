import type { Body } from '../body/body';
import type { Measure } from '../body/measures';
import type { Compensation, Condition } from '../movement';
import type { RejectionReason } from '../rejectionReasons';
import { calculateMedian } from '../statistics';

export function isWithinBounds({ min = -Infinity, max = Infinity }: Condition, value: number): boolean {
  return value >= min && value <= max;
}

/** Returns the median of `measure` over `bodies`, or null when there are none. */
export function measureMedian(measure: Measure, bodies: readonly Body[]): number | null {
  return calculateMedian(bodies.map(measure));
}

/** Returns the reason of the first compensation that `bodies` show. Relative ones need at least one of `startBodies`. */
export function findCompensation(
  compensations: readonly Compensation[],
  bodies: readonly Body[],
  startBodies: readonly Body[],
): RejectionReason | null {
  const isViolated = (compensation: Compensation): boolean => {
    const value = measureMedian(compensation.measure, bodies);
    const origin = compensation.isRelativeToStart ? measureMedian(compensation.measure, startBodies) : 0;
    return value !== null && origin !== null && !isWithinBounds(compensation, value - origin);
  };
  return compensations.find(isViolated)?.reason ?? null;
}

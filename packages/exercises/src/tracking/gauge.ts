import type { Movement } from '../movement';
import { calculateTolerance } from '../personalRange';
import type { Reading } from './sample';

/** The part of the gauge's height that stands for the target ± its tolerance. */
export const GAUGE_TARGET_ZONE = { min: 0.72, max: 0.94 } as const;

/** Returns the filled fraction of the gauge. Travel past the target stays inside `GAUGE_TARGET_ZONE`. */
export function calculateGaugeFraction(movement: Movement, { progress, range }: Reading): number {
  if (progress <= 0) return 0;
  // An assessment has no pass mark, so its gauge approaches the top without reaching it.
  if (movement.kind === 'assessment') return Math.tanh(progress / 2);

  const { min, max } = GAUGE_TARGET_ZONE;
  const tolerance = calculateTolerance(range);
  const zoneStartProgress = 1 - tolerance;
  if (progress <= zoneStartProgress) return (min * progress) / zoneStartProgress;
  return Math.min(max, min + ((max - min) * (progress - zoneStartProgress)) / (2 * tolerance));
}

import type { Exercise, Movement, Stage } from './movement';

const TOLERANCE_DEGREES = 10;
/** Below this travel the tolerance shrinks in proportion, so that the start and target ranges never overlap. */
const FULL_TOLERANCE_TRAVEL_DEGREES = 45;
/** Less travel than this cannot be told from tracking noise. */
const MIN_TRAVEL_DEGREES = 10;

/** A clinician's overrides of an exercise's angles. Null keeps the default. */
export interface PersonalRange {
  startDegrees: number | null;
  targetDegrees: number | null;
  limitDegrees: number | null;
}

export interface AngleRange {
  startDegrees: number;
  targetDegrees: number;
  limitDegrees: number | null;
}

export function resolveAngleRange(movement: Movement, stage: Stage, range?: PersonalRange | null): AngleRange {
  const overrides = movement.kind === 'exercise' && movement.hasPersonalRange ? range : null;
  return {
    startDegrees: overrides?.startDegrees ?? stage.startDegrees,
    targetDegrees: overrides?.targetDegrees ?? stage.targetDegrees,
    limitDegrees: overrides?.limitDegrees ?? null,
  };
}

/** Returns 0 at `startDegrees` and 1 at `targetDegrees`, and continues beyond both. */
export function calculateProgress({ startDegrees, targetDegrees }: AngleRange, degrees: number): number {
  return targetDegrees === startDegrees ? 0 : (degrees - startDegrees) / (targetDegrees - startDegrees);
}

/** Returns the tolerance in units of progress. */
export function calculateTolerance({ startDegrees, targetDegrees }: AngleRange): number {
  return TOLERANCE_DEGREES / Math.max(Math.abs(targetDegrees - startDegrees), FULL_TOLERANCE_TRAVEL_DEGREES);
}

/** Returns a message for the clinician, or null when reps can be verified with `range`. */
export function validatePersonalRange(exercise: Exercise, range: PersonalRange): string | null {
  if (range.startDegrees === null && range.targetDegrees === null && range.limitDegrees === null) return null;
  if (!exercise.hasPersonalRange) return `A personal range can’t be set for ${exercise.name}.`;

  const { startDegrees, targetDegrees, limitDegrees } = resolveAngleRange(exercise, exercise.stages[0], range);
  const sign = Math.sign(exercise.targetDegrees - exercise.startDegrees);
  const bound = sign > 0 ? 'at least' : 'at most';
  if (sign * (targetDegrees - startDegrees) < MIN_TRAVEL_DEGREES) {
    return `With a start of ${startDegrees}°, the target must be ${bound} ${startDegrees + sign * MIN_TRAVEL_DEGREES}°.`;
  }
  if (limitDegrees !== null && sign * (limitDegrees - targetDegrees) < 0) {
    return `The limit must be ${bound} ${targetDegrees}°, the target.`;
  }
  return null;
}

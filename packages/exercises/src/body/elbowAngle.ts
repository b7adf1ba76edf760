import type { Body } from './body';
import { calculateDistance, toDegrees } from './geometry';

/** Tracking noise alone shortens the arm to this fraction of its length. */
const MIN_IN_PLANE_FRACTION = 0.9;
/** Limits the effect of a start frame in which the model overestimated the arm. */
const MAX_ARM_TORSO_LENGTHS = 1.1;

/**
 * The elbow angle of a push-up. An elbow that flares toward the camera looks straight while the arm looks shorter, so
 * the angle is solved from the shoulder-wrist distance, with the arm restored to its length in `startBodies`.
 */
export function measurePushUpElbowAngle(body: Body, startBodies: readonly Body[] = []): number {
  const startArmLength = Math.max(0, ...startBodies.map(calculateArmLength));
  const armLength = Math.min(startArmLength, MAX_ARM_TORSO_LENGTHS * body.torsoLength);
  const scale = Math.max(1, (MIN_IN_PLANE_FRACTION * armLength) / calculateArmLength(body));
  const { shoulder, elbow, wrist } = body.working;
  return calculateIncludedAngle(
    scale * calculateDistance(shoulder, elbow),
    scale * calculateDistance(elbow, wrist),
    calculateDistance(shoulder, wrist),
  );
}

function calculateArmLength({ working: { shoulder, elbow, wrist } }: Body): number {
  return calculateDistance(shoulder, elbow) + calculateDistance(elbow, wrist);
}

/** Returns the angle between a triangle's sides `a` and `b` in degrees, by the law of cosines. */
function calculateIncludedAngle(a: number, b: number, oppositeSide: number): number {
  const cosine = (a ** 2 + b ** 2 - oppositeSide ** 2) / (2 * a * b);
  // Rounding can put the cosine of a straight or folded arm just outside -1..1.
  return toDegrees(Math.acos(Math.min(Math.max(cosine, -1), 1)));
}

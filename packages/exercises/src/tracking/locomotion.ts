import type { Body } from '../body/body';
import type { Point } from '../body/geometry';

const MAX_SWAY_TORSO_LENGTHS = 0.15;
const MIN_STEP_TORSO_LENGTHS = 0.8;
const MAX_TRAVEL_TORSO_LENGTHS = 1.5;
const MAX_SCALE_RATIO = 1.5;

export function isStationary(startBody: Body, body: Body): boolean {
  return calculateTravel(startBody.pelvis, body.pelvis) <= MAX_SWAY_TORSO_LENGTHS * startBody.torsoLength;
}

/** Returns whether the working foot has landed somewhere else, as in walking. */
export function hasStepped(startBody: Body, body: Body): boolean {
  return calculateTravel(startBody.working.ankle, body.working.ankle) > MIN_STEP_TORSO_LENGTHS * startBody.torsoLength;
}

/** Returns whether the member has left the spot of `startBody`, or the model now tracks someone else. */
export function hasRelocated(startBody: Body, body: Body): boolean {
  const scaleRatio = Math.max(body.torsoLength / startBody.torsoLength, startBody.torsoLength / body.torsoLength);
  const travel = calculateTravel(startBody.pelvis, body.pelvis);
  return scaleRatio > MAX_SCALE_RATIO || travel > MAX_TRAVEL_TORSO_LENGTHS * startBody.torsoLength;
}

/** Returns the horizontal distance in the frame. The absolute values undo the reflection of either body. */
function calculateTravel(start: Point, end: Point): number {
  return Math.abs(Math.abs(end.x) - Math.abs(start.x));
}

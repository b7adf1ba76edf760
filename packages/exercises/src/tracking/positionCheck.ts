import { findNearSide, type Body, type View } from '../body/body';
import { calculateBoxSize, calculateCrouchDepth, calculateReach } from '../body/bodySize';
import { calculateDistance } from '../body/geometry';
import { isJointVisible, MIN_VISIBILITY, type Skeleton } from '../body/skeleton';
import type { Movement } from '../movement';
import { hasRequiredPose } from './conditions';
import { isStationary } from './locomotion';
import type { Observation } from './observation';

export const BODY_SIZE_RANGE = { min: 0.55, max: 0.9 } as const;
/** Hysteresis: once counting has begun, the body size may drift this far outside `BODY_SIZE_RANGE`. */
const BODY_SIZE_MARGIN = 0.05;

/** Shoulder width in torso lengths is about 0.2 from the side and 0.7 from the front. */
const MAX_SIDE_VIEW_WIDTH = 0.5;
const MIN_FRONT_VIEW_WIDTH = 0.45;
/** Hysteresis: the shoulders turn a little during a movement. */
const VIEW_WIDTH_MARGIN = 0.1;

export type PositionHint =
  | 'stepIntoView'
  | 'stepBack'
  | 'stepCloser'
  | 'turnSideways'
  | 'faceCamera'
  | 'turnAround'
  | 'getIntoPosition'
  | 'lowFrameRate';

interface PositionContext {
  isCounting: boolean;
  isInStartRange: boolean;
  /** Whether the member may be outside the start range: during an attempt or a hold. */
  isUnderway: boolean;
  startBodies: readonly Body[];
}

/** Returns the fraction of the frame by which the member's distance is judged. */
export function calculateBodySize(movement: Movement, { skeleton, body }: Observation): number {
  const isStanding = movement.posture === 'standing';
  if (movement.rule.isReaching) {
    return calculateReach(body.working, body.torsoLength) / (isStanding ? skeleton.frameHeight : skeleton.frameWidth);
  }
  const { width, height } = calculateBoxSize(skeleton);
  return isStanding ? height : Math.max(width, height);
}

/** Returns the hint for the first check that `observation` fails, or null when it passes them all. */
export function checkPosition(
  movement: Movement,
  observation: Observation,
  { isCounting, isInStartRange, isUnderway, startBodies }: PositionContext,
): PositionHint | null {
  const { skeleton, body, requiredJoints } = observation;
  if (!requiredJoints.every(({ isInFrame }) => isInFrame)) return 'stepBack';

  // The body's size changes during a movement, so distance is judged only before it.
  const distanceHint = isInStartRange || !isCounting ? checkDistance(movement, observation, isCounting) : null;
  if (distanceHint === 'stepBack') return distanceHint;
  if (!hasView(skeleton, movement.view, isCounting)) return movement.view === 'side' ? 'turnSideways' : 'faceCamera';

  const hasPose = (isInStartRange || isUnderway) && hasRequiredPose(movement.rule, body, startBodies);
  if (!hasPose) return 'getIntoPosition';
  if (distanceHint) return distanceHint;
  if (!isCounting && !isStationary(startBodies[0] ?? body, body)) return 'getIntoPosition';

  if (requiredJoints.every(isJointVisible)) return null;
  return movement.view === 'side' && body.side !== findNearSide(skeleton) ? 'turnAround' : 'stepIntoView';
}

function checkDistance(movement: Movement, observation: Observation, isCounting: boolean): PositionHint | null {
  const { nose, frameHeight } = observation.skeleton;
  const isHeadCropped = nose.visibility >= MIN_VISIBILITY && !nose.isInFrame;
  const bodySize = calculateBodySize(movement, observation);
  const margin = isCounting ? BODY_SIZE_MARGIN : 0;
  if (isHeadCropped || bodySize > BODY_SIZE_RANGE.max + margin) return 'stepBack';

  // A wide stance or a wall sit lowers the bounding box although the member is no further away.
  const { working, torsoLength } = observation.body;
  const isBoxHeight = movement.posture === 'standing' && !movement.rule.isReaching;
  const crouchSize = isBoxHeight ? calculateCrouchDepth(working, torsoLength) / frameHeight : 0;
  return bodySize + crouchSize < BODY_SIZE_RANGE.min - margin ? 'stepCloser' : null;
}

export function hasView({ left, right, torsoLength }: Skeleton, view: View, isCounting: boolean): boolean {
  const shoulderWidth = calculateDistance(left.shoulder, right.shoulder) / torsoLength;
  const margin = isCounting ? VIEW_WIDTH_MARGIN : 0;
  return view === 'side'
    ? shoulderWidth <= MAX_SIDE_VIEW_WIDTH + margin
    : shoulderWidth >= MIN_FRONT_VIEW_WIDTH - margin;
}

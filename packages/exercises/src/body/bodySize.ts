import { calculateDistance } from './geometry';
import { MIN_VISIBILITY, type Joint, type SideJoints, type Skeleton } from './skeleton';

/** The length of an arm with its hand, relative to the leg from hip to ankle. */
const ARM_TO_LEG_RATIO = 0.7;
const NOSE_TO_CROWN_TORSO_LENGTHS = 0.25;

/** Returns the bounding box of the confident landmarks and the top of the head, as fractions of the frame. */
export function calculateBoxSize(skeleton: Skeleton): { width: number; height: number } {
  const joints = [...skeleton.allJoints, estimateCrown(skeleton)].filter(
    ({ visibility }) => visibility >= MIN_VISIBILITY,
  );
  return {
    width: calculateSpan(joints.map(({ x }) => x)) / skeleton.frameWidth,
    height: calculateSpan(joints.map(({ y }) => y)) / skeleton.frameHeight,
  };
}

/** Returns the height in pixels that the body would gain by standing straight. */
export function calculateCrouchDepth(joints: SideJoints, torsoLength: number): number {
  return Math.max(0, calculateLegLength(joints) + torsoLength - (joints.shoulder.y - joints.ankle.y));
}

/** Returns the length in pixels that the body has with an arm overhead, whatever its current pose. */
export function calculateReach(joints: SideJoints, torsoLength: number): number {
  return calculateLegLength(joints) * (1 + ARM_TO_LEG_RATIO) + torsoLength;
}

/** The model has no landmark above the eyes. */
function estimateCrown({ nose, left: { shoulder, hip } }: Skeleton): Joint {
  return {
    ...nose,
    x: nose.x + NOSE_TO_CROWN_TORSO_LENGTHS * (shoulder.x - hip.x),
    y: nose.y + NOSE_TO_CROWN_TORSO_LENGTHS * (shoulder.y - hip.y),
  };
}

function calculateLegLength({ hip, knee, ankle }: SideJoints): number {
  return calculateDistance(hip, knee) + calculateDistance(knee, ankle);
}

function calculateSpan(values: readonly number[]): number {
  return values.length === 0 ? 0 : Math.max(...values) - Math.min(...values);
}

import { getOppositeSide, type Side } from '../identifiers';
import { calculateMidpoint, type Point } from './geometry';
import type { Joint, SideJoints, Skeleton } from './skeleton';

export type View = 'side' | 'front';

export type Orientation = 'upright' | 'supine' | 'prone' | 'sideLying';

/**
 * A skeleton reflected into one canonical direction, so that a rule holds for either side and either way of facing.
 * In a side view the body appears as seen from its right. In an upright front view the working side is toward +x.
 */
export interface Body {
  side: Side;
  working: SideJoints;
  other: SideJoints;
  chest: Point;
  pelvis: Point;
  torsoLength: number;
}

export function createBody(skeleton: Skeleton, side: Side, view: View, orientation: Orientation): Body {
  const isReflected = calculateHeading(skeleton, side, view, orientation) < 0;
  const orientJoints = (joints: SideJoints): SideJoints => (isReflected ? reflectJoints(joints) : joints);
  const working = orientJoints(skeleton[side]);
  const other = orientJoints(skeleton[getOppositeSide(side)]);
  return {
    side,
    working,
    other,
    chest: calculateMidpoint(working.shoulder, other.shoulder),
    pelvis: calculateMidpoint(working.hip, other.hip),
    torsoLength: skeleton.torsoLength,
  };
}

export function findNearSide({ left, right }: Skeleton): Side {
  return left.shoulder.depth + left.hip.depth < right.shoulder.depth + right.hip.depth ? 'left' : 'right';
}

/** Returns a positive number when `skeleton` already has the canonical direction, otherwise a negative one. */
function calculateHeading(skeleton: Skeleton, side: Side, view: View, orientation: Orientation): number {
  const { shoulder, hip } = skeleton[side];
  if (orientation === 'supine') return hip.x - shoulder.x;
  if (orientation !== 'upright') return shoulder.x - hip.x;
  if (view === 'front') return shoulder.x - skeleton[getOppositeSide(side)].shoulder.x;

  const footHeading = calculateFootHeading(skeleton.left) + calculateFootHeading(skeleton.right);
  if (footHeading !== 0) return footHeading;
  return findNearSide(skeleton) === 'right' ? 1 : -1;
}

/** The cross product of shin and foot, weighted by visibility. The toes are anterior to the shin in every pose. */
function calculateFootHeading({ knee, ankle, toe }: SideJoints): number {
  return toe.visibility * ((ankle.x - knee.x) * (toe.y - ankle.y) - (ankle.y - knee.y) * (toe.x - ankle.x));
}

function reflectJoints(joints: SideJoints): SideJoints {
  const reflectJoint = (joint: Joint): Joint => ({ ...joint, x: -joint.x });
  return {
    shoulder: reflectJoint(joints.shoulder),
    elbow: reflectJoint(joints.elbow),
    wrist: reflectJoint(joints.wrist),
    hip: reflectJoint(joints.hip),
    knee: reflectJoint(joints.knee),
    ankle: reflectJoint(joints.ankle),
    heel: reflectJoint(joints.heel),
    toe: reflectJoint(joints.toe),
  };
}

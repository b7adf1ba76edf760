import type { PoseFrame } from '@fitness/pose-estimation';
import { createBody, findNearSide, type Body } from '../body/body';
import { calculateDistance } from '../body/geometry';
import {
  createSkeleton,
  isJointVisible,
  MIN_SEGMENT_PIXELS,
  type Joint,
  type JointName,
  type SideJoints,
  type Skeleton,
} from '../body/skeleton';
import { getOppositeSide, type Side } from '../identifiers';
import type { Movement } from '../movement';

const CORE_JOINTS: readonly JointName[] = ['shoulder', 'hip', 'knee', 'ankle'];

/** One frame's body, interpreted for a movement. */
export interface Observation {
  skeleton: Skeleton;
  body: Body;
  requiredJoints: readonly Joint[];
}

/** Returns null when nobody is in `frame`. Without `prescribedSide`, the side that the camera sees best is tracked. */
export function observeFrame(movement: Movement, prescribedSide: Side | null, frame: PoseFrame): Observation | null {
  const skeleton = createSkeleton(frame);
  if (!skeleton || !hasVisibleTorso(skeleton)) return null;

  const side = prescribedSide ?? selectVisibleSide(movement, skeleton);
  if (!isAngleDefined(movement, skeleton[side])) return null;

  return {
    skeleton,
    body: createBody(skeleton, side, movement.view, movement.rule.orientation),
    requiredJoints: listRequiredJoints(movement, skeleton, side),
  };
}

function hasVisibleTorso({ left, right }: Skeleton): boolean {
  return [left.shoulder, right.shoulder, left.hip, right.hip].some(isJointVisible);
}

/** An angle whose vertex coincides with another of its joints has no value. */
function isAngleDefined({ stages }: Movement, joints: SideJoints): boolean {
  const [first, vertex, last] = stages[0].angle.joints;
  return [first, last].every((name) => calculateDistance(joints[name], joints[vertex]) >= MIN_SEGMENT_PIXELS);
}

function selectVisibleSide(movement: Movement, skeleton: Skeleton): Side {
  if (movement.view === 'front') return 'right';

  const nearSide = findNearSide(skeleton);
  const isSideVisible = (side: Side): boolean => listRequiredJoints(movement, skeleton, side).every(isJointVisible);
  return [nearSide, getOppositeSide(nearSide)].find(isSideVisible) ?? nearSide;
}

function listRequiredJoints({ view, stages, rule }: Movement, skeleton: Skeleton, side: Side): Joint[] {
  const workingNames = [...CORE_JOINTS, ...stages[0].angle.joints, ...(rule.extraJoints ?? [])];
  const otherNames = view === 'front' ? CORE_JOINTS : [];
  return [
    ...workingNames.map((name) => skeleton[side][name]),
    ...otherNames.map((name) => skeleton[getOppositeSide(side)][name]),
  ];
}

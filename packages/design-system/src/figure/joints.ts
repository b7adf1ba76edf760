import {
  DEFAULT_ANCHOR_JOINT,
  DEFAULT_LATERAL,
  toAnglePair,
  type FigureJointName,
  type FigurePose,
  type LimbDirections,
  type SegmentDirection,
} from './pose';
import { addScaled, toRadians, type Vector3 } from './vector';

export type FigureJoints = Record<FigureJointName, Vector3>;

type LimbLengths = readonly [number, number, number];

const SPINE_LENGTH_CM = 48;
const NECK_LENGTH_CM = 22;
const SHOULDER_OFFSET_CM = 18;
const HIP_OFFSET_CM = 8.5;
const ARM_LENGTHS_CM: LimbLengths = [29, 25, 13];
const LEG_LENGTHS_CM: LimbLengths = [44, 42, 18];

const DEFAULT_FLOOR_CLEARANCE_CM = 3;
const FLOOR_CLEARANCES_CM: Record<string, number> = {
  pelvis: 10,
  chest: 10,
  leftKnee: 5.6,
  rightKnee: 5.6,
  leftAnkle: 8,
  rightAnkle: 8,
};

function extendSegment(origin: Vector3, direction: SegmentDirection, length: number): Vector3 {
  const [pitchDegrees, spreadDegrees] = toAnglePair(direction);
  const pitch = toRadians(pitchDegrees);
  const spread = toRadians(spreadDegrees);
  const unitVector = {
    x: Math.sin(pitch) * Math.cos(spread),
    y: -Math.cos(pitch) * Math.cos(spread),
    z: Math.sin(spread),
  };
  return addScaled(origin, unitVector, length);
}

function extendLimb(root: Vector3, directions: LimbDirections, lengths: LimbLengths): [Vector3, Vector3, Vector3] {
  const first = extendSegment(root, directions[0], lengths[0]);
  const second = extendSegment(first, directions[1], lengths[1]);
  return [first, second, extendSegment(second, directions[2], lengths[2])];
}

function computeJointsFromPelvis(pose: FigurePose): FigureJoints {
  const lateral = pose.lateral ?? DEFAULT_LATERAL;
  const pelvis = { x: 0, y: 0, z: 0 };
  const chest = extendSegment(pelvis, pose.spine, SPINE_LENGTH_CM);
  const head = extendSegment(chest, pose.neck, NECK_LENGTH_CM);
  const leftShoulder = extendSegment(chest, lateral, -SHOULDER_OFFSET_CM);
  const rightShoulder = extendSegment(chest, lateral, SHOULDER_OFFSET_CM);
  const leftHip = extendSegment(pelvis, lateral, -HIP_OFFSET_CM);
  const rightHip = extendSegment(pelvis, lateral, HIP_OFFSET_CM);
  const [leftElbow, leftWrist, leftFinger] = extendLimb(leftShoulder, pose.leftArm, ARM_LENGTHS_CM);
  const [rightElbow, rightWrist, rightFinger] = extendLimb(rightShoulder, pose.rightArm, ARM_LENGTHS_CM);
  const [leftKnee, leftAnkle, leftToe] = extendLimb(leftHip, pose.leftLeg, LEG_LENGTHS_CM);
  const [rightKnee, rightAnkle, rightToe] = extendLimb(rightHip, pose.rightLeg, LEG_LENGTHS_CM);
  // prettier-ignore
  return {
    pelvis, chest, head,
    leftShoulder, leftElbow, leftWrist, leftFinger,
    rightShoulder, rightElbow, rightWrist, rightFinger,
    leftHip, leftKnee, leftAnkle, leftToe,
    rightHip, rightKnee, rightAnkle, rightToe,
  };
}

/** Returns the joint positions with the lowest contact at y = 0 and `pose.anchorJoint` at x = 0. */
export function computeJoints(pose: FigurePose): FigureJoints {
  const joints = computeJointsFromPelvis(pose);
  const anchorX = joints[pose.anchorJoint ?? DEFAULT_ANCHOR_JOINT].x;
  const floorY = Math.min(
    ...Object.entries(joints).map(([name, { y }]) => y - (FLOOR_CLEARANCES_CM[name] ?? DEFAULT_FLOOR_CLEARANCE_CM)),
  );
  for (const joint of Object.values(joints)) {
    joint.x -= anchorX;
    joint.y -= floorY;
  }
  return joints;
}

import { LANDMARK_NAMES, type LandmarkName, type PoseFrame } from '@fitness/pose-estimation';
import type { Side } from '../identifiers';
import { calculateDistance, calculateMidpoint, type Point } from './geometry';

export const MIN_VISIBILITY = 0.6;
export const MIN_SEGMENT_PIXELS = 1;

export type JointName = 'shoulder' | 'elbow' | 'wrist' | 'hip' | 'knee' | 'ankle' | 'heel' | 'toe';

export interface Joint extends Point {
  /** Smaller is nearer the camera. */
  depth: number;
  visibility: number;
  isInFrame: boolean;
}

export type SideJoints = Record<JointName, Joint>;

/** A frame's landmarks in pixels. Normalised coordinates would distort angles by the frame's aspect ratio. */
export interface Skeleton extends Record<Side, SideJoints> {
  nose: Joint;
  allJoints: readonly Joint[];
  torsoLength: number;
  frameWidth: number;
  frameHeight: number;
}

export const JOINT_LANDMARKS: Record<JointName, Record<Side, LandmarkName>> = {
  shoulder: { left: 'leftShoulder', right: 'rightShoulder' },
  elbow: { left: 'leftElbow', right: 'rightElbow' },
  wrist: { left: 'leftWrist', right: 'rightWrist' },
  hip: { left: 'leftHip', right: 'rightHip' },
  knee: { left: 'leftKnee', right: 'rightKnee' },
  ankle: { left: 'leftAnkle', right: 'rightAnkle' },
  heel: { left: 'leftHeel', right: 'rightHeel' },
  toe: { left: 'leftToe', right: 'rightToe' },
};

/** The model invents landmarks outside the frame and scores them highly, so the score alone is insufficient. */
export function isJointVisible(joint: Joint): boolean {
  return joint.isInFrame && joint.visibility >= MIN_VISIBILITY;
}

/** Returns null when `frame` has no body, or one with missing, non-finite or collapsed landmarks. */
export function createSkeleton(frame: PoseFrame): Skeleton | null {
  const { landmarks, frameWidth, frameHeight } = frame;
  if (landmarks?.length !== LANDMARK_NAMES.length || !(frameWidth >= 1 && frameHeight >= 1)) return null;

  const allJoints = landmarks.map(({ x, y, z, visibility }) => ({
    x: x * frameWidth,
    y: (1 - y) * frameHeight,
    depth: z,
    visibility,
    isInFrame: x >= 0 && x <= 1 && y >= 0 && y <= 1,
  }));
  if (!allJoints.every(({ x, y, depth, visibility }) => Number.isFinite(x + y + depth + visibility))) return null;

  const left = selectSideJoints(allJoints, 'left');
  const right = selectSideJoints(allJoints, 'right');
  const chest = calculateMidpoint(left.shoulder, right.shoulder);
  const torsoLength = calculateDistance(chest, calculateMidpoint(left.hip, right.hip));
  if (torsoLength < MIN_SEGMENT_PIXELS) return null;

  return { left, right, nose: selectJoint(allJoints, 'nose'), allJoints, torsoLength, frameWidth, frameHeight };
}

function selectSideJoints(allJoints: readonly Joint[], side: Side): SideJoints {
  return {
    shoulder: selectJoint(allJoints, JOINT_LANDMARKS.shoulder[side]),
    elbow: selectJoint(allJoints, JOINT_LANDMARKS.elbow[side]),
    wrist: selectJoint(allJoints, JOINT_LANDMARKS.wrist[side]),
    hip: selectJoint(allJoints, JOINT_LANDMARKS.hip[side]),
    knee: selectJoint(allJoints, JOINT_LANDMARKS.knee[side]),
    ankle: selectJoint(allJoints, JOINT_LANDMARKS.ankle[side]),
    heel: selectJoint(allJoints, JOINT_LANDMARKS.heel[side]),
    toe: selectJoint(allJoints, JOINT_LANDMARKS.toe[side]),
  };
}

function selectJoint(allJoints: readonly Joint[], name: LandmarkName): Joint {
  const joint = allJoints[LANDMARK_NAMES.indexOf(name)];
  if (!joint) throw new Error(`Expected ${LANDMARK_NAMES.length} landmarks, received ${allJoints.length}`);
  return joint;
}

import type { Side } from '@fitness/exercises';
import {
  calculatePreviewRect,
  LANDMARK_NAMES,
  mapLandmarkToView,
  type LandmarkName,
  type Point,
  type PoseFrame,
  type ViewSize,
} from '@fitness/pose-estimation';

// These functions run on the UI thread. A worklet captures its closure when it is declared, so each precedes its callers.

const MIN_DRAWN_VISIBILITY = 0.3;
const JOINT_RADIUS = 4;
const TRACKED_JOINT_RADIUS = 6.5;
const RING_RADIUS = 19;
const JOINTS = ['Wrist', 'Elbow', 'Shoulder', 'Hip', 'Knee', 'Ankle', 'Toe'] as const;
const SIDE_CHAINS: Record<Side, LandmarkName[]> = {
  left: JOINTS.map((joint) => `left${joint}` as const),
  right: JOINTS.map((joint) => `right${joint}` as const),
};

export interface SkeletonPose {
  frame: PoseFrame;
  /** The three landmarks of the tracked angle. Null while the position check fails. */
  trackedLandmarks: readonly LandmarkName[] | null;
  nearSide: Side | null;
}

/** SVG path data for each layer of the overlay. */
export type SkeletonPaths = Record<
  'farBones' | 'farJoints' | 'nearBones' | 'nearJoints' | 'trackedBones' | 'trackedJoints' | 'ring',
  string
>;

/** Consecutive joints. A joint that is not visible is null. */
type Chain = (Point | null)[];

function formatBones(chains: Chain[]): string {
  'worklet';
  const segments = chains.flatMap((chain) =>
    chain.map((end, index) => {
      const start = chain[index - 1];
      return start && end ? `M${start.x} ${start.y}L${end.x} ${end.y}` : '';
    }),
  );
  return segments.join('');
}

function formatCircles(centers: Chain, radius: number): string {
  'worklet';
  const arcs = `a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
  return centers.map((center) => (center ? `M${center.x - radius} ${center.y}${arcs}` : '')).join('');
}

function mapChain(names: readonly LandmarkName[], frame: PoseFrame, view: ViewSize, isMirrored: boolean): Chain {
  'worklet';
  const previewRect = calculatePreviewRect(frame, view);
  return names.map((name) => {
    const landmark = frame.landmarks?.[LANDMARK_NAMES.indexOf(name)];
    const isDrawn = landmark && landmark.visibility >= MIN_DRAWN_VISIBILITY && Number.isFinite(landmark.x + landmark.y);
    return isDrawn ? mapLandmarkToView(landmark, previewRect, isMirrored) : null;
  });
}

export function buildSkeletonPaths(pose: SkeletonPose | null, view: ViewSize, isMirrored: boolean): SkeletonPaths {
  'worklet';
  const getChain = (names: readonly LandmarkName[]): Chain =>
    pose ? mapChain(names, pose.frame, view, isMirrored) : [];
  const left = getChain(SIDE_CHAINS.left);
  const right = getChain(SIDE_CHAINS.right);
  const chains = [left, right, getChain(['leftShoulder', 'rightShoulder']), getChain(['leftHip', 'rightHip'])];
  const nearChains = pose?.nearSide ? [{ left, right }[pose.nearSide]] : chains;
  const farChains = chains.filter((chain) => !nearChains.includes(chain));
  const trackedChain = getChain(pose?.trackedLandmarks ?? []);
  return {
    farBones: formatBones(farChains),
    farJoints: formatCircles(farChains.flat(), JOINT_RADIUS),
    nearBones: formatBones(nearChains),
    nearJoints: formatCircles(nearChains.flat(), JOINT_RADIUS),
    trackedBones: formatBones([trackedChain]),
    trackedJoints: formatCircles(trackedChain, TRACKED_JOINT_RADIUS),
    ring: formatCircles(trackedChain.slice(1, 2), RING_RADIUS),
  };
}

import { computeJoints, type FigureJoints } from './joints';
import type { BodySide, FigurePose, FigureView } from './pose';
import { computeCrossProduct, getDirection, orthogonalizeVector, toRadians, type Basis, type Vector3 } from './vector';

/** SVG coordinates in centimeters. `depth` increases toward the camera. */
export interface ProjectedPoint {
  x: number;
  y: number;
  depth: number;
}

/** The geometry of one pose that paths, view boxes and landmarks are derived from. */
export interface Rig {
  joints: FigureJoints;
  view: FigureView;
  torsoBasis: Basis;
  headBasis: Basis;
  /** Orthographic, so it applies to directions as well as positions. */
  project: (vector: Vector3) => ProjectedPoint;
}

const FAR_DEPTH_CM = -5;

function createProjection(view: FigureView): Rig['project'] {
  const sinAzimuth = Math.sin(toRadians(view.azimuth));
  const cosAzimuth = Math.cos(toRadians(view.azimuth));
  const sinElevation = Math.sin(toRadians(view.elevation));
  const cosElevation = Math.cos(toRadians(view.elevation));
  return ({ x, y, z }) => {
    const depth = x * sinAzimuth + z * cosAzimuth;
    return { x: x * cosAzimuth - z * sinAzimuth, y: depth * sinElevation - y * cosElevation, depth };
  };
}

function createBasis(up: Vector3, shoulderAxis: Vector3): Basis {
  const lateral = orthogonalizeVector(shoulderAxis, up);
  return { up, forward: computeCrossProduct(up, lateral), lateral };
}

export function createRig(pose: FigurePose): Rig {
  const joints = computeJoints(pose);
  const shoulderAxis = getDirection(joints.leftShoulder, joints.rightShoulder);
  return {
    joints,
    view: pose.view,
    torsoBasis: createBasis(getDirection(joints.pelvis, joints.chest), shoulderAxis),
    headBasis: createBasis(getDirection(joints.chest, joints.head), shoulderAxis),
    project: createProjection(pose.view),
  };
}

export function getFootBasis({ joints }: Rig, side: BodySide): Basis {
  const ankle = joints[`${side}Ankle`];
  const forward = getDirection(ankle, joints[`${side}Toe`]);
  const up = orthogonalizeVector(getDirection(ankle, joints[`${side}Knee`]), forward);
  return { up, forward, lateral: computeCrossProduct(forward, up) };
}

/** Returns how much nearer to the camera `point` is than `reference`, in centimeters. */
export function getRelativeDepth({ project }: Rig, point: Vector3, reference: Vector3): number {
  return project(point).depth - project(reference).depth;
}

export function isFarArm(rig: Rig, side: BodySide): boolean {
  return getRelativeDepth(rig, rig.joints[`${side}Shoulder`], rig.joints.chest) < FAR_DEPTH_CM;
}

export function isFarLeg(rig: Rig, side: BodySide): boolean {
  return getRelativeDepth(rig, rig.joints[`${side}Hip`], rig.joints.pelvis) < FAR_DEPTH_CM;
}

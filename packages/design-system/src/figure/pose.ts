export type BodySide = 'left' | 'right';

type PairedJointName = 'Shoulder' | 'Elbow' | 'Wrist' | 'Finger' | 'Hip' | 'Knee' | 'Ankle' | 'Toe';

export type FigureJointName = 'pelvis' | 'chest' | 'head' | `${BodySide}${PairedJointName}`;

type AnglePair = readonly [pitch: number, spread: number];

/**
 * A world-space direction in degrees, as `pitch` or `[pitch, spread]`. Pitch 0 is down, 90 forward, 180 up and
 * -90 backward. Spread rotates out of that plane toward the standing figure's right.
 */
export type SegmentDirection = number | AnglePair;

/** Upper arm, forearm and hand, or thigh, shin and foot. */
export type LimbDirections = readonly [SegmentDirection, SegmentDirection, SegmentDirection];

/** Camera angles in degrees. Azimuth 0 shows the figure's right side, 90 its front and 180 its left side. */
export interface FigureView {
  azimuth: number;
  elevation: number;
}

/** A wall or bench: a box that stands on the floor, in the coordinates of `computeJoints`. */
export interface FigureProp {
  x: readonly [min: number, max: number];
  z: readonly [min: number, max: number];
  height: number;
}

export interface FigurePose {
  view: FigureView;
  spine: SegmentDirection;
  neck: SegmentDirection;
  /** Points from the left shoulder to the right shoulder. Defaults to `[0, 90]`. */
  lateral?: SegmentDirection;
  /** The joint that stays at x = 0 while the pose changes. Defaults to `rightAnkle`. */
  anchorJoint?: FigureJointName;
  /** Drawn behind the figure, in the palette's `mat` color. */
  prop?: FigureProp;
  leftArm: LimbDirections;
  rightArm: LimbDirections;
  leftLeg: LimbDirections;
  rightLeg: LimbDirections;
}

export const DEFAULT_LATERAL: SegmentDirection = [0, 90];
export const DEFAULT_ANCHOR_JOINT: FigureJointName = 'rightAnkle';

export function toAnglePair(direction: SegmentDirection): AnglePair {
  return typeof direction === 'number' ? [direction, 0] : direction;
}

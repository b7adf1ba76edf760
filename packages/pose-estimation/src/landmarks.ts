/** BlazePose's landmarks in output order. `left` and `right` are the member's own sides. */
export const LANDMARK_NAMES = [
  'nose',
  'leftEyeInner',
  'leftEye',
  'leftEyeOuter',
  'rightEyeInner',
  'rightEye',
  'rightEyeOuter',
  'leftEar',
  'rightEar',
  'leftMouth',
  'rightMouth',
  'leftShoulder',
  'rightShoulder',
  'leftElbow',
  'rightElbow',
  'leftWrist',
  'rightWrist',
  'leftPinky',
  'rightPinky',
  'leftIndex',
  'rightIndex',
  'leftThumb',
  'rightThumb',
  'leftHip',
  'rightHip',
  'leftKnee',
  'rightKnee',
  'leftAnkle',
  'rightAnkle',
  'leftHeel',
  'rightHeel',
  'leftToe',
  'rightToe',
] as const;

export type LandmarkName = (typeof LANDMARK_NAMES)[number];

export interface Landmark {
  /** Fraction of the frame's width. Outside 0..1 when the landmark is outside the frame. */
  x: number;
  /** Fraction of the frame's height, from the top. */
  y: number;
  /** Depth from the hip midpoint on the scale of `x`. Smaller is nearer the camera. */
  z: number;
  visibility: number;
}

/** The result of analysing one upright, unmirrored camera frame. It holds no pixels. */
export interface PoseFrame {
  /** Monotonic capture time. Its origin is arbitrary, so only differences between frames have meaning. */
  timestampMs: number;
  frameWidth: number;
  frameHeight: number;
  /** 33 landmarks in `LANDMARK_NAMES` order, or null when no body is tracked. */
  landmarks: readonly Landmark[] | null;
}

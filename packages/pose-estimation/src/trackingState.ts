import type { BodyMeasurement } from './decodeLandmarks';
import { createFilterStep, updateLandmarkFilter, type FilterSettings, type LandmarkFilter } from './landmarkFilter';
import { LANDMARK_NAMES, type Landmark, type PoseFrame } from './landmarks';
import type { CameraFrame } from './PoseEstimator';
import { calculateBodyDiameter, calculateBodyRegion, type Region } from './region';

const LANDMARK_FILTER: FilterSettings = { minCutoffHz: 0.05, beta: 80 };
const REGION_FILTER: FilterSettings = { minCutoffHz: 0.01, beta: 10 };
const MAX_FRAME_GAP_MS = 1000;
const MIN_TORSO_VISIBILITY = 0.5;
const TORSO_INDICES = (['leftShoulder', 'rightShoulder', 'leftHip', 'rightHip'] as const).map((name) =>
  LANDMARK_NAMES.indexOf(name),
);

type FrameMetadata = Pick<CameraFrame, 'timestampMs' | 'width' | 'height'>;

/** The tracked body as of the last analysed frame, in frame pixels. A driver holds null while there is none. */
export interface TrackingState extends FrameMetadata {
  landmarks: LandmarkFilter[];
  hipCenter: LandmarkFilter;
  bodyTop: LandmarkFilter;
}

/** A pause, a rotation or a restarted camera clock leaves `state` without meaning for `frame`. */
function isConsecutiveFrame(state: TrackingState, frame: FrameMetadata): boolean {
  'worklet';
  const elapsedMs = frame.timestampMs - state.timestampMs;
  return elapsedMs > 0 && elapsedMs <= MAX_FRAME_GAP_MS && frame.width === state.width && frame.height === state.height;
}

/** After a person leaves, the model can keep reporting a skeleton whose landmarks have low visibility. */
function hasVisibleTorso({ landmarks }: BodyMeasurement): boolean {
  'worklet';
  return TORSO_INDICES.some((index) => (landmarks[index]?.visibility ?? 0) >= MIN_TORSO_VISIBILITY);
}

/** One non-finite value would stay in its filter for as long as the body is tracked. */
function isFiniteLandmark({ x, y, z, visibility }: Landmark): boolean {
  'worklet';
  return Number.isFinite(x + y + z + visibility);
}

/** Returns where to look for the tracked body in `frame`, or null when the detector has to run. */
export function getTrackedRegion(state: TrackingState | null, frame: FrameMetadata): Region | null {
  'worklet';
  if (!state || !isConsecutiveFrame(state, frame)) return null;
  const { hipCenter, bodyTop } = state;
  return calculateBodyRegion(
    { x: hipCenter.x.value, y: hipCenter.y.value },
    { x: bodyTop.x.value, y: bodyTop.y.value },
  );
}

/** Smooths `measurement` into `state`. Returns null when the body is lost. */
export function updateTrackingState(
  state: TrackingState | null,
  measurement: BodyMeasurement | null,
  frame: FrameMetadata,
): TrackingState | null {
  'worklet';
  if (!measurement || !hasVisibleTorso(measurement)) return null;
  const { landmarks, hipCenter, bodyTop } = measurement;
  const bodyDiameter = calculateBodyDiameter(hipCenter, bodyTop);
  if (bodyDiameter === 0 || !Number.isFinite(bodyDiameter) || !landmarks.every(isFiniteLandmark)) return null;

  const previous = state && isConsecutiveFrame(state, frame) ? state : undefined;
  const step = createFilterStep(previous ? (frame.timestampMs - previous.timestampMs) / 1000 : 0, bodyDiameter);
  return {
    timestampMs: frame.timestampMs,
    width: frame.width,
    height: frame.height,
    landmarks: landmarks.map((landmark, index) =>
      updateLandmarkFilter(previous?.landmarks[index], landmark, LANDMARK_FILTER, step),
    ),
    hipCenter: updateLandmarkFilter(previous?.hipCenter, hipCenter, REGION_FILTER, step),
    bodyTop: updateLandmarkFilter(previous?.bodyTop, bodyTop, REGION_FILTER, step),
  };
}

export function createPoseFrame(state: TrackingState | null, frame: FrameMetadata): PoseFrame {
  'worklet';
  const { timestampMs, width, height } = frame;
  const landmarks = state?.landmarks.map(({ x, y, z, visibility }) => ({
    x: x.value / width,
    y: y.value / height,
    z: z.value / width,
    visibility,
  }));
  return { timestampMs, frameWidth: width, frameHeight: height, landmarks: landmarks ?? null };
}

import { projectLandmarks } from '@fitness/design-system';
import { LANDMARK_NAMES } from '@fitness/pose-estimation';
import {
  countReps,
  createTracker,
  getCameraViewBox,
  getDemonstrationPose,
  getTrackerStatus,
  updateTracker,
} from '../src';

/** A script is a list of `[progress, durationMs]`: each step moves the demonstration to `progress` at a steady speed. */
export const REST = [[0, 1000]];

export function createRepScript(depth = 1) {
  return [
    [depth, 1000],
    [depth, 400],
    [0, 1000],
    [0, 600],
  ];
}

/** The peak is held from 2000 to 2400 ms. */
export const ONE_REP = [...REST, ...createRepScript()];

function getProgress(script, timestampMs) {
  let [startProgress, startMs] = [0, 0];
  for (const [progress, durationMs] of script) {
    const fraction = (timestampMs - startMs) / durationMs;
    if (fraction < 1) return startProgress + (progress - startProgress) * fraction;
    [startProgress, startMs] = [progress, startMs + durationMs];
  }
  return startProgress;
}

/** Returns the landmarks of the demonstration figure as it follows `script`. */
export function recordFrames(movement, script, options = {}) {
  const { frameRate = 15, side = 'right', isLandscape = movement.landscapeOk, ...poseOptions } = options;
  const [frameWidth, frameHeight] = isLandscape ? [640, 480] : [480, 640];
  const viewBox = getCameraViewBox(movement, side, frameWidth / frameHeight);
  const totalMs = script.reduce((sum, [, durationMs]) => sum + durationMs, 0);
  return Array.from({ length: Math.ceil((totalMs * frameRate) / 1000) }, (_, index) => {
    const timestampMs = (index * 1000) / frameRate;
    const pose = getDemonstrationPose(movement, { ...poseOptions, side, progress: getProgress(script, timestampMs) });
    return { timestampMs, frameWidth, frameHeight, landmarks: projectLandmarks(pose, viewBox) };
  });
}

/** Returns `movement` with other segment directions at the peak of its first stage, to record a faulty rep. */
export function overridePeakPose(movement, overrides) {
  const [stage] = movement.stages;
  const keyframes = [stage.keyframes[0], { ...stage.keyframes.at(-1), ...overrides }];
  return { ...movement, stages: [{ ...stage, keyframes }] };
}

export function concatenateFrames(...recordings) {
  return recordings.flat().map((frame, index) => ({ ...frame, timestampMs: (index * 1000) / 15 }));
}

/** Merges the result of `getOverrides(landmark, name, frame)` into each landmark from `startMs` until `endMs`. */
export function overrideLandmarks(frames, getOverrides, { startMs = 0, endMs = Infinity } = {}) {
  return frames.map((frame) => {
    if (frame.timestampMs < startMs || frame.timestampMs >= endMs) return frame;
    const landmarks = frame.landmarks.map((landmark, index) => ({
      ...landmark,
      ...getOverrides(landmark, LANDMARK_NAMES[index], frame),
    }));
    return { ...frame, landmarks };
  });
}

export function scaleFrames(frames, scale, interval) {
  return overrideLandmarks(
    frames,
    ({ x, y }) => ({ x: 0.5 + (x - 0.5) * scale, y: 0.5 + (y - 0.5) * scale }),
    interval,
  );
}

export function removeBody(frames, { startMs = 0, endMs = Infinity } = {}) {
  return frames.map((frame) =>
    frame.timestampMs >= startMs && frame.timestampMs < endMs ? { ...frame, landmarks: null } : frame,
  );
}

/** Returns `verified` or the rejection reason for each rep. */
export function listOutcomes(movement, frames, options = {}) {
  const { reps } = countReps(movement, frames, { side: 'right', ...options });
  return reps.map((rep) => (rep.isVerified ? 'verified' : rep.reason));
}

export function trackFrames(tracker, frames) {
  return frames.reduce((state, frame) => updateTracker(state, frame).tracker, tracker);
}

/** Returns the tracker's status after each frame. */
export function listStatuses(movement, frames, options = {}) {
  let tracker = createTracker(movement, { side: 'right', ...options });
  return frames.map((frame) => {
    tracker = updateTracker(tracker, frame).tracker;
    return getTrackerStatus(tracker);
  });
}

export function removeRepeats(values) {
  return values.filter((value, index) => index === 0 || value !== values[index - 1]);
}

import type { CameraFrame, PoseModels } from './PoseEstimator';
import { calculateLetterboxRegion, type Region } from './region';
import { CHANNEL_COUNT, resampleRegion } from './resampleRegion';

export const DETECTOR_INPUT_SIZE = 224;
export const LANDMARK_INPUT_SIZE = 256;

/** A driver calls this once and overwrites the tensors for each frame. */
export function allocateInputTensors(): PoseModels<Float32Array<ArrayBuffer>> {
  'worklet';
  return {
    detector: new Float32Array(DETECTOR_INPUT_SIZE * DETECTOR_INPUT_SIZE * CHANNEL_COUNT),
    landmark: new Float32Array(LANDMARK_INPUT_SIZE * LANDMARK_INPUT_SIZE * CHANNEL_COUNT),
  };
}

/** Writes the whole frame, letterboxed, into `tensor` as RGB in -1..1. */
export function writeDetectorInput(frame: CameraFrame, tensor: Float32Array): void {
  'worklet';
  resampleRegion(frame, calculateLetterboxRegion(frame.width, frame.height), tensor, DETECTOR_INPUT_SIZE, -1);
}

/** Writes `region` of the frame into `tensor` as RGB in 0..1. */
export function writeLandmarkInput(frame: CameraFrame, region: Region, tensor: Float32Array): void {
  'worklet';
  resampleRegion(frame, region, tensor, LANDMARK_INPUT_SIZE, 0);
}

import type { CameraFrame, PoseModels } from './PoseEstimator';
import { calculateLetterboxRegion, projectToFrame, type Region } from './region';

export const DETECTOR_INPUT_SIZE = 224;
export const LANDMARK_INPUT_SIZE = 256;
const CHANNEL_COUNT = 3;

/** A driver calls this once and overwrites the tensors for each frame. */
export function allocateInputTensors(): PoseModels<Float32Array<ArrayBuffer>> {
  'worklet';
  return {
    detector: new Float32Array(DETECTOR_INPUT_SIZE * DETECTOR_INPUT_SIZE * CHANNEL_COUNT),
    landmark: new Float32Array(LANDMARK_INPUT_SIZE * LANDMARK_INPUT_SIZE * CHANNEL_COUNT),
  };
}

/**
 * Resamples `region` into `tensor` as `size` × `size` RGB values from `blackValue` to 1, by nearest neighbour.
 * Whatever lies outside the frame is black.
 */
function resampleRegion(
  frame: CameraFrame,
  region: Region,
  tensor: Float32Array,
  size: number,
  blackValue: number,
): void {
  'worklet';
  const { pixels, rowStride, width, height } = frame;
  const redShift = frame.channelOrder === 'rgba' ? 0 : 16;
  const blueShift = 16 - redShift;
  const scale = (1 - blackValue) / 255;
  const origin = projectToFrame({ x: 0.5 / size, y: 0.5 / size }, region);
  const stepX = (Math.cos(region.rotationRadians) * region.size) / size;
  const stepY = (Math.sin(region.rotationRadians) * region.size) / size;

  tensor.fill(blackValue);
  for (let row = 0; row < size; row++) {
    let x = origin.x - row * stepY;
    let y = origin.y + row * stepX;
    const endIndex = (row + 1) * size * CHANNEL_COUNT;
    for (let index = row * size * CHANNEL_COUNT; index < endIndex; index += CHANNEL_COUNT) {
      if (x >= 0 && x < width && y >= 0 && y < height) {
        const pixel = pixels[(y | 0) * rowStride + (x | 0)] ?? 0;
        tensor[index] = ((pixel >> redShift) & 0xff) * scale + blackValue;
        tensor[index + 1] = ((pixel >> 8) & 0xff) * scale + blackValue;
        tensor[index + 2] = ((pixel >> blueShift) & 0xff) * scale + blackValue;
      }
      x += stepX;
      y += stepY;
    }
  }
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

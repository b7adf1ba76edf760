import type { PoseFrame } from './landmarks';

/** One upright, unmirrored camera frame. `pixels` may view the camera's own memory, so nothing retains it. */
export interface CameraFrame {
  timestampMs: number;
  width: number;
  height: number;
  /** One element per pixel, read little-endian: the first channel of `channelOrder` is the lowest byte. */
  pixels: Uint32Array;
  /** Elements of `pixels` per row. It exceeds `width` where the camera pads its rows. */
  rowStride: number;
  channelOrder: 'rgba' | 'bgra';
}

export interface PoseEstimator {
  /** Tracks one body from call to call, so frames must arrive in capture order. */
  estimatePose(frame: CameraFrame): PoseFrame;
}

/** One value for each of BlazePose's two models. */
export interface PoseModels<Value> {
  detector: Value;
  landmark: Value;
}

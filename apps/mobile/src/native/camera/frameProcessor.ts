import { createFrameRateLimiter, type CameraFrame, type PoseFrame } from '@fitness/pose-estimation';
import type { Frame } from 'react-native-vision-camera';
import type { PoseCameraError } from '../../services/camera';
import { createTflitePoseEstimator, type TflitePoseModels } from './tflitePoseEstimator';

const BYTES_PER_PIXEL = 4;

export type FrameProcessor = (frame: Frame) => void;
export type ErrorReporter = (error: PoseCameraError, message: string) => void;

/** `onPose` and `onError` are called on the camera's thread, so they must be worklets. */
interface FrameProcessorOptions {
  models: TflitePoseModels;
  isIos: boolean;
  onPose: (poseFrame: PoseFrame) => void;
  onError: ErrorReporter;
}

/** VisionCamera passes on each platform's own unit: seconds on iOS, nanoseconds on Android. */
function getTimestampMs(frame: Frame, isIos: boolean): number {
  'worklet';
  return isIos ? frame.timestamp * 1000 : frame.timestamp / 1_000_000;
}

/** The result views the camera's buffer without a copy, and is invalid once `frame` is disposed. */
function wrapFrame(frame: Frame, timestampMs: number): CameraFrame {
  'worklet';
  const { pixelFormat, width, height, bytesPerRow } = frame;
  if (pixelFormat !== 'rgb-bgra-8-bit' && pixelFormat !== 'rgb-rgba-8-bit') {
    throw new Error(`Expected a BGRA or RGBA frame, received pixelFormat ${pixelFormat}`);
  }
  const buffer = frame.getPixelBuffer();
  return {
    timestampMs,
    width,
    height,
    pixels: new Uint32Array(buffer, 0, Math.floor(buffer.byteLength / BYTES_PER_PIXEL)),
    rowStride: bytesPerRow / BYTES_PER_PIXEL,
    channelOrder: pixelFormat === 'rgb-bgra-8-bit' ? 'bgra' : 'rgba',
  };
}

function createFrameAnalyzer({ models, isIos, onPose, onError }: FrameProcessorOptions): FrameProcessor {
  'worklet';
  const estimator = createTflitePoseEstimator(models);
  const isFrameDue = createFrameRateLimiter();
  return (frame) => {
    let cameraFrame: CameraFrame | undefined;
    try {
      const timestampMs = getTimestampMs(frame, isIos);
      if (!isFrameDue(timestampMs)) return;
      cameraFrame = wrapFrame(frame, timestampMs);
      onPose(estimator.estimatePose(cameraFrame));
    } catch (error) {
      // VisionCamera only logs an exception from a frame processor.
      onError(cameraFrame ? 'modelFailed' : 'cameraFailed', String(error));
    } finally {
      frame.dispose();
    }
  };
}

/** Returns the worklet for `useFrameOutput`'s `onFrame`. */
export function createFrameProcessor(options: FrameProcessorOptions): FrameProcessor {
  // The camera's runtime receives one copy of this object with the worklet, and keeps it from frame to frame.
  const runtimeState: { analyzeFrame?: FrameProcessor } = {};
  return (frame) => {
    'worklet';
    runtimeState.analyzeFrame ??= createFrameAnalyzer(options);
    runtimeState.analyzeFrame(frame);
  };
}

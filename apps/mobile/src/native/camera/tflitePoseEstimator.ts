import {
  allocateInputTensors,
  createPoseFrame,
  decodeDetection,
  decodeLandmarks,
  getTrackedRegion,
  updateTrackingState,
  writeDetectorInput,
  writeLandmarkInput,
  type BodyMeasurement,
  type CameraFrame,
  type PoseEstimator,
  type PoseModels,
  type Region,
  type TrackingState,
} from '@fitness/pose-estimation';
import type { TfliteModel } from 'react-native-fast-tflite';

export type TflitePoseModels = PoseModels<Pick<TfliteModel, 'runSync'>>;

/** The outputs are views of buffers that the model's next run overwrites. */
function runModel(model: Pick<TfliteModel, 'runSync'>, input: Float32Array<ArrayBuffer>): Float32Array[] {
  'worklet';
  return model.runSync([input.buffer]).map((output) => new Float32Array(output));
}

/** Call this on the thread that uses the estimator: its tensors and tracking state belong to one runtime. */
export function createTflitePoseEstimator(models: TflitePoseModels): PoseEstimator {
  'worklet';
  const inputs = allocateInputTensors();
  let state: TrackingState | null = null;

  function detectBody(frame: CameraFrame): Region | null {
    writeDetectorInput(frame, inputs.detector);
    return decodeDetection(runModel(models.detector, inputs.detector), frame);
  }

  function measureBody(frame: CameraFrame, region: Region): BodyMeasurement | null {
    writeLandmarkInput(frame, region, inputs.landmark);
    return decodeLandmarks(runModel(models.landmark, inputs.landmark), region);
  }

  return {
    estimatePose(frame) {
      const region = getTrackedRegion(state, frame) ?? detectBody(frame);
      state = updateTrackingState(state, region && measureBody(frame, region), frame);
      return createPoseFrame(state, frame);
    },
  };
}

export { decodeDetection } from './decodeDetection';
export { decodeLandmarks, type BodyMeasurement } from './decodeLandmarks';
export { createFrameRateLimiter, MAX_ANALYSIS_FRAME_RATE } from './frameRateLimiter';
export * from './landmarks';
export { allocateInputTensors, writeDetectorInput, writeLandmarkInput } from './modelInput';
export { calculatePreviewRect, mapLandmarkToView, type PreviewRect, type ViewSize } from './overlayMapping';
export type { CameraFrame, PoseEstimator, PoseModels } from './PoseEstimator';
export type { Point, Region } from './region';
export { createPoseFrame, getTrackedRegion, updateTrackingState, type TrackingState } from './trackingState';

export { ASSESSMENT_TYPES, getAssessmentType } from './catalog/assessmentTypes';
export { EXERCISES, getExercise } from './catalog/exerciseCatalog';
export { getRejectionCue, HINT_TEXTS } from './cues';
export { getCameraViewBox } from './demonstration/demonstrationFraming';
export { getDemonstrationPose, getThumbnailPose } from './demonstration/demonstrationPose';
export * from './identifiers';
export * from './labels';
export type { AssessmentType, Cue, Exercise, Movement, Stage } from './movement';
export { validatePersonalRange, type PersonalRange } from './personalRange';
export { ATTEMPTS_PER_SIDE, calculateMedianRanges, type RangeMeasurement } from './ranges';
export * from './rejectionReasons';
export { countReps, type RepCount } from './tracking/countReps';
export { GAUGE_TARGET_ZONE } from './tracking/gauge';
export { BODY_SIZE_RANGE, type PositionHint } from './tracking/positionCheck';
export type { Rep } from './tracking/rep';
export { createTracker, interruptTracker, type Tracker, type TrackerOptions } from './tracking/tracker';
export {
  getTrackerStatus,
  type CheckState,
  type PositionChecks,
  type RepPhase,
  type TrackerStatus,
} from './tracking/trackerStatus';
export { updateTracker } from './tracking/updateTracker';
export { calculateJointAngle } from './body/geometry';
export { createSkeleton, isJointVisible } from './body/skeleton';
export { calculateMedian } from './statistics';

export const EXERCISE_IDS = [
  'ninety90',
  'squat',
  'overheadSquat',
  'splitSquat',
  'hipHinge',
  'standingMarch',
  'standingHipAbduction',
  'wallSit',
  'ankleRock',
  'gluteBridge',
  'straightLegRaise',
  'deadBug',
  'birdDog',
  'frontPlank',
  'sidePlank',
  'pushUp',
  'inclinePushUp',
  'shoulderFlexion',
  'shoulderAbduction',
  'wallSlide',
] as const;
export type ExerciseId = (typeof EXERCISE_IDS)[number];

export const ASSESSMENT_TYPE_IDS = [
  'overheadSquatRange',
  'forwardBendRange',
  'straightLegRaiseRange',
  'shoulderFlexionRange',
  'ankleLungeRange',
  'seatedHipRotationRange',
] as const;
export type AssessmentTypeId = (typeof ASSESSMENT_TYPE_IDS)[number];

/** The joint ranges that assessments measure. */
export const RANGE_IDS = [
  'kneeFlexion',
  'hipFlexion',
  'shoulderFlexion',
  'shinTilt',
  'internalRotation',
  'externalRotation',
] as const;
export type RangeId = (typeof RANGE_IDS)[number];

export const FOCUS_AREAS = ['hips', 'lowBack', 'knees', 'ankles', 'shoulders'] as const;
export type FocusArea = (typeof FOCUS_AREAS)[number];

export const SIDES = ['left', 'right'] as const;
export type Side = (typeof SIDES)[number];

export function isExerciseId(id: string): id is ExerciseId {
  return EXERCISE_IDS.some((exerciseId) => exerciseId === id);
}

export function isAssessmentTypeId(id: string): id is AssessmentTypeId {
  return ASSESSMENT_TYPE_IDS.some((typeId) => typeId === id);
}

export function getOppositeSide(side: Side): Side {
  return side === 'left' ? 'right' : 'left';
}

export const REJECTION_REASONS = [
  'tooShallow',
  'tooFast',
  'lowVisibility',
  'incompleteReturn',
  'rangeExceeded',
  'trunkLean',
  'kneeForward',
  'kneeBend',
  'stanceKneeBend',
  'elbowBend',
  'hipHike',
  'shortStride',
  'armsFalling',
  'unevenArms',
  'squatting',
  'heelLift',
  'legsStraight',
  'bothLegsMoving',
  'hipSag',
  'hipPike',
  'kneesDown',
  'backOffWall',
] as const;
export type RejectionReason = (typeof REJECTION_REASONS)[number];

export function isRejectionReason(text: string): text is RejectionReason {
  return REJECTION_REASONS.some((reason) => reason === text);
}

import type { View } from './body/body';
import { FOCUS_AREAS, type FocusArea, type RangeId } from './identifiers';
import type { RejectionReason } from './rejectionReasons';

export const FOCUS_AREA_LABELS: Record<FocusArea, string> = {
  hips: 'Hips',
  lowBack: 'Low back',
  knees: 'Knees',
  ankles: 'Ankles',
  shoulders: 'Shoulders',
};

export const RANGE_LABELS: Record<RangeId, string> = {
  kneeFlexion: 'Knee flexion',
  hipFlexion: 'Hip flexion',
  shoulderFlexion: 'Shoulder flexion',
  shinTilt: 'Shin tilt',
  internalRotation: 'Internal rotation',
  externalRotation: 'External rotation',
};

export const VIEW_LABELS: Record<View, { setup: string; check: string }> = {
  side: { setup: 'Side view', check: 'Side-on' },
  front: { setup: 'Front view', check: 'Facing' },
};

export const REJECTION_LABELS: Record<RejectionReason, string> = {
  tooShallow: 'Too shallow',
  tooFast: 'Too fast',
  lowVisibility: 'Not fully visible',
  incompleteReturn: 'Incomplete return',
  rangeExceeded: 'Past the limit',
  trunkLean: 'Trunk lean',
  kneeForward: 'Knee far forward',
  kneeBend: 'Knee bent',
  stanceKneeBend: 'Standing knee bent',
  elbowBend: 'Elbow bent',
  hipHike: 'Hip hiked',
  shortStride: 'Stance too short',
  armsFalling: 'Arms fell forward',
  unevenArms: 'Uneven arms',
  squatting: 'Squatted instead',
  heelLift: 'Heel lifted',
  legsStraight: 'Legs too straight',
  bothLegsMoving: 'Both legs moved',
  hipSag: 'Hips sagged',
  hipPike: 'Hips too high',
  kneesDown: 'Knees down',
  backOffWall: 'Back off the wall',
};

/** Returns a program's title, such as "Hips and low back". */
export function formatFocusAreas(focusAreas: readonly FocusArea[]): string {
  const names = FOCUS_AREAS.filter((area) => focusAreas.includes(area)).map((area, index) =>
    index === 0 ? FOCUS_AREA_LABELS[area] : FOCUS_AREA_LABELS[area].toLowerCase(),
  );
  if (names.length === 0) return 'Movement routine';
  if (names.length === FOCUS_AREAS.length) return 'Full body';
  return [...names.slice(0, -2), names.slice(-2).join(' and ')].join(', ');
}

import {
  FOCUS_AREA_LABELS,
  getAssessmentType,
  getExercise,
  isAssessmentTypeId,
  isExerciseId,
  isRejectionReason,
  REJECTION_LABELS,
  type FocusArea,
  type Movement,
  type Side,
} from '@fitness/exercises';

// An uploaded record can hold an id from a newer app version. Such an id is shown as it is.

export function findMovement(id: string): Movement | null {
  if (isExerciseId(id)) return getExercise(id);
  return isAssessmentTypeId(id) ? getAssessmentType(id) : null;
}

export function formatMovementName(id: string, side: Side | null = null): string {
  const name = findMovement(id)?.name ?? id;
  return side ? `${name}, ${side}` : name;
}

export function formatRejectionReason(reason: string): string {
  return isRejectionReason(reason) ? REJECTION_LABELS[reason] : reason;
}

/** Returns a list such as "Hips, low back". */
export function formatFocusAreaList(focusAreas: readonly FocusArea[]): string {
  return focusAreas
    .map((area, index) => (index === 0 ? FOCUS_AREA_LABELS[area] : FOCUS_AREA_LABELS[area].toLowerCase()))
    .join(', ');
}

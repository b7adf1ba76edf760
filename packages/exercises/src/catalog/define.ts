import type { AssessmentType, Exercise } from '../movement';

type DerivedFields = 'kind' | 'stageCount';
type DerivedExerciseFields = 'poseRuleId' | 'hasPersonalRange' | 'angleName' | 'startDegrees' | 'targetDegrees';

export function defineExercise(definition: Omit<Exercise, DerivedFields | DerivedExerciseFields>): Exercise {
  const { id, stages } = definition;
  const { angle, startDegrees, targetDegrees } = stages[0];
  return {
    ...definition,
    kind: 'exercise',
    poseRuleId: id,
    stageCount: stages.length,
    // One pair of angles cannot describe several stages.
    hasPersonalRange: stages.length === 1,
    angleName: angle.name,
    startDegrees,
    targetDegrees,
  };
}

export function defineAssessmentType(definition: Omit<AssessmentType, DerivedFields | 'rangeIds'>): AssessmentType {
  const { stages } = definition;
  return {
    ...definition,
    kind: 'assessment',
    stageCount: stages.length,
    rangeIds: stages.flatMap(({ ranges = [] }) => ranges.map(({ rangeId }) => rangeId)),
  };
}

import type { AssessmentType, Exercise } from '../movement';

type DerivedFields = 'kind' | 'stageCount';
type DerivedExerciseFields = 'poseRuleId' | 'hasPersonalRange' | 'angleName' | 'startDegrees' | 'targetDegrees';

type ExerciseDefinition = Omit<Exercise, DerivedFields | DerivedExerciseFields> & { hasPersonalRange?: boolean };

export function defineExercise(definition: ExerciseDefinition): Exercise {
  const { id, stages, hasPersonalRange = true } = definition;
  const { angle, startDegrees, targetDegrees } = stages[0];
  return {
    ...definition,
    kind: 'exercise',
    poseRuleId: id,
    stageCount: stages.length,
    hasPersonalRange,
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

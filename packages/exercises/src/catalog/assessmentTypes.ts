import { ASSESSMENT_TYPE_IDS, type AssessmentTypeId } from '../identifiers';
import type { AssessmentType } from '../movement';
import { ankleLungeRange } from './assessments/ankleLungeRange';
import { forwardBendRange } from './assessments/forwardBendRange';
import { overheadSquatRange } from './assessments/overheadSquatRange';
import { seatedHipRotationRange } from './assessments/seatedHipRotationRange';
import { shoulderFlexionRange } from './assessments/shoulderFlexionRange';
import { straightLegRaiseRange } from './assessments/straightLegRaiseRange';

const ASSESSMENT_TYPES_BY_ID: Record<AssessmentTypeId, AssessmentType> = {
  overheadSquatRange,
  forwardBendRange,
  straightLegRaiseRange,
  shoulderFlexionRange,
  ankleLungeRange,
  seatedHipRotationRange,
};

export const ASSESSMENT_TYPES: readonly AssessmentType[] = ASSESSMENT_TYPE_IDS.map(getAssessmentType);

export function getAssessmentType(id: AssessmentTypeId): AssessmentType {
  return ASSESSMENT_TYPES_BY_ID[id];
}

import { measureShoulderAngle } from '../../body/jointMeasures';
import { defineAssessmentType } from '../define';
import { shoulderFlexion } from '../exercises/shoulderFlexion';
import { PLACEMENTS } from '../placements';

export const shoulderFlexionRange = defineAssessmentType({
  id: 'shoulderFlexionRange',
  name: 'Arm overhead',
  instructions: 'Raise one straight arm forward and up as far as is comfortable. Pause, then lower it.',
  view: 'side',
  posture: 'standing',
  placement: PLACEMENTS.reachingSide,
  isPerSide: true,
  landscapeOk: false,
  estSecondsPerRep: 6,
  stages: [
    {
      ...shoulderFlexion.stages[0],
      targetDegrees: 90,
      ranges: [{ rangeId: 'shoulderFlexion', measure: measureShoulderAngle }],
    },
  ],
  rule: shoulderFlexion.rule,
});

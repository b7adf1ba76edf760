import { measureHipFlexion } from '../../body/jointMeasures';
import { defineAssessmentType } from '../define';
import { straightLegRaise } from '../exercises/straightLegRaise';
import { PLACEMENTS } from '../placements';

export const straightLegRaiseRange = defineAssessmentType({
  id: 'straightLegRaiseRange',
  name: 'Lying leg raise',
  instructions: 'Lie on your back. Raise one straight leg as high as is comfortable. Pause, then lower it.',
  view: 'side',
  posture: 'floor',
  placement: PLACEMENTS.lyingSide,
  isPerSide: true,
  landscapeOk: true,
  estSecondsPerRep: 6,
  stages: [
    {
      ...straightLegRaise.stages[0],
      ranges: [{ rangeId: 'hipFlexion', measure: measureHipFlexion }],
    },
  ],
  rule: straightLegRaise.rule,
});

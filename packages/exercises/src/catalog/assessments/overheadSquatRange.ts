import { measureHipFlexion, measureKneeFlexion } from '../../body/jointMeasures';
import { defineAssessmentType } from '../define';
import { overheadSquat } from '../exercises/overheadSquat';
import { PLACEMENTS } from '../placements';

export const overheadSquatRange = defineAssessmentType({
  id: 'overheadSquatRange',
  name: 'Overhead squat',
  instructions: 'With both arms overhead, squat as low as is comfortable. Pause, then stand tall.',
  view: 'side',
  posture: 'standing',
  placement: PLACEMENTS.reachingSide,
  isPerSide: false,
  landscapeOk: false,
  estSecondsPerRep: 6,
  stages: [
    {
      ...overheadSquat.stages[0],
      ranges: [
        { rangeId: 'kneeFlexion', measure: measureKneeFlexion },
        { rangeId: 'hipFlexion', measure: measureHipFlexion },
      ],
    },
  ],
  rule: { ...overheadSquat.rule, compensations: [] },
});

import type { FigurePose } from '@fitness/design-system';
import { measureHipFlexion, measureKneeAngle } from '../../body/jointMeasures';
import { HIP_ANGLE } from '../angles';
import { FEET_SIDE_BY_SIDE, ON_FEET, THIGHS_TOGETHER } from '../conditions';
import { defineAssessmentType } from '../define';
import { PLACEMENTS } from '../placements';
import { STANDING_SIDE_ON } from '../poses';

// prettier-ignore
const PEAK_POSE: FigurePose = {
  ...STANDING_SIDE_ON, spine: 78, neck: 55,
  rightArm: [-4, -2, 0], leftArm: [-2, 0, 2],
  rightLeg: [[13, 5], [8, 3], [90, 10]], leftLeg: [[13, -5], [8, -3], [90, -10]],
};

export const forwardBendRange = defineAssessmentType({
  id: 'forwardBendRange',
  name: 'Forward bend',
  instructions: 'With your knees straight, bend forward as far as is comfortable. Pause, then stand tall.',
  view: 'side',
  posture: 'standing',
  placement: PLACEMENTS.standingSide,
  isPerSide: false,
  landscapeOk: false,
  estSecondsPerRep: 6,
  stages: [
    {
      name: 'Bend',
      angle: HIP_ANGLE,
      startDegrees: 170,
      targetDegrees: 115,
      moveCue: { text: 'Bend forward', direction: 'down' },
      targetCue: { text: 'Good. Stand tall', direction: 'up' },
      keyframes: [STANDING_SIDE_ON, PEAK_POSE],
      ranges: [{ rangeId: 'hipFlexion', measure: measureHipFlexion }],
    },
  ],
  rule: {
    orientation: 'upright',
    conditions: [ON_FEET, FEET_SIDE_BY_SIDE, THIGHS_TOGETHER],
    compensations: [{ reason: 'kneeBend', measure: measureKneeAngle, min: 145 }],
  },
});

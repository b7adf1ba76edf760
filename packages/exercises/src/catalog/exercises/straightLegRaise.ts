import type { FigurePose } from '@fitness/design-system';
import { measureRaisedKneeAngle } from '../../body/jointMeasures';
import { HIP_ANGLE } from '../angles';
import { LYING_ON_BACK } from '../conditions';
import { defineExercise } from '../define';
import { PLACEMENTS } from '../placements';
import { HOOK_LYING } from '../poses';

const START_POSE: FigurePose = { ...HOOK_LYING, rightLeg: [88, 89, 170] };
const PEAK_POSE: FigurePose = { ...HOOK_LYING, rightLeg: [152, 152, 235] };

export const straightLegRaise = defineExercise({
  id: 'straightLegRaise',
  name: 'Straight leg raise',
  instructions:
    'Lie on your back with the other knee bent. Raise your straight leg to that knee’s height, then lower it slowly.',
  view: 'side',
  posture: 'floor',
  placement: PLACEMENTS.lyingSide,
  isPerSide: true,
  landscapeOk: true,
  estSecondsPerRep: 4,
  focusAreas: ['hips', 'knees'],
  isHold: false,
  shallowCue: { text: 'Lift a little higher', direction: 'up' },
  stages: [
    {
      name: 'Raise',
      angle: HIP_ANGLE,
      startDegrees: 170,
      targetDegrees: 130,
      moveCue: { text: 'Raise your leg', direction: 'up' },
      targetCue: { text: 'Good. Lower slowly', direction: 'down' },
      keyframes: [START_POSE, PEAK_POSE],
    },
  ],
  rule: {
    orientation: 'supine',
    conditions: [LYING_ON_BACK],
    compensations: [{ reason: 'kneeBend', measure: measureRaisedKneeAngle, min: 140 }],
  },
});

import type { FigurePose } from '@fitness/design-system';
import { measureArmAsymmetry } from '../../body/jointMeasures';
import { SHOULDER_ANGLE } from '../angles';
import { TRUNK_UPRIGHT } from '../conditions';
import { defineExercise } from '../define';
import { PLACEMENTS } from '../placements';
import { STANDING_FACING } from '../poses';

// prettier-ignore
const START_POSE: FigurePose = {
  ...STANDING_FACING, prop: { x: [-20, -13], z: [-65, 65], height: 215 },
  rightArm: [[0, 50], [0, 172], [0, 176]], leftArm: [[0, -50], [0, -172], [0, -176]],
};

// prettier-ignore
const PEAK_POSE: FigurePose = {
  ...START_POSE,
  rightArm: [[0, 145], [0, 168], [0, 172]], leftArm: [[0, -145], [0, -168], [0, -172]],
};

export const wallSlide = defineExercise({
  id: 'wallSlide',
  name: 'Wall slide',
  instructions:
    'Stand with your back and bent arms against a wall. Slide both arms up evenly, then pull your elbows back down.',
  view: 'front',
  posture: 'standing',
  placement: PLACEMENTS.reachingFront,
  isPerSide: false,
  landscapeOk: false,
  estSecondsPerRep: 4,
  focusAreas: ['shoulders'],
  isHold: false,
  shallowCue: { text: 'Slide a little higher', direction: 'up' },
  stages: [
    {
      name: 'Slide',
      angle: SHOULDER_ANGLE,
      startDegrees: 80,
      targetDegrees: 130,
      moveCue: { text: 'Slide your arms up', direction: 'up' },
      targetCue: { text: 'Good. Elbows down', direction: 'down' },
      keyframes: [START_POSE, PEAK_POSE],
    },
  ],
  rule: {
    orientation: 'upright',
    isReaching: true,
    conditions: [TRUNK_UPRIGHT],
    compensations: [{ reason: 'unevenArms', measure: measureArmAsymmetry, max: 25 }],
  },
});

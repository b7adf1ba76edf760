import type { FigurePose } from '@fitness/design-system';
import { measureKneeAngle } from '../../body/jointMeasures';
import { HIP_ANGLE } from '../angles';
import { LYING_ON_BACK } from '../conditions';
import { defineExercise } from '../define';
import { PLACEMENTS } from '../placements';
import { HOOK_LYING } from '../poses';

// prettier-ignore
const MIDDLE_POSE: FigurePose = {
  ...HOOK_LYING, spine: -77,
  rightLeg: [[132, 3], 18, 90], leftLeg: [[132, -3], 19, 90],
};

// prettier-ignore
const PEAK_POSE: FigurePose = {
  ...HOOK_LYING, spine: -63,
  rightLeg: [[116, 3], 13, 90], leftLeg: [[116, -3], 14, 90],
};

export const gluteBridge = defineExercise({
  id: 'gluteBridge',
  name: 'Glute bridge',
  instructions:
    'Lie on your back, knees bent and feet flat. Lift your hips in line with your knees and shoulders, then lower.',
  view: 'side',
  posture: 'floor',
  placement: PLACEMENTS.lyingSide,
  isPerSide: false,
  landscapeOk: true,
  estSecondsPerRep: 4,
  focusAreas: ['hips', 'lowBack'],
  isHold: false,
  shallowCue: { text: 'Lift a little higher', direction: 'up' },
  stages: [
    {
      name: 'Bridge',
      angle: HIP_ANGLE,
      startDegrees: 135,
      targetDegrees: 175,
      moveCue: { text: 'Lift your hips', direction: 'up' },
      targetCue: { text: 'Good. Lower slowly', direction: 'down' },
      keyframes: [HOOK_LYING, MIDDLE_POSE, PEAK_POSE],
    },
  ],
  rule: {
    orientation: 'supine',
    conditions: [LYING_ON_BACK],
    compensations: [{ reason: 'legsStraight', measure: measureKneeAngle, max: 130 }],
  },
});

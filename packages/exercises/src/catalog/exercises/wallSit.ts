import type { FigurePose } from '@fitness/design-system';
import { measureTrunkTilt } from '../../body/tiltMeasures';
import { HOLD_CUE } from '../../cues';
import { KNEE_ANGLE } from '../angles';
import { FEET_SIDE_BY_SIDE, ON_FEET, THIGHS_TOGETHER } from '../conditions';
import { defineExercise } from '../define';
import { PLACEMENTS } from '../placements';
import { STANDING_SIDE_ON } from '../poses';

// prettier-ignore
const START_POSE: FigurePose = {
  ...STANDING_SIDE_ON, prop: { x: [-64, -57], z: [-30, 30], height: 170 },
  rightLeg: [[33, 4], 28, [90, 6]], leftLeg: [[33, -4], 28, [90, -6]],
};

// prettier-ignore
const MIDDLE_POSE: FigurePose = {
  ...START_POSE,
  rightLeg: [[56, 4], 10, [90, 6]], leftLeg: [[56, -4], 10, [90, -6]],
};

// prettier-ignore
const PEAK_POSE: FigurePose = {
  ...START_POSE,
  rightArm: [[8, 6], [62, -10], 80], leftArm: [[8, -6], [62, 10], 80],
  rightLeg: [[89, 4], 0, [90, 6]], leftLeg: [[89, -4], 0, [90, -6]],
};

export const wallSit = defineExercise({
  id: 'wallSit',
  name: 'Wall sit',
  instructions:
    'With your back flat against a wall, slide down until your thighs are level. Hold there and keep breathing.',
  view: 'side',
  posture: 'standing',
  placement: PLACEMENTS.standingSide,
  isPerSide: false,
  landscapeOk: false,
  estSecondsPerRep: 4,
  focusAreas: ['knees', 'hips'],
  isHold: true,
  shallowCue: { text: 'Go a little lower', direction: 'down' },
  stages: [
    {
      name: 'Hold',
      angle: KNEE_ANGLE,
      startDegrees: 160,
      targetDegrees: 100,
      moveCue: { text: 'Slide down the wall', direction: 'down' },
      targetCue: HOLD_CUE,
      keyframes: [START_POSE, MIDDLE_POSE, PEAK_POSE],
    },
  ],
  rule: {
    orientation: 'upright',
    conditions: [ON_FEET, FEET_SIDE_BY_SIDE, THIGHS_TOGETHER],
    compensations: [{ reason: 'backOffWall', measure: measureTrunkTilt, max: 20 }],
  },
});

import type { FigurePose } from '@fitness/design-system';
import { measureBodyLineAngle, measureKneeAngle } from '../../body/jointMeasures';
import { measureBodyTilt } from '../../body/tiltMeasures';
import { HOLD_CUE } from '../../cues';
import { BODY_LINE_ANGLE } from '../angles';
import { PROPPED_ON_ARM, THIGHS_TOGETHER } from '../conditions';
import { defineExercise } from '../define';
import { PLACEMENTS } from '../placements';

// prettier-ignore
const START_POSE: FigurePose = {
  view: { azimuth: 10, elevation: 5 }, anchorJoint: 'rightElbow', spine: 118, neck: 120,
  rightArm: [[10, 4], 90, 90], leftArm: [[10, -4], 90, 90],
  rightLeg: [-85, -108, 28], leftLeg: [-85, -108, 28],
};

// prettier-ignore
const PEAK_POSE: FigurePose = {
  ...START_POSE, spine: 92, neck: 96,
  rightArm: [[0, 4], 90, 90], leftArm: [[0, -4], 90, 90],
  rightLeg: [-82, -83, 28], leftLeg: [-82, -83, 28],
};

export const frontPlank = defineExercise({
  id: 'frontPlank',
  name: 'Front plank',
  instructions: 'On your forearms and toes, hold a straight line from shoulders to heels. Keep breathing.',
  view: 'side',
  posture: 'floor',
  placement: PLACEMENTS.floorSide,
  isPerSide: false,
  landscapeOk: true,
  estSecondsPerRep: 4,
  focusAreas: ['lowBack', 'shoulders'],
  isHold: true,
  hasPersonalRange: false,
  shallowCue: { text: 'Straighten your body', direction: null },
  stages: [
    {
      name: 'Hold',
      angle: BODY_LINE_ANGLE,
      startDegrees: 150,
      targetDegrees: 175,
      moveCue: { text: 'Lift your hips', direction: 'up' },
      targetCue: HOLD_CUE,
      keyframes: [START_POSE, PEAK_POSE],
    },
  ],
  rule: {
    orientation: 'prone',
    conditions: [{ measure: measureBodyTilt, min: 60, max: 100 }, PROPPED_ON_ARM, THIGHS_TOGETHER],
    compensations: [
      { reason: 'kneesDown', measure: measureKneeAngle, min: 155 },
      { reason: 'hipSag', measure: measureBodyLineAngle, min: 170 },
      { reason: 'hipPike', measure: measureBodyLineAngle, max: 205 },
    ],
  },
});

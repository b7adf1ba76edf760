import type { FigurePose } from '@fitness/design-system';
import { measureBodyTilt, measureHipSag, measureKneeAngle } from '../../body/measures';
import { HOLD_CUE } from '../../cues';
import { BODY_LINE_ANGLE } from '../angles';
import { defineExercise } from '../define';
import { PLACEMENTS } from '../placements';

// prettier-ignore
const START_POSE: FigurePose = {
  view: { azimuth: 10, elevation: 5 }, anchorJoint: 'rightElbow', spine: 78, neck: 92,
  rightArm: [[14, 4], 90, 90], leftArm: [[14, -4], 90, 90],
  rightLeg: [-32, -110, 10], leftLeg: [-32, -110, 10],
};

// prettier-ignore
const PEAK_POSE: FigurePose = {
  ...START_POSE, spine: 93, neck: 96,
  rightArm: [[0, 4], 90, 90], leftArm: [[0, -4], 90, 90],
  rightLeg: [-84, -84, 10], leftLeg: [-84, -84, 10],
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
  shallowCue: { text: 'Straighten your body', direction: null },
  stages: [
    {
      name: 'Hold',
      angle: BODY_LINE_ANGLE,
      startDegrees: 150,
      targetDegrees: 165,
      moveCue: { text: 'Make a straight line', direction: null },
      targetCue: HOLD_CUE,
      keyframes: [START_POSE, PEAK_POSE],
    },
  ],
  rule: {
    orientation: 'prone',
    conditions: [{ measure: measureBodyTilt, min: 55, max: 110 }],
    compensations: [
      { reason: 'kneesDown', measure: measureKneeAngle, min: 150 },
      { reason: 'hipSag', measure: measureHipSag, max: 10 },
      { reason: 'hipPike', measure: measureHipSag, min: -25 },
    ],
  },
});

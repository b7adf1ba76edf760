import type { FigurePose } from '@fitness/design-system';
import { measureHipAngle, measureKneeAngle } from '../../body/jointMeasures';
import { measureBodyTilt } from '../../body/tiltMeasures';
import { ELBOW_ANGLE } from '../angles';
import { defineExercise } from '../define';

// prettier-ignore
const START_POSE: FigurePose = {
  view: { azimuth: 12, elevation: 5 }, prop: { x: [110, 150], z: [-30, 30], height: 57 }, spine: 135, neck: 135,
  rightArm: [[21, 6], 36, 88], leftArm: [[21, -6], 36, 88],
  rightLeg: [-45, -45, 55], leftLeg: [-45, -45, 55],
};

// prettier-ignore
const MIDDLE_POSE: FigurePose = {
  ...START_POSE, spine: 131, neck: 131,
  rightArm: [[-5, 6], 61, 88], leftArm: [[-5, -6], 61, 88],
  rightLeg: [-49, -49, 55], leftLeg: [-49, -49, 55],
};

// prettier-ignore
const PEAK_POSE: FigurePose = {
  ...START_POSE, spine: 124, neck: 124,
  rightArm: [[-34, 6], 83, 88], leftArm: [[-34, -6], 83, 88],
  rightLeg: [-56, -56, 55], leftLeg: [-56, -56, 55],
};

export const inclinePushUp = defineExercise({
  id: 'inclinePushUp',
  name: 'Incline push-up',
  instructions:
    'Hands on a bench or counter, body in a straight line. Lower your chest, elbows close, then press away.',
  view: 'side',
  posture: 'floor',
  placement: {
    title: 'Set up about two steps back, side-on',
    stepCount: 2,
    detail: 'Prop your phone on its side, on a chair.',
  },
  isPerSide: false,
  landscapeOk: true,
  estSecondsPerRep: 3,
  focusAreas: ['shoulders'],
  isHold: false,
  shallowCue: { text: 'Go a little lower', direction: 'down' },
  stages: [
    {
      name: 'Push-up',
      angle: ELBOW_ANGLE,
      startDegrees: 160,
      targetDegrees: 115,
      moveCue: { text: 'Lower your chest', direction: 'down' },
      targetCue: { text: 'Good. Press up', direction: 'up' },
      keyframes: [START_POSE, MIDDLE_POSE, PEAK_POSE],
    },
  ],
  rule: {
    orientation: 'prone',
    conditions: [{ measure: measureBodyTilt, min: 20, max: 90 }],
    compensations: [
      { reason: 'hipSag', measure: measureHipAngle, max: 215 },
      { reason: 'hipPike', measure: measureHipAngle, min: 145 },
      { reason: 'kneeBend', measure: measureKneeAngle, min: 145 },
    ],
  },
});

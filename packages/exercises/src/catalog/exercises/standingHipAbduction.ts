import type { FigurePose } from '@fitness/design-system';
import { measureHipAbduction, measureKneeAngle } from '../../body/jointMeasures';
import { measureLegPitch, measureShoulderTilt, measureTrunkTilt } from '../../body/tiltMeasures';
import { TRUNK_UPRIGHT } from '../conditions';
import { defineExercise } from '../define';
import { PLACEMENTS } from '../placements';
import { STANDING_FACING } from '../poses';

// prettier-ignore
const START_POSE: FigurePose = {
  ...STANDING_FACING,
  rightArm: [[-12, 36], [24, -42], [40, -40]], leftArm: [[-12, -36], [24, 42], [40, 40]],
};

// prettier-ignore
const PEAK_POSE: FigurePose = {
  ...START_POSE,
  rightLeg: [[0, 42], [-2, 42], [90, 10]],
};

export const standingHipAbduction = defineExercise({
  id: 'standingHipAbduction',
  name: 'Side leg lift',
  instructions: 'Stand tall. Lift one straight leg out to the side without leaning, then lower it slowly.',
  view: 'front',
  posture: 'standing',
  placement: PLACEMENTS.standingFront,
  isPerSide: true,
  landscapeOk: false,
  estSecondsPerRep: 3,
  focusAreas: ['hips', 'knees'],
  isHold: false,
  shallowCue: { text: 'Lift a little higher', direction: 'up' },
  stages: [
    {
      name: 'Leg lift',
      angle: { name: 'Leg angle from the trunk', measure: measureHipAbduction, joints: ['shoulder', 'hip', 'knee'] },
      startDegrees: 5,
      targetDegrees: 35,
      moveCue: { text: 'Lift your leg out', direction: 'up' },
      targetCue: { text: 'Good. Lower slowly', direction: 'down' },
      keyframes: [START_POSE, PEAK_POSE],
    },
  ],
  rule: {
    orientation: 'upright',
    conditions: [TRUNK_UPRIGHT],
    compensations: [
      { reason: 'trunkLean', measure: measureTrunkTilt, min: -30, max: 15 },
      { reason: 'trunkLean', measure: measureShoulderTilt, max: 15, isRelativeToStart: true },
      { reason: 'hipHike', measure: measureLegPitch, max: 70, isRelativeToStart: true },
      { reason: 'kneeBend', measure: measureKneeAngle, min: 140 },
    ],
  },
});

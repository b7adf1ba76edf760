import type { FigurePose } from '@fitness/design-system';
import { measureElbowAngle } from '../../body/jointMeasures';
import { measureShoulderTilt, measureTrunkTilt } from '../../body/tiltMeasures';
import { isWristVisible } from '../../body/visibility';
import { SHOULDER_ANGLE } from '../angles';
import { ARM_ACROSS_VIEW, TRUNK_UPRIGHT } from '../conditions';
import { defineExercise } from '../define';
import { PLACEMENTS } from '../placements';
import { STANDING_FACING } from '../poses';

// prettier-ignore
const PEAK_POSE: FigurePose = {
  ...STANDING_FACING,
  rightArm: [[0, 155], [0, 158], [0, 160]],
};

export const shoulderAbduction = defineExercise({
  id: 'shoulderAbduction',
  name: 'Side arm raise',
  instructions: 'Stand tall. Raise one straight arm out to the side and overhead without leaning, then lower it.',
  view: 'front',
  posture: 'standing',
  placement: PLACEMENTS.reachingFront,
  isPerSide: true,
  landscapeOk: false,
  estSecondsPerRep: 4,
  focusAreas: ['shoulders'],
  isHold: false,
  shallowCue: { text: 'Reach a little higher', direction: 'up' },
  stages: [
    {
      name: 'Raise',
      angle: SHOULDER_ANGLE,
      startDegrees: 30,
      targetDegrees: 130,
      startLeeway: 0.1,
      moveCue: { text: 'Reach out and up', direction: 'up' },
      targetCue: { text: 'Good. Lower slowly', direction: 'down' },
      keyframes: [STANDING_FACING, PEAK_POSE],
    },
  ],
  rule: {
    orientation: 'upright',
    isReaching: true,
    conditions: [TRUNK_UPRIGHT, ARM_ACROSS_VIEW],
    compensations: [
      { reason: 'trunkLean', measure: measureTrunkTilt, min: -15, max: 10, isRelativeToStart: true },
      { reason: 'trunkLean', measure: measureShoulderTilt, min: -5, isRelativeToStart: true },
      { reason: 'elbowBend', measure: measureElbowAngle, min: 120, isMeasurable: isWristVisible },
    ],
  },
});

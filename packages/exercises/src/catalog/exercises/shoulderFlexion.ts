import type { FigurePose } from '@fitness/design-system';
import { measureElbowAngle } from '../../body/jointMeasures';
import { measureTrunkTilt } from '../../body/tiltMeasures';
import { isWristVisible } from '../../body/visibility';
import { SHOULDER_ANGLE } from '../angles';
import { ARM_ACROSS_VIEW, TRUNK_UPRIGHT } from '../conditions';
import { defineExercise } from '../define';
import { PLACEMENTS } from '../placements';
import { STANDING_SIDE_ON } from '../poses';

// prettier-ignore
const PEAK_POSE: FigurePose = {
  ...STANDING_SIDE_ON,
  rightArm: [[172, 8], [174, 4], 174],
};

export const shoulderFlexion = defineExercise({
  id: 'shoulderFlexion',
  name: 'Front arm raise',
  instructions: 'Stand tall. Raise one straight arm forward and overhead without arching your back, then lower it.',
  view: 'side',
  posture: 'standing',
  placement: PLACEMENTS.reachingSide,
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
      startDegrees: 25,
      targetDegrees: 145,
      moveCue: { text: 'Reach forward and up', direction: 'up' },
      targetCue: { text: 'Good. Lower slowly', direction: 'down' },
      keyframes: [STANDING_SIDE_ON, PEAK_POSE],
    },
  ],
  rule: {
    orientation: 'upright',
    isReaching: true,
    conditions: [TRUNK_UPRIGHT, ARM_ACROSS_VIEW],
    compensations: [
      { reason: 'trunkLean', measure: measureTrunkTilt, min: -15, max: 15, isRelativeToStart: true },
      { reason: 'elbowBend', measure: measureElbowAngle, min: 130, isMeasurable: isWristVisible },
    ],
  },
});

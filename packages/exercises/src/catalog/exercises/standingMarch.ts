import type { FigurePose } from '@fitness/design-system';
import { measureKneeAngle } from '../../body/jointMeasures';
import { applyToOtherSide } from '../../body/measures';
import { measureThighPitch, measureTrunkTilt } from '../../body/tiltMeasures';
import { isOtherLegVisible } from '../../body/visibility';
import { HIP_ANGLE } from '../angles';
import { TRUNK_UPRIGHT } from '../conditions';
import { defineExercise } from '../define';
import { PLACEMENTS } from '../placements';
import { STANDING_SIDE_ON } from '../poses';

const START_POSE: FigurePose = { ...STANDING_SIDE_ON, anchorJoint: 'leftAnkle' };

// prettier-ignore
const PEAK_POSE: FigurePose = {
  ...START_POSE,
  rightArm: [[-25, 8], [10, 4], 15], leftArm: [[35, -8], [125, -4], 130],
  rightLeg: [[92, 3], -8, [80, 6]],
};

export const standingMarch = defineExercise({
  id: 'standingMarch',
  name: 'Standing march',
  instructions: 'Stand tall. Lift one knee to hip height without leaning, then lower it with control.',
  view: 'side',
  posture: 'standing',
  placement: PLACEMENTS.standingSide,
  isPerSide: true,
  landscapeOk: false,
  estSecondsPerRep: 3,
  focusAreas: ['hips', 'lowBack'],
  isHold: false,
  shallowCue: { text: 'Lift a little higher', direction: 'up' },
  stages: [
    {
      name: 'March',
      angle: HIP_ANGLE,
      startDegrees: 170,
      targetDegrees: 105,
      moveCue: { text: 'Lift your knee', direction: 'up' },
      targetCue: { text: 'Good. Lower slowly', direction: 'down' },
      keyframes: [START_POSE, PEAK_POSE],
    },
  ],
  rule: {
    orientation: 'upright',
    conditions: [TRUNK_UPRIGHT],
    compensations: [
      {
        reason: 'stanceKneeBend',
        measure: applyToOtherSide(measureKneeAngle),
        min: -20,
        isRelativeToStart: true,
        isMeasurable: isOtherLegVisible,
      },
      { reason: 'trunkLean', measure: measureTrunkTilt, min: -15, max: 10, isRelativeToStart: true },
      { reason: 'tooShallow', measure: measureThighPitch, min: 70 },
    ],
  },
});

import type { FigurePose } from '@fitness/design-system';
import { measureKneeOverToe, measureStride } from '../../body/distanceMeasures';
import { measureKneeAngle, measureKneeAsymmetry } from '../../body/jointMeasures';
import { applyToOtherSide } from '../../body/measures';
import { measureTrunkTilt } from '../../body/tiltMeasures';
import { isOtherLegVisible, isToeVisible } from '../../body/visibility';
import { KNEE_ANGLE } from '../angles';
import { ON_FEET, WORKING_FOOT_IN_FRONT } from '../conditions';
import { defineExercise } from '../define';
import { PLACEMENTS } from '../placements';

// prettier-ignore
const START_POSE: FigurePose = {
  view: { azimuth: 14, elevation: 4 }, spine: 179, neck: 177,
  rightArm: [[-42, 26], [44, -26], [58, -14]], leftArm: [[-42, -26], [44, 26], [50, 44]],
  rightLeg: [31, 19, 90], leftLeg: [-35, -48, 15],
};

const MIDDLE_POSE: FigurePose = { ...START_POSE, spine: 178, rightLeg: [56, 5, 90], leftLeg: [-18, -74, 15] };
const PEAK_POSE: FigurePose = { ...START_POSE, spine: 177, rightLeg: [84, -6, 90], leftLeg: [-16, -102, 15] };

/** The working side is the front leg. */
export const splitSquat = defineExercise({
  id: 'splitSquat',
  name: 'Split squat',
  instructions: 'Take a long step, working leg in front. Lower your back knee toward the floor, chest tall, then rise.',
  view: 'side',
  posture: 'standing',
  placement: PLACEMENTS.standingSide,
  isPerSide: true,
  landscapeOk: false,
  estSecondsPerRep: 4,
  focusAreas: ['hips', 'knees'],
  isHold: false,
  shallowCue: { text: 'Go a little lower', direction: 'down' },
  stages: [
    {
      name: 'Split squat',
      angle: { ...KNEE_ANGLE, name: 'Front knee angle' },
      startDegrees: 160,
      targetDegrees: 115,
      startLeeway: 0.7,
      moveCue: { text: 'Lower straight down', direction: 'down' },
      targetCue: { text: 'Good. Push back up', direction: 'up' },
      keyframes: [START_POSE, MIDDLE_POSE, PEAK_POSE],
    },
  ],
  rule: {
    orientation: 'upright',
    conditions: [ON_FEET, WORKING_FOOT_IN_FRONT],
    compensations: [
      { reason: 'trunkLean', measure: measureTrunkTilt, max: 25, isRelativeToStart: true },
      { reason: 'kneeForward', measure: measureKneeOverToe, max: 0.2, isMeasurable: isToeVisible },
      { reason: 'shortStride', measure: measureStride, min: 0.8 },
      { reason: 'kneeForward', measure: measureKneeAsymmetry, max: 35, isMeasurable: isOtherLegVisible },
      { reason: 'tooShallow', measure: applyToOtherSide(measureKneeAngle), max: 115, isMeasurable: isOtherLegVisible },
    ],
  },
});

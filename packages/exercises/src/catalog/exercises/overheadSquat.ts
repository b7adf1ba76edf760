import type { FigurePose } from '@fitness/design-system';
import { measureElbowAngle, measureShoulderAngle } from '../../body/jointMeasures';
import { applyToOtherSide } from '../../body/measures';
import { measureArmDrop, measureThighPitch, measureTrunkToShinAngle } from '../../body/tiltMeasures';
import { isOtherElbowVisible, isWristVisible } from '../../body/visibility';
import { KNEE_ANGLE } from '../angles';
import { FEET_SIDE_BY_SIDE, ON_FEET, THIGHS_TOGETHER } from '../conditions';
import { defineExercise } from '../define';
import { PLACEMENTS } from '../placements';
import { STANDING_SIDE_ON } from '../poses';

// prettier-ignore
const START_POSE: FigurePose = {
  ...STANDING_SIDE_ON,
  rightArm: [[178, 16], [180, 12], 180], leftArm: [[178, -16], [180, -12], 180],
};

// prettier-ignore
const PEAK_POSE: FigurePose = {
  ...STANDING_SIDE_ON, spine: 150, neck: 165,
  rightArm: [[168, 16], [170, 12], 170], leftArm: [[168, -16], [170, -12], 170],
  rightLeg: [[86, 8], -31, [90, 10]], leftLeg: [[86, -8], -31, [90, -10]],
};

export const overheadSquat = defineExercise({
  id: 'overheadSquat',
  name: 'Overhead squat',
  instructions:
    'Reach both arms straight overhead. Squat until your thighs are level, keeping your arms up, then stand.',
  view: 'side',
  posture: 'standing',
  placement: PLACEMENTS.reachingSide,
  isPerSide: false,
  landscapeOk: false,
  estSecondsPerRep: 4,
  focusAreas: ['hips', 'knees', 'ankles', 'shoulders'],
  isHold: false,
  shallowCue: { text: 'Go a little lower', direction: 'down' },
  stages: [
    {
      name: 'Squat',
      angle: KNEE_ANGLE,
      startDegrees: 165,
      targetDegrees: 80,
      startLeeway: 0.25,
      moveCue: { text: 'Arms up, sit down', direction: 'down' },
      targetCue: { text: 'Good. Stand tall', direction: 'up' },
      keyframes: [START_POSE, PEAK_POSE],
    },
  ],
  rule: {
    orientation: 'upright',
    extraJoints: ['elbow'],
    isReaching: true,
    conditions: [ON_FEET, FEET_SIDE_BY_SIDE, THIGHS_TOGETHER],
    compensations: [
      { reason: 'tooShallow', measure: measureThighPitch, min: 70 },
      { reason: 'trunkLean', measure: measureTrunkToShinAngle, max: 25 },
      { reason: 'armsFalling', measure: measureArmDrop, max: 75 },
      { reason: 'armsFalling', measure: measureShoulderAngle, min: 140 },
      {
        reason: 'armsFalling',
        measure: applyToOtherSide(measureShoulderAngle),
        min: 140,
        isMeasurable: isOtherElbowVisible,
      },
      { reason: 'elbowBend', measure: measureElbowAngle, min: 130, isMeasurable: isWristVisible },
    ],
  },
});

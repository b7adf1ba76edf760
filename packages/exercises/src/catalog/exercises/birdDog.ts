import type { FigurePose } from '@fitness/design-system';
import { measureHipAngle, measureKneeAngle } from '../../body/jointMeasures';
import { applyToOtherSide } from '../../body/measures';
import { measureTrunkTilt } from '../../body/tiltMeasures';
import { HIP_ANGLE } from '../angles';
import { defineExercise } from '../define';
import { PLACEMENTS } from '../placements';

// prettier-ignore
const START_POSE: FigurePose = {
  view: { azimuth: 6, elevation: 5 }, anchorJoint: 'pelvis', spine: 99, neck: 99,
  rightArm: [0, 2, 86], leftArm: [2, 4, 86],
  rightLeg: [0, -93, -76], leftLeg: [2, -93, -76],
};

const PEAK_POSE: FigurePose = { ...START_POSE, leftArm: [97, 98, 98], rightLeg: [-88, -90, -22] };

/** The working side is the moving leg. */
export const birdDog = defineExercise({
  id: 'birdDog',
  name: 'Bird dog',
  instructions:
    'On hands and knees, reach one leg back and the opposite arm forward until both are level, then return.',
  view: 'side',
  posture: 'floor',
  placement: PLACEMENTS.floorSide,
  isPerSide: true,
  landscapeOk: true,
  estSecondsPerRep: 4,
  focusAreas: ['lowBack', 'hips', 'shoulders'],
  isHold: false,
  shallowCue: { text: 'Lift a little higher', direction: 'up' },
  stages: [
    {
      name: 'Reach',
      angle: HIP_ANGLE,
      startDegrees: 105,
      targetDegrees: 170,
      moveCue: { text: 'Reach your leg back', direction: 'up' },
      targetCue: { text: 'Good. Lower slowly', direction: 'down' },
      keyframes: [START_POSE, PEAK_POSE],
    },
  ],
  rule: {
    orientation: 'prone',
    isReaching: true,
    conditions: [{ measure: measureTrunkTilt, min: 55, max: 125 }],
    compensations: [
      { reason: 'bothLegsMoving', measure: applyToOtherSide(measureHipAngle), max: 140 },
      { reason: 'kneeBend', measure: measureKneeAngle, min: 130 },
    ],
  },
});

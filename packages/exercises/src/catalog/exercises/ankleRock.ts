import type { FigurePose } from '@fitness/design-system';
import { measureAnkleAngle } from '../../body/jointMeasures';
import { measureFootSlope } from '../../body/tiltMeasures';
import { TRUNK_UPRIGHT, WORKING_FOOT_IN_FRONT } from '../conditions';
import { defineExercise } from '../define';
import { PLACEMENTS } from '../placements';

// prettier-ignore
const START_POSE: FigurePose = {
  view: { azimuth: 12, elevation: 4 }, spine: 179, neck: 177,
  rightArm: [[-42, 26], [44, -26], [58, -14]], leftArm: [[-42, -26], [44, 26], [50, 44]],
  rightLeg: [90, 7, 90], leftLeg: [4, -111, 10],
};

const MIDDLE_POSE: FigurePose = { ...START_POSE, spine: 176, rightLeg: [91, -11, 90], leftLeg: [-13, -111, 10] };
const PEAK_POSE: FigurePose = { ...START_POSE, spine: 172, rightLeg: [92, -30, 90], leftLeg: [-32, -111, 10] };

/** The working side is the front leg. */
export const ankleRock = defineExercise({
  id: 'ankleRock',
  name: 'Ankle rock',
  instructions:
    'Kneel with the working foot in front. Rock that knee forward over your toes, heel down, then ease back.',
  view: 'side',
  posture: 'floor',
  placement: PLACEMENTS.kneelingSide,
  isPerSide: true,
  landscapeOk: false,
  estSecondsPerRep: 3,
  focusAreas: ['ankles'],
  isHold: false,
  shallowCue: { text: 'Rock a little further', direction: null },
  stages: [
    {
      name: 'Rock',
      angle: { name: 'Ankle angle', measure: measureAnkleAngle, joints: ['knee', 'ankle', 'toe'] },
      startDegrees: 110,
      targetDegrees: 90,
      moveCue: { text: 'Knee over your toes', direction: null },
      targetCue: { text: 'Good. Ease back', direction: null },
      keyframes: [START_POSE, MIDDLE_POSE, PEAK_POSE],
    },
  ],
  rule: {
    orientation: 'upright',

    conditions: [TRUNK_UPRIGHT, WORKING_FOOT_IN_FRONT],
    compensations: [{ reason: 'heelLift', measure: measureFootSlope, max: 20, isRelativeToStart: true }],
  },
});

import type { FigurePose } from '@fitness/design-system';
import { measureHipAngle } from '../../body/jointMeasures';
import { applyToOtherSide } from '../../body/measures';
import { HIP_ANGLE } from '../angles';
import { LYING_ON_BACK } from '../conditions';
import { defineExercise } from '../define';
import { PLACEMENTS } from '../placements';

// prettier-ignore
const START_POSE: FigurePose = {
  view: { azimuth: 6, elevation: 6 }, anchorJoint: 'pelvis', spine: -90, neck: -91,
  rightArm: [178, 180, 180], leftArm: [182, 184, 184],
  rightLeg: [180, 90, 165], leftLeg: [178, 92, 165],
};

const PEAK_POSE: FigurePose = { ...START_POSE, leftArm: [-112, -110, -110], rightLeg: [102, 100, 172] };

/** The working side is the moving leg. */
export const deadBug = defineExercise({
  id: 'deadBug',
  name: 'Dead bug',
  instructions:
    'On your back, arms up and knees over hips. Reach one leg and the opposite arm away, back flat, then return.',
  view: 'side',
  posture: 'floor',
  placement: PLACEMENTS.lyingSide,
  isPerSide: true,
  landscapeOk: true,
  estSecondsPerRep: 4,
  focusAreas: ['lowBack', 'hips'],
  isHold: false,
  shallowCue: { text: 'Reach a bit further', direction: null },
  stages: [
    {
      name: 'Reach',
      angle: HIP_ANGLE,
      startDegrees: 95,
      targetDegrees: 160,
      moveCue: { text: 'Reach your leg long', direction: 'down' },
      targetCue: { text: 'Good. Bring it back', direction: 'up' },
      keyframes: [START_POSE, PEAK_POSE],
    },
  ],
  rule: {
    orientation: 'supine',
    isReaching: true,
    conditions: [LYING_ON_BACK],
    compensations: [{ reason: 'bothLegsMoving', measure: applyToOtherSide(measureHipAngle), max: 130 }],
  },
});

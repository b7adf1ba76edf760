import type { FigurePose } from '@fitness/design-system';
import { measureHipHeight } from '../../body/distanceMeasures';
import { measureExternalRotation, measureInternalRotation } from '../../body/jointMeasures';
import { measureTrunkTilt } from '../../body/tiltMeasures';
import { TRUNK_UPRIGHT } from '../conditions';
import { defineAssessmentType } from '../define';
import { PLACEMENTS } from '../placements';

// prettier-ignore
const START_POSE: FigurePose = {
  view: { azimuth: 90, elevation: 10 }, anchorJoint: 'pelvis', spine: 180, neck: 178,
  prop: { x: [-20, 28], z: [-48, 48], height: 42 },
  rightArm: [[0, 14], [10, 8], [70, 10]], leftArm: [[0, -14], [10, -8], [70, -10]],
  rightLeg: [[92, 6], 0, [90, 6]], leftLeg: [[88, -20], 0, [90, -12]],
};

// prettier-ignore
const FOOT_OUT_POSE: FigurePose = { ...START_POSE, rightLeg: [[92, 6], [0, 35], [90, 6]] };
// prettier-ignore
const FOOT_IN_POSE: FigurePose = { ...START_POSE, rightLeg: [[92, 6], [0, -40], [90, 6]] };

export const seatedHipRotationRange = defineAssessmentType({
  id: 'seatedHipRotationRange',
  name: 'Hip rotation',
  instructions:
    'Sit on a bench, knee still. Swing your foot out as far as is comfortable and back to center. Then swing it in.',
  view: 'front',
  posture: 'seated',
  placement: PLACEMENTS.seatedFront,
  isPerSide: true,
  landscapeOk: false,
  estSecondsPerRep: 5,
  stages: [
    {
      name: 'Foot out',
      angle: { name: 'Shin angle', measure: measureInternalRotation, joints: ['hip', 'knee', 'ankle'] },
      startDegrees: 5,
      targetDegrees: 20,
      moveCue: { text: 'Swing your foot out', direction: null },
      targetCue: { text: 'Good. Back to center', direction: null },
      keyframes: [START_POSE, FOOT_OUT_POSE],
      ranges: [{ rangeId: 'internalRotation', measure: measureInternalRotation }],
    },
    {
      name: 'Foot in',
      angle: { name: 'Shin angle', measure: measureExternalRotation, joints: ['hip', 'knee', 'ankle'] },
      startDegrees: 5,
      targetDegrees: 20,
      moveCue: { text: 'Swing your foot in', direction: null },
      targetCue: { text: 'Good. Back to center', direction: null },
      keyframes: [START_POSE, FOOT_IN_POSE],
      ranges: [{ rangeId: 'externalRotation', measure: measureExternalRotation }],
    },
  ],
  rule: {
    orientation: 'upright',
    conditions: [TRUNK_UPRIGHT, { measure: measureHipHeight, max: 0.5 }],
    compensations: [{ reason: 'trunkLean', measure: measureTrunkTilt, min: -15, max: 15, isRelativeToStart: true }],
  },
});

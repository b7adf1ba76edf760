import type { FigurePose } from '@fitness/design-system';
import { measureFootElevation, measureHipHeight, measureKneeElevation } from '../../body/distanceMeasures';
import { measureInternalRotation } from '../../body/jointMeasures';
import { applyToOtherSide } from '../../body/measures';
import { measureTrunkTilt } from '../../body/tiltMeasures';
import type { Condition, Cue } from '../../movement';
import { defineExercise } from '../define';

// prettier-ignore
const START_POSE: FigurePose = {
  view: { azimuth: 118, elevation: 15 }, anchorJoint: 'pelvis', spine: 181, neck: 182,
  rightArm: [[15, 14], [140, -55], [160, -20]], leftArm: [[15, -14], [140, 55], [160, 20]],
  rightLeg: [[85, 12], [90, -78], [90, -44]], leftLeg: [[79, -64], [90, -160], [88, -134]],
};

// prettier-ignore
const LIFT_POSES = {
  frontKnee: { ...START_POSE, rightLeg: [[106, 7], [31, -63], [90, -44]] },
  frontFoot: { ...START_POSE, rightLeg: [[85, 12], [142, -69], [108, -40]] },
  rearKnee: { ...START_POSE, leftLeg: [[129, -63], [114, -160], [88, -134]] },
  rearFoot: { ...START_POSE, leftLeg: [[79, -64], [72, -160], [65, -134]] },
} satisfies Record<string, FigurePose>;

const FRONT_LIFT = { name: 'Lift angle', joints: ['hip', 'knee', 'ankle'], isRelativeToStart: true } as const;
const REAR_LIFT = { ...FRONT_LIFT, isOnOtherSide: true };

/** The rear shin points outward and the front shin does not. */
const WORKING_LEG_IN_FRONT: Condition = { measure: measureInternalRotation, max: 45 };

/** Both knees rise in a hip switch, which is not a lift. */
const ONE_KNEE_DOWN = {
  anyOf: [
    { measure: measureKneeElevation, max: 12, isRelativeToStart: true },
    { measure: applyToOtherSide(measureKneeElevation), max: 12, isRelativeToStart: true },
  ],
};

const LOWER_CUE: Cue = { text: 'Good. Lower slowly', direction: 'down' };

/** The working side is the front leg. */
export const ninety90 = defineExercise({
  id: 'ninety90',
  name: '90/90 lifts',
  instructions:
    'Sit tall, one leg in front and one behind, knees at right angles and hands at your chest. Lift one knee or foot at a time.',
  view: 'front',
  posture: 'seated',
  placement: {
    title: 'Sit two steps back, facing the phone',
    stepCount: 2,
    detail: 'Prop your phone at chair height, not on the floor.',
  },
  isPerSide: true,
  landscapeOk: true,
  estSecondsPerRep: 4,
  focusAreas: ['hips'],
  isHold: false,
  hasPersonalRange: false,
  shallowCue: { text: 'Lift a little higher', direction: 'up' },
  stages: [
    {
      name: 'Front knee',
      angle: { ...FRONT_LIFT, measure: measureKneeElevation },
      startDegrees: 4,
      targetDegrees: 14,
      moveCue: { text: 'Lift your front knee', direction: 'up' },
      targetCue: LOWER_CUE,
      keyframes: [START_POSE, LIFT_POSES.frontKnee],
    },
    {
      name: 'Front foot',
      angle: { ...FRONT_LIFT, measure: measureFootElevation },
      startDegrees: 3,
      targetDegrees: 7,
      moveCue: { text: 'Lift your front foot', direction: 'up' },
      targetCue: LOWER_CUE,
      keyframes: [START_POSE, LIFT_POSES.frontFoot],
    },
    {
      name: 'Rear knee',
      angle: { ...REAR_LIFT, measure: applyToOtherSide(measureKneeElevation) },
      startDegrees: 4,
      targetDegrees: 14,
      moveCue: { text: 'Lift your rear knee', direction: 'up' },
      targetCue: LOWER_CUE,
      keyframes: [START_POSE, LIFT_POSES.rearKnee],
    },
    {
      name: 'Rear foot',
      angle: { ...REAR_LIFT, measure: applyToOtherSide(measureFootElevation) },
      startDegrees: 3,
      targetDegrees: 7,
      moveCue: { text: 'Lift your rear foot', direction: 'up' },
      targetCue: LOWER_CUE,
      keyframes: [START_POSE, LIFT_POSES.rearFoot],
    },
  ],
  rule: {
    orientation: 'upright',
    conditions: [
      { measure: measureTrunkTilt, min: -35, max: 35 },
      { measure: measureHipHeight, max: 0.5 },
      WORKING_LEG_IN_FRONT,
      ONE_KNEE_DOWN,
    ],
    compensations: [{ reason: 'trunkLean', measure: measureTrunkTilt, min: -15, max: 15, isRelativeToStart: true }],
  },
});

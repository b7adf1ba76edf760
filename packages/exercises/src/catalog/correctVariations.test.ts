import { expect, it } from 'vitest';
import { listOutcomes, ONE_REP, overrideLandmarks, overridePeakPose, recordFrames } from '../../test/recordings';
import { getExercise } from '..';

function overrideKeyframes(exercise, overrides) {
  const [stage] = exercise.stages;
  const keyframes = stage.keyframes.map((keyframe, index) => ({ ...keyframe, ...overrides[index] }));
  return { ...exercise, stages: [{ ...stage, keyframes }] };
}

// prettier-ignore
function createFlaredArms(upperArmSpread, forearmSpread) {
  return {
    rightArm: [[0, upperArmSpread], [0, -forearmSpread], 88],
    leftArm: [[0, -upperArmSpread], [0, forearmSpread], 88],
  };
}

it('verifies a push-up whose elbows flare toward the camera', () => {
  const pushUp = getExercise('pushUp');
  const widePushUp = overrideKeyframes(pushUp, [{}, createFlaredArms(40, 25), createFlaredArms(73, 46)]);

  expect(listOutcomes(pushUp, recordFrames(widePushUp, ONE_REP))).toEqual(['verified']);
});

it('verifies a wide squat that is seen 30° from the side', () => {
  const squat = getExercise('squat');
  const view = { azimuth: 30, elevation: 4 };
  // prettier-ignore
  const wideSquat = overrideKeyframes(squat, [
    { view, rightLeg: [[0, 25], [0, 25], 90], leftLeg: [[0, -25], [0, -25], 90] },
    { view, rightLeg: [[82, 35], [-29, 15], 90], leftLeg: [[82, -35], [-29, -15], 90] },
  ]);

  expect(listOutcomes(squat, recordFrames(wideSquat, ONE_REP))).toEqual(['verified']);
});

it('verifies a squat with the hips far back and 53° of trunk lean', () => {
  const squat = getExercise('squat');
  const hipsBackSquat = overridePeakPose(squat, { spine: 126, rightLeg: [82, -12, 90], leftLeg: [82, -12, 90] });

  expect(listOutcomes(squat, recordFrames(hipsBackSquat, ONE_REP))).toEqual(['verified']);
});

it.each([
  ['squat', 'rightToe', { rightLeg: [82, -35, 42] }],
  ['overheadSquat', 'leftElbow', { leftArm: [95, 95, 95] }],
  ['standingMarch', 'leftKnee', { leftLeg: [20, -20, 90] }],
  ['shoulderFlexion', 'rightWrist', { rightArm: [165, 95, 95] }],
])('verifies a %s whose %s is misplaced but hidden', (exerciseId, hiddenName, peakPose) => {
  const exercise = getExercise(exerciseId);
  const frames = overrideLandmarks(
    recordFrames(overridePeakPose(exercise, peakPose), ONE_REP),
    (_, name) => name === hiddenName && { visibility: 0.2 },
  );

  expect(listOutcomes(exercise, frames)).toEqual(['verified']);
});

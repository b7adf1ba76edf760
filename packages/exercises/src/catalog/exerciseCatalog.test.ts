import { describe, expect, it } from 'vitest';
import { createRepScript, listOutcomes, ONE_REP, overridePeakPose, recordFrames, REST } from '../../test/recordings';
import { countReps, EXERCISES, getExercise, getShallowProgress } from '..';

const MOVING_EXERCISES = EXERCISES.filter(({ isHold }) => !isHold);

describe.each(EXERCISES)('the demonstration of $id', (exercise) => {
  it.each([
    { side: 'right', isLandscape: exercise.landscapeOk },
    { side: 'left', isLandscape: false },
  ])('verifies with $side and isLandscape $isLandscape', ({ side, isLandscape }) => {
    const frames = recordFrames(exercise, [...REST, [1, 1000], [1, 2500], [0, 1000], ...REST], { side, isLandscape });

    expect(listOutcomes(exercise, frames, { side, holdSeconds: exercise.isHold ? 2 : null })).toEqual(['verified']);
  });
});

it.each(MOVING_EXERCISES)('rejects a shallow demonstration of $id', (exercise) => {
  const frames = recordFrames(exercise, [...REST, ...createRepScript(getShallowProgress(exercise))]);

  expect(listOutcomes(exercise, frames)).toEqual(['tooShallow']);
});

it.each(EXERCISES.filter(({ isPerSide }) => isPerSide))('does not verify $id on the other side', (exercise) => {
  const frames = recordFrames(exercise, ONE_REP, { side: 'right' });

  expect(countReps(exercise, frames, { side: 'left' })).toMatchObject({ repsVerified: 0, holdMs: 0 });
});

it('accepts a demonstration as another exercise only where it contains that exercise', () => {
  const acceptedPairs = EXERCISES.flatMap((performed) => {
    const frames = recordFrames(performed, ONE_REP);
    return EXERCISES.filter((prescribed) => prescribed !== performed)
      .filter((prescribed) =>
        listOutcomes(prescribed, frames, { holdSeconds: prescribed.isHold ? 0.5 : null }).includes('verified'),
      )
      .map((prescribed) => `${performed.id} as ${prescribed.id}`);
  });

  expect(acceptedPairs).toEqual([
    'overheadSquat as squat',
    'wallSit as squat',
    'pushUp as frontPlank',
    'pushUp as inclinePushUp',
  ]);
});

// prettier-ignore
const FAULTY_REPS = [
  ['ninety90', 'trunkLean', { spine: [181, -22] }],
  ['squat', 'trunkLean', { spine: 115 }],
  ['squat', 'trunkLean', { spine: 130, rightLeg: [40, -42, 90], leftLeg: [40, -42, 90] }],
  ['squat', 'kneeForward', { spine: 170, rightLeg: [50, -55, 90], leftLeg: [50, -55, 90] }],
  ['squat', 'heelLift', { rightLeg: [82, -35, 42], leftLeg: [82, -35, 42] }],
  ['overheadSquat', 'trunkLean', { spine: 115 }],
  ['overheadSquat', 'armsFalling', { rightArm: [95, 95, 95], leftArm: [95, 95, 95] }],
  ['overheadSquat', 'armsFalling', { spine: 170, rightArm: [120, 120, 120] }],
  ['overheadSquat', 'armsFalling', { leftArm: [95, 95, 95] }],
  ['overheadSquat', 'elbowBend', { rightArm: [140, 210, 210], leftArm: [140, 210, 210] }],
  ['splitSquat', 'trunkLean', { spine: 140 }],
  ['splitSquat', 'kneeForward', { rightLeg: [84, -48, 90], leftLeg: [-45, -102, 15] }],
  ['splitSquat', 'shortStride', { rightLeg: [80, -30, 90], leftLeg: [45, -75, 15] }],
  ['hipHinge', 'squatting', { spine: 144, rightLeg: [82, -29, 90], leftLeg: [82, -29, 90] }],
  ['standingMarch', 'trunkLean', { spine: 160 }],
  ['standingMarch', 'stanceKneeBend', { leftLeg: [20, -20, 90] }],
  ['standingHipAbduction', 'trunkLean', { spine: [180, -35], rightLeg: [[0, 70], [0, 70], 90] }],
  ['standingHipAbduction', 'hipHike', { rightLeg: [[0, 85], [0, 85], 90] }],
  ['standingHipAbduction', 'kneeBend', { rightLeg: [[0, 50], 0, 90] }],
  ['ankleRock', 'heelLift', { rightLeg: [92, -55, 60] }],
  ['gluteBridge', 'legsStraight', { spine: -78, rightLeg: [100, 70, 150], leftLeg: [100, 70, 150] }],
  ['straightLegRaise', 'kneeBend', { rightLeg: [152, 95, 180] }],
  ['deadBug', 'bothLegsMoving', { leftLeg: [102, 100, 172] }],
  ['birdDog', 'kneeBend', { rightLeg: [-88, -165, -90] }],
  ['pushUp', 'hipSag', { spine: 115, rightLeg: [-97, -97, 10], leftLeg: [-97, -97, 10] }],
  ['pushUp', 'hipPike', { spine: 62, rightLeg: [-65, -65, 10], leftLeg: [-65, -65, 10] }],
  ['pushUp', 'kneesDown', { rightLeg: [-70, -140, -60], leftLeg: [-70, -140, -60] }],
  ['inclinePushUp', 'hipSag', { spine: 150, rightLeg: [-68, -68, 55], leftLeg: [-68, -68, 55] }],
  ['inclinePushUp', 'hipPike', { spine: 100, rightLeg: [-35, -35, 55], leftLeg: [-35, -35, 55] }],
  ['inclinePushUp', 'kneeBend', { rightLeg: [-35, -85, 40], leftLeg: [-35, -85, 40] }],
  ['shoulderFlexion', 'trunkLean', { spine: 202 }],
  ['shoulderFlexion', 'elbowBend', { rightArm: [165, 95, 95] }],
  ['shoulderAbduction', 'trunkLean', { spine: [180, -22] }],
  ['shoulderAbduction', 'elbowBend', { rightArm: [[0, 115], [0, 185], [0, 185]] }],
  ['wallSlide', 'unevenArms', { leftArm: [[0, -90], [0, -170], [0, -172]] }],
];

it.each(FAULTY_REPS)('rejects a faulty %s as %s', (exerciseId, expectedReason, peakPose) => {
  const exercise = getExercise(exerciseId);
  const frames = recordFrames(overridePeakPose(exercise, peakPose), ONE_REP);

  expect(listOutcomes(exercise, frames)).toEqual([expectedReason]);
});

it('counts nothing for a side arm raise that is prescribed as a front raise', () => {
  const shoulderFlexion = getExercise('shoulderFlexion');
  const sideRaise = overridePeakPose(shoulderFlexion, {
    rightArm: [
      [0, 170],
      [0, 170],
      [0, 170],
    ],
  });

  expect(listOutcomes(shoulderFlexion, recordFrames(sideRaise, ONE_REP))).toEqual([]);
});

describe('90/90', () => {
  const ninety90 = getExercise('ninety90');

  it.each([
    [0, [2, 0, 0, 0]],
    [1, [0, 2, 0, 0]],
    [2, [0, 0, 2, 0]],
    [3, [0, 0, 0, 2]],
  ])('adds lifts of stage %i to that stage only', (stageIndex, expectedCounts) => {
    const frames = recordFrames(ninety90, [...ONE_REP, ...createRepScript()], { stageIndex });

    expect(countReps(ninety90, frames, { side: 'right' }).stageCounts).toEqual(expectedCounts);
  });

  it.each([0, 1, 2, 3])('verifies a lift of stage %i that takes 3 s each way', (stageIndex) => {
    const frames = recordFrames(ninety90, [[0, 2000], [1, 3000], [0, 3000], ...REST], { stageIndex });

    expect(listOutcomes(ninety90, frames)).toEqual(['verified']);
  });

  it('counts nothing when both knees rise, as in a hip switch', () => {
    const hipSwitch = overridePeakPose(ninety90, { leftLeg: ninety90.stages[2].keyframes[1].leftLeg });

    expect(listOutcomes(ninety90, recordFrames(hipSwitch, ONE_REP))).toEqual([]);
  });
});

import { describe, expect, it } from 'vitest';
import {
  createRepScript,
  listOutcomes,
  ONE_REP,
  overrideLandmarks,
  overridePeakPose,
  recordFrames,
  removeBody,
  REST,
} from '../../test/recordings';
import { countReps, getExercise } from '..';

const squat = getExercise('squat');
const DEFAULT_RANGE = { startDegrees: null, targetDegrees: null, limitDegrees: null };

it('verifies 5 full reps and rejects 2 shallow ones', () => {
  const frames = recordFrames(squat, [
    ...REST,
    ...[1, 1, 0.5, 1, 0.5, 1, 1].flatMap((depth) => createRepScript(depth)),
  ]);

  expect(countReps(squat, frames)).toMatchObject({ repsVerified: 5, repsRejected: 2, stageCounts: [5] });
});

it('counts nothing for a small movement', () => {
  const frames = recordFrames(squat, [...REST, ...createRepScript(0.25)]);

  expect(listOutcomes(squat, frames)).toEqual([]);
});

it('counts nothing until the member has returned', () => {
  const frames = recordFrames(squat, [...REST, [1, 1000], [1, 2000]]);

  expect(listOutcomes(squat, frames)).toEqual([]);
});

it('counts nothing for a long rest at the bottom', () => {
  const frames = recordFrames(squat, [...REST, [1, 1000], [1, 25_000], [0, 1000], ...REST]);

  expect(listOutcomes(squat, frames)).toEqual([]);
});

it('rejects a rep that stays in the target range for less than 0.3 s', () => {
  const frames = recordFrames(squat, [...REST, [0.7, 300], [0, 300], ...REST], { frameRate: 30 });

  expect(listOutcomes(squat, frames)).toEqual(['tooFast']);
});

it('rejects a rep that begins less than 0.3 s after the previous one', () => {
  const script = [...REST, [1, 1000], [0.1, 500], [1, 500], [0, 1000], ...REST];

  expect(listOutcomes(squat, recordFrames(squat, script, { frameRate: 30 }))).toEqual(['verified', 'tooFast']);
});

it('rejects a rep when the next one begins before its return', () => {
  const frames = recordFrames(squat, [...REST, [1, 1000], [0.35, 1000], ...createRepScript()]);

  expect(listOutcomes(squat, frames)).toEqual(['incompleteReturn', 'verified']);
});

it('keeps the bridge angle rising past 180°', () => {
  const bridge = getExercise('gluteBridge');
  const highBridge = overridePeakPose(bridge, { spine: -58, rightLeg: [102, 8, 90], leftLeg: [102, 8, 90] });

  const { reps } = countReps(bridge, recordFrames(highBridge, ONE_REP), {
    range: { ...DEFAULT_RANGE, targetDegrees: 205 },
  });

  expect(reps).toMatchObject([{ isVerified: true }]);
});

describe('visibility', () => {
  const hideLandmark = (hiddenName, visibility, interval) =>
    overrideLandmarks(recordFrames(squat, ONE_REP), (_, name) => name.endsWith(hiddenName) && { visibility }, interval);

  it.each([100, 1000])('rejects a rep in which the knees fall below 0.6 for %i ms', (durationMs) => {
    const frames = hideLandmark('Knee', 0.59, { startMs: 1800, endMs: 1800 + durationMs });

    expect(listOutcomes(squat, frames)).toEqual(['lowVisibility']);
  });

  it('verifies a rep with the knees at 0.6', () => {
    expect(listOutcomes(squat, hideLandmark('Knee', 0.6))).toEqual(['verified']);
  });

  it('does not require the far side', () => {
    expect(listOutcomes(squat, hideLandmark('leftKnee', 0.1))).toEqual(['verified']);
  });

  it('counts nothing when the member leaves the frame during a rep', () => {
    const frames = removeBody(recordFrames(squat, ONE_REP), { startMs: 1800, endMs: 2600 });

    expect(listOutcomes(squat, frames)).toEqual([]);
  });
});

describe('quality', () => {
  it('is the fraction of the frames near the target that are within tolerance', () => {
    // The knee is at 115° at a depth of 0.59, and at 104° at 0.7. The target is 100°.
    const script = [...REST, [0.59, 500], [0.59, 3000], [0.7, 100], [0.7, 3000], [0, 600], ...REST];

    const { reps } = countReps(squat, recordFrames(squat, script));

    expect(reps[0].quality).toBeCloseTo(0.5, 1);
  });

  it('counts travel past the target as within tolerance', () => {
    const { reps } = countReps(squat, recordFrames(squat, [...REST, [1, 1000], [1, 5000], [0, 1000], ...REST]));

    expect(reps[0].quality).toBeGreaterThan(0.95);
  });
});

describe('personal range', () => {
  it('verifies a shallow rep that reaches a personal target', () => {
    const frames = recordFrames(squat, [...REST, ...createRepScript(0.5)]);

    expect(listOutcomes(squat, frames, { range: { ...DEFAULT_RANGE, targetDegrees: 125 } })).toEqual(['verified']);
  });

  it('verifies reps that begin at a personal start angle', () => {
    const range = { ...DEFAULT_RANGE, startDegrees: 130 };

    expect(listOutcomes(squat, recordFrames(squat, ONE_REP, { range }), { range })).toEqual(['verified']);
  });

  it('rejects a rep past the limit', () => {
    const range = { ...DEFAULT_RANGE, targetDegrees: 125, limitDegrees: 110 };

    expect(listOutcomes(squat, recordFrames(squat, ONE_REP), { range })).toEqual(['rangeExceeded']);
  });

  it('keeps the start and target ranges apart when the travel is 15°', () => {
    const range = { ...DEFAULT_RANGE, startDegrees: 175, targetDegrees: 160 };
    const frames = recordFrames(squat, [...ONE_REP, ...createRepScript(0.6)], { range });

    expect(listOutcomes(squat, frames, { range })).toEqual(['verified', 'tooShallow']);
  });
});

it('verifies split squats of a member whose front knee starts at 135°', () => {
  const splitSquat = getExercise('splitSquat');
  const frames = recordFrames(splitSquat, ONE_REP, { range: { ...DEFAULT_RANGE, startDegrees: 135 } });

  expect(listOutcomes(splitSquat, frames)).toEqual(['verified']);
});

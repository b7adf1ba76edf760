import { expect, it } from 'vitest';
import { listOutcomes, listStatuses, overridePeakPose, recordFrames, REST, trackFrames } from '../../test/recordings';
import { countReps, createTracker, getExercise, getTrackerStatus, interruptTracker } from '..';

const wallSit = getExercise('wallSit');

function createHoldScript(holdMs) {
  return [...REST, [1, 500], [1, holdMs]];
}

it.each([
  { holdMs: 4000, expectedOutcomes: [] },
  { holdMs: 5200, expectedOutcomes: ['verified'] },
  { holdMs: 10_400, expectedOutcomes: ['verified', 'verified'] },
])('gives $expectedOutcomes for $holdMs ms of a 5 s hold', ({ holdMs, expectedOutcomes }) => {
  const frames = recordFrames(wallSit, createHoldScript(holdMs));

  expect(listOutcomes(wallSit, frames, { holdSeconds: 5 })).toEqual(expectedOutcomes);
});

it('stops the timer outside the target range without resetting it', () => {
  const frames = recordFrames(wallSit, [...createHoldScript(3000), [0, 500], [0, 5000], ...createHoldScript(3000)]);

  expect(Math.floor(countReps(wallSit, frames).holdMs / 1000)).toBe(6);
});

it('keeps the time held across an interruption', () => {
  const tracker = trackFrames(
    createTracker(wallSit, { holdSeconds: 30 }),
    recordFrames(wallSit, createHoldScript(3000)),
  );

  expect(getTrackerStatus(interruptTracker(tracker)).holdMs / 1000).toBeCloseTo(3, 0);
});

it('holds a moving exercise that is prescribed with holdSeconds', () => {
  const splitSquat = getExercise('splitSquat');
  const frames = recordFrames(splitSquat, createHoldScript(3500));

  expect(listOutcomes(splitSquat, frames, { holdSeconds: 3 })).toEqual(['verified']);
});

const FAULTY_HOLDS = [
  ['frontPlank', 'hipSag', { spine: 105, rightLeg: [-90, -90, 28] }],
  ['frontPlank', 'hipPike', { spine: 70, rightLeg: [-68, -68, 28], leftLeg: [-68, -68, 28] }],
  ['frontPlank', 'kneesDown', { rightLeg: [-55, -110, 28], leftLeg: [-55, -110, 28] }],
  ['sidePlank', 'hipSag', { spine: -121, lateral: -26, rightLeg: [84, 84, [84, 62]], leftLeg: [80, 80, [84, 62]] }],
  ['wallSit', 'backOffWall', { spine: 145 }],
];

it.each(FAULTY_HOLDS)('stops the timer of %s and reports %s', (exerciseId, expectedFault, peakPose) => {
  const exercise = getExercise(exerciseId);
  const frames = recordFrames(overridePeakPose(exercise, peakPose), [
    [1, 0],
    [1, 3000],
  ]);

  expect(listStatuses(exercise, frames).at(-1)).toMatchObject({ formFault: expectedFault, holdMs: 0 });
});

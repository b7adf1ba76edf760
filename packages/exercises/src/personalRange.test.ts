import { expect, it } from 'vitest';
import { getExercise, validatePersonalRange } from '.';

const DEFAULT_RANGE = { startDegrees: null, targetDegrees: null, limitDegrees: null };

it.each([
  ['squat', {}, null],
  ['squat', { targetDegrees: 130, limitDegrees: 115 }, null],
  ['squat', { targetDegrees: 160 }, 'With a start of 165°, the target must be at most 155°.'],
  ['gluteBridge', { targetDegrees: 120 }, 'With a start of 135°, the target must be at least 145°.'],
  ['squat', { limitDegrees: 120 }, 'The limit must be at most 100°, the target.'],
  ['ninety90', {}, null],
  ['ninety90', { targetDegrees: 20 }, 'A personal range can’t be set for 90/90 lifts.'],
])('validates %s with %o', (exerciseId, overrides, expectedMessage) => {
  expect(validatePersonalRange(getExercise(exerciseId), { ...DEFAULT_RANGE, ...overrides })).toBe(expectedMessage);
});

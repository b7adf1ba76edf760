import { expect, it } from 'vitest';
import { ASSESSMENT_TYPES, EXERCISES, getExercise, getRejectionCue, HINT_TEXTS, REJECTION_REASONS } from '.';

it('keeps every banner text within 21 characters', () => {
  const cues = [...EXERCISES, ...ASSESSMENT_TYPES].flatMap((movement) => [
    ...movement.stages.flatMap(({ moveCue, targetCue }) => [moveCue, targetCue]),
    ...REJECTION_REASONS.map((reason) => getRejectionCue(movement, reason)),
  ]);
  const texts = [...cues.map(({ text }) => text), ...Object.values(HINT_TEXTS).map(({ banner }) => banner)];

  expect(texts.filter((text) => text.length > 21)).toEqual([]);
});

it.each([
  ['squat', 'Go a little lower'],
  ['gluteBridge', 'Lift a little higher'],
])('cues a shallow %s with "%s"', (exerciseId, expectedText) => {
  expect(getRejectionCue(getExercise(exerciseId), 'tooShallow').text).toBe(expectedText);
});

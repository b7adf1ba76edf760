import { expect, it } from 'vitest';
import { listOutcomes, ONE_REP, recordFrames } from '../../test/recordings';
import { EXERCISES, getDemonstrationPose, getExercise } from '..';

it.each(EXERCISES.filter(({ hasPersonalRange }) => hasPersonalRange))(
  'reaches a personal target of $id without passing its limit',
  (exercise) => {
    const travelDegrees = exercise.targetDegrees - exercise.startDegrees;
    const range = {
      startDegrees: null,
      targetDegrees: exercise.startDegrees + 0.6 * travelDegrees,
      limitDegrees: exercise.startDegrees + 0.8 * travelDegrees,
    };
    const frames = recordFrames(exercise, ONE_REP, { range });

    expect(listOutcomes(exercise, frames, { range, holdSeconds: exercise.isHold ? 0.5 : null })).toEqual(['verified']);
  },
);

it('names the valid stages when stageIndex is out of range', () => {
  expect(() => getDemonstrationPose(getExercise('squat'), { progress: 0, stageIndex: 1 })).toThrow(
    'Expected a stageIndex below 1, received 1',
  );
});

import { ASSESSMENT_TYPES, EXERCISES, getExercise } from '@fitness/exercises';
import { expect, it } from 'vitest';
import { createDemonstration, MAX_FRAME_PATH_COUNT } from './demonstration';

it.each([...EXERCISES, ...ASSESSMENT_TYPES])('draws $id with at most MAX_FRAME_PATH_COUNT paths', (movement) => {
  const { getFramePaths } = createDemonstration(movement, {});

  const pathCounts = movement.stages.flatMap((_, stageIndex) =>
    [0, 0.5, 1].map((progress) => getFramePaths(stageIndex, progress).length),
  );

  expect(Math.max(...pathCounts)).toBeLessThanOrEqual(MAX_FRAME_PATH_COUNT);
});

it('builds each frame once', () => {
  const { getFramePaths } = createDemonstration(getExercise('squat'), {});

  expect(getFramePaths(0, 0.5)).toBe(getFramePaths(0, 0.5));
});

import { EXERCISES, getExercise } from '@fitness/exercises';
import { expect, it } from 'vitest';
import { copyTemplateItems, createItem, isPublishable } from './programItems';

const squat = createItem(getExercise('squat'), []);

it('creates a publishable item for every exercise', () => {
  expect(isPublishable(EXERCISES.map((exercise) => createItem(exercise, [])))).toBe(true);
});

it('gives the id of a published exercise to only the first template item of that exercise', () => {
  const items = copyTemplateItems([squat, squat], [{ ...squat, id: 'published' }]);

  expect(items.map(({ id }) => id === 'published')).toEqual([true, false]);
});

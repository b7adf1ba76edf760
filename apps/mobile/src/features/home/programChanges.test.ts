import { expect, it } from 'vitest';
import { createTestItem } from '../../../../../packages/programs/test/historyFactories';
import { listProgramChanges } from './programChanges';

it.each([
  [{ sets: 2 }, '2 × 10, was 1 × 10'],
  [{ reps: 2, holdSeconds: 30 }, '2 × 30 s, was 1 × 10'],
  [{ side: 'each' }, '1 × 10 each side, was 1 × 10'],
  [{ daysOfWeek: [0, 1, 3] }, 'Mon, Wed, Sun'],
  [{ shiftFilter: 'onShift' }, 'Every day on shift'],
  [{ targetDegrees: 120 }, 'Range adjusted'],
])('describes the change %o', (changes, expectedDescription) => {
  expect(listProgramChanges([createTestItem()], [createTestItem(changes)])).toMatchObject([
    { kind: 'changed', description: expectedDescription },
  ]);
});

it('lists nothing for an unchanged item', () => {
  expect(listProgramChanges([createTestItem()], [createTestItem()])).toEqual([]);
});

it('lists a replaced exercise as added and removed', () => {
  expect(listProgramChanges([createTestItem()], [createTestItem({ exerciseId: 'pushUp' })])).toMatchObject([
    { kind: 'added', item: { exerciseId: 'pushUp' } },
    { kind: 'removed', item: { exerciseId: 'squat' } },
  ]);
});

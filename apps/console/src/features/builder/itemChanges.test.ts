import { getExercise } from '@fitness/exercises';
import { describe, expect, it } from 'vitest';
import { describeItemChanges } from './itemChanges';
import { createItem } from './programItems';

const squat = { ...createItem(getExercise('squat'), []), sets: 1, reps: 8, daysOfWeek: [1, 4] };
const bridge = { ...createItem(getExercise('gluteBridge'), []), sets: 2, reps: 10, daysOfWeek: [0] };

describe('describeItemChanges', () => {
  it('lists added and removed items', () => {
    expect(describeItemChanges([squat], [bridge])).toEqual([
      'Added Glute bridge: 2 sets × 10 reps · Sun',
      'Removed Squat',
    ]);
  });

  it('reports a new order', () => {
    expect(describeItemChanges([squat, bridge], [bridge, squat])).toEqual(['Changed the order']);
  });

  it('ignores the order of daysOfWeek', () => {
    expect(describeItemChanges([squat], [{ ...squat, daysOfWeek: [4, 1] }])).toEqual([]);
  });

  it.each<Partial<typeof squat>>([
    { sets: 2 },
    { reps: 9 },
    { holdSeconds: 5 },
    { daysOfWeek: [1] },
    { side: 'left' },
    { shiftFilter: 'onShift' },
    { startDegrees: 0 },
    { targetDegrees: 120 },
    { limitDegrees: 90 },
  ])('detects the change %j', (change) => {
    expect(describeItemChanges([squat], [{ ...squat, ...change }])).toEqual([expect.stringMatching(/^Changed Squat/)]);
  });
});

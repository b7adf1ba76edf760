import { expect, it } from 'vitest';
import { createTestItems } from '../../test/sessionDriver';
import { calculateProgramBudget } from './programBudget';

it('has one segment per item of the longest day', () => {
  const items = createTestItems({ reps: 10 }, { reps: 5, daysOfWeek: [1] }, { reps: 1, daysOfWeek: [2] });

  expect(calculateProgramBudget(items)).toMatchObject({
    totalSeconds: 120,
    segments: [{ seconds: 70 }, { seconds: 50 }],
  });
});

it('lists the longest days from Monday', () => {
  const items = createTestItems({}, { daysOfWeek: [0, 1, 4] });

  expect(calculateProgramBudget(items).daysOfWeek).toEqual([1, 4, 0]);
});

it('adds both sides into one segment', () => {
  const items = createTestItems({ exerciseId: 'splitSquat', side: 'each', reps: 10 });

  expect(calculateProgramBudget(items).segments).toMatchObject([{ seconds: 140 }]);
});

it('does not add on-shift items to off-shift items', () => {
  const items = createTestItems({ reps: 5, shiftFilter: 'onShift' }, { reps: 10, shiftFilter: 'offShift' });

  expect(calculateProgramBudget(items).totalSeconds).toBe(70);
});

it('names what the cap would leave over', () => {
  const items = createTestItems({ sets: 5, reps: 20 }, { sets: 2, reps: 10 });

  expect(calculateProgramBudget(items).remainder).toMatchObject([{ item: { id: 'item2' }, repCount: 20 }]);
});

it('is empty without items', () => {
  expect(calculateProgramBudget([])).toEqual({ totalSeconds: 0, segments: [], daysOfWeek: [], remainder: [] });
});

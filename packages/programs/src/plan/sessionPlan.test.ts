import { EXERCISE_IDS } from '@fitness/exercises';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createTestDaySession } from '../../test/historyFactories';
import { createTestItems } from '../../test/sessionDriver';
import { createDueEntries } from '../adherence';
import type { ExerciseResult, ProgramItem } from '../model';
import { sumCounts } from './estimates';
import { createSessionPlan } from './sessionPlan';

function createPlan(items: Partial<ProgramItem>[], earlierResults: Partial<ExerciseResult>[] = []) {
  const results = earlierResults.flatMap((result) => createTestDaySession('2027-01-14', result).results);
  return createSessionPlan(createDueEntries(createTestItems(...items), results));
}

describe('estimate', () => {
  it('includes setup and the rest between sets', () => {
    expect(createPlan([{ sets: 2, reps: 10 }]).estimatedSeconds).toBe(130);
  });

  it('adds the hold to each rep', () => {
    expect(createPlan([{ reps: 2, holdSeconds: 30 }]).estimatedSeconds).toBe(98);
  });
});

it('plans each side as its own entry', () => {
  const plan = createPlan([{ exerciseId: 'splitSquat', side: 'each' }]);

  expect(plan.entries).toMatchObject([{ side: 'left' }, { side: 'right' }]);
});

describe('cap', () => {
  it('keeps items in order until one does not fit', () => {
    const plan = createPlan([{ sets: 4, reps: 20 }, { sets: 3, reps: 20 }, { reps: 1 }]);

    expect(plan).toMatchObject({
      entries: [{ item: { id: 'item1' } }],
      remainder: [
        { item: { id: 'item2' }, repCount: 60 },
        { item: { id: 'item3' }, repCount: 1 },
      ],
    });
  });

  it('keeps a plan of exactly 600 s whole', () => {
    const plan = createPlan([{ sets: 5, reps: 20 }, { reps: 15 }]);

    expect(plan).toMatchObject({ estimatedSeconds: 600, remainder: [] });
  });

  it('shortens an item that alone exceeds it', () => {
    const plan = createPlan([{ sets: 5, reps: 30 }]);

    expect(plan).toMatchObject({ entries: [{ sets: [[30], [30], [30], [30], [2]] }], remainder: [{ repCount: 28 }] });
  });

  it('shortens such an item to the time that earlier items leave', () => {
    const plan = createPlan([
      { sets: 5, reps: 20 },
      { sets: 5, reps: 30 },
    ]);

    expect(plan.entries[1]?.sets).toEqual([[15]]);
  });
});

describe('after an earlier session', () => {
  it('prescribes only the remaining reps', () => {
    expect(createPlan([{ reps: 10 }], [{ repsVerified: 6 }]).entries).toMatchObject([{ sets: [[4]] }]);
  });

  it('leaves out an item that has reached 80%', () => {
    expect(createPlan([{ reps: 10 }], [{ repsVerified: 8 }]).entries).toEqual([]);
  });

  it('prescribes only the unfinished side', () => {
    const plan = createPlan([{ exerciseId: 'splitSquat', side: 'each' }], [{ exerciseId: 'splitSquat', side: 'left' }]);

    expect(plan.entries).toMatchObject([{ side: 'right' }]);
  });

  it('prescribes the remaining reps of each stage', () => {
    const plan = createPlan(
      [{ exerciseId: 'ninety90', side: 'left', reps: 4 }],
      [{ exerciseId: 'ninety90', side: 'left', stageCounts: [4, 1, 0, 0] }],
    );

    expect(plan.entries).toMatchObject([{ sets: [[0, 3, 4, 4]] }]);
  });
});

describe('for any program', () => {
  const programItems = fc.array(
    fc.record({
      exerciseId: fc.constantFrom(...EXERCISE_IDS),
      sets: fc.integer({ min: 1, max: 10 }),
      reps: fc.integer({ min: 1, max: 50 }),
      holdSeconds: fc.option(fc.integer({ min: 1, max: 600 }), { freq: 2 }),
    }),
    { minLength: 1, maxLength: 6 },
  );
  const assertForAnyProgram = (check: (items: Partial<ProgramItem>[]) => void) =>
    fc.assert(fc.property(programItems, check), { seed: 1 });

  it('plans something', () => {
    assertForAnyProgram((items) => {
      expect(createPlan(items).entries).not.toHaveLength(0);
    });
  });

  it('estimates at most 600 s', () => {
    assertForAnyProgram((items) => {
      expect(createPlan(items).estimatedSeconds).toBeLessThanOrEqual(600);
    });
  });

  it('puts every prescribed rep in the plan or in the remainder', () => {
    assertForAnyProgram((items) => {
      const dueEntries = createDueEntries(createTestItems(...items));
      const { entries, remainder } = createSessionPlan(dueEntries);

      const repCount = sumCounts([...entries, ...remainder].map((entry) => entry.repCount));
      expect(repCount).toBe(sumCounts(dueEntries.map((entry) => entry.repsPrescribed)));
    });
  });
});

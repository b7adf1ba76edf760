import { expect, it } from 'vitest';
import { createTestDaySession, createTestHistory, createTestProgram } from '../../test/historyFactories';
import { getProgramOn } from './activations';
import { findNextDueDay } from './nextDueDay';
import { planProgramActivation } from './programUpdates';

const TODAY = '2027-01-14';

function createPrograms(activeFrom) {
  return [createTestProgram(), createTestProgram({ version: 2, activeFrom })];
}

it('activates a version that arrives late from today, not from its activeFrom', () => {
  const history = createTestHistory({ programs: createPrograms('2027-01-10') });

  expect(planProgramActivation(history, TODAY)).toEqual({ version: 2, effectiveDate: '2027-01-14' });
});

it('activates a version from tomorrow when today is already adherent', () => {
  const history = createTestHistory({ programs: createPrograms(TODAY), sessions: [createTestDaySession(TODAY)] });

  expect(planProgramActivation(history, TODAY)).toEqual({ version: 2, effectiveDate: '2027-01-15' });
});

it('does not activate a version before its activeFrom', () => {
  expect(planProgramActivation(createTestHistory({ programs: createPrograms('2027-01-15') }), TODAY)).toBeNull();
});

it.each([
  ['2027-01-16', null],
  ['2027-01-17', { version: 2, effectiveDate: TODAY }],
])('plans for a version that is already activated from %s: %o', (effectiveDate, expectedActivation) => {
  const programActivations = [{ version: 2, effectiveDate }];
  const history = createTestHistory({ programs: createPrograms(TODAY), programActivations });

  expect(planProgramActivation(history, TODAY)).toEqual(expectedActivation);
});

it('does not activate a version twice', () => {
  expect(planProgramActivation(createTestHistory(), TODAY)).toBeNull();
});

it('does not return to an older version that has a later effectiveDate', () => {
  const programActivations = [
    { version: 1, effectiveDate: '2027-01-15' },
    { version: 2, effectiveDate: TODAY },
  ];

  expect(getProgramOn({ programs: createPrograms(TODAY), programActivations }, '2027-01-15')?.version).toBe(2);
});

it('takes the next due day from a version that starts tomorrow', () => {
  const history = createTestHistory({ programs: createPrograms('2027-01-15') });

  expect(findNextDueDay(history, TODAY)).toMatchObject({ date: '2027-01-15', program: { version: 2 } });
});

import { expect, it } from 'vitest';
import { createTestDaySession, createTestHistory, createTestProgram } from '../../test/historyFactories';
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

it('does not activate a version twice', () => {
  expect(planProgramActivation(createTestHistory(), TODAY)).toBeNull();
});

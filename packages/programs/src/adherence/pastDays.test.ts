import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  createTestDaySession,
  createTestHistory,
  createTestItem,
  createTestProgram,
} from '../../test/historyFactories';
import { addDays } from '../calendar';
import { getMemberDate } from './memberDate';
import { listProgramDays } from './programDays';
import { planProgramActivation } from './programUpdates';
import { listWeeklyAdherence } from './weeklyAdherence';

const TIME_ZONE = 'America/Los_Angeles';

const dateArbitrary = fc.integer({ min: 0, max: 30 }).map((dayCount) => addDays('2027-01-04', dayCount));
const epochMsArbitrary = fc
  .integer({ min: 0, max: 480 })
  .map((hourCount) => Date.parse('2027-01-10') + hourCount * 3_600_000);
const itemArbitrary = fc
  .record({
    reps: fc.integer({ min: 1, max: 20 }),
    daysOfWeek: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    shiftFilter: fc.constantFrom(null, 'onShift', 'offShift'),
  })
  .map(createTestItem);
const scheduleArbitrary = fc.option(
  fc.record({
    pattern: fc.array(fc.constantFrom(0, 1), { minLength: 1, maxLength: 9 }),
    anchorDate: dateArbitrary,
    dayStartHour: fc.integer({ min: 0, max: 23 }),
    flippedDates: fc.uniqueArray(dateArbitrary, { maxLength: 4 }),
  }),
);
const historyArbitrary = fc
  .tuple(itemArbitrary, scheduleArbitrary, fc.array(dateArbitrary))
  .map(([item, schedule, dates]) =>
    createTestHistory({
      programs: [createTestProgram({ items: [item] })],
      scheduleActivations: [{ effectiveDate: '2027-01-04', schedule }],
      sessions: dates.map((date) => createTestDaySession(date)),
    }),
  );

function applyProgram(history, program, today) {
  const downloadedHistory = { ...history, programs: [...history.programs, program] };
  const activation = planProgramActivation(downloadedHistory, today);
  return { ...downloadedHistory, programActivations: history.programActivations.concat(activation ?? []) };
}

function listDaysBefore(date, history, epochMs) {
  const range = { startDate: history.signUpDate, endDate: addDays(date, -1) };
  return listProgramDays(history, range, getMemberDate(history, epochMs, TIME_ZONE));
}

it('no program change alters a past day', () => {
  const property = fc.property(
    historyArbitrary,
    epochMsArbitrary,
    itemArbitrary,
    dateArbitrary,
    (history, epochMs, item, activeFrom) => {
      const today = getMemberDate(history, epochMs, TIME_ZONE);

      const changedHistory = applyProgram(history, createTestProgram({ version: 2, activeFrom, items: [item] }), today);

      expect(listDaysBefore(today, changedHistory, epochMs)).toEqual(listDaysBefore(today, history, epochMs));
    },
  );

  fc.assert(property, { seed: 1 });
});

it('no schedule change alters a past day', () => {
  const property = fc.property(historyArbitrary, epochMsArbitrary, scheduleArbitrary, (history, epochMs, schedule) => {
    const today = getMemberDate(history, epochMs, TIME_ZONE);

    const changedHistory = {
      ...history,
      scheduleActivations: [...history.scheduleActivations, { effectiveDate: today, schedule }],
    };

    expect(listDaysBefore(today, changedHistory, epochMs)).toEqual(listDaysBefore(today, history, epochMs));
  });

  fc.assert(property, { seed: 1 });
});

it('keeps last week at 3 due days after a change from 3 to 5 days a week', () => {
  const history = createTestHistory({
    programs: [createTestProgram({ items: [createTestItem({ daysOfWeek: [1, 3, 5] })] })],
    sessions: ['2027-01-04', '2027-01-06', '2027-01-08'].map((date) => createTestDaySession(date)),
  });
  const program = createTestProgram({ version: 2, items: [createTestItem({ daysOfWeek: [1, 2, 3, 4, 5] })] });

  const weeks = listWeeklyAdherence(applyProgram(history, program, '2027-01-11'), '2027-01-11', 2);

  expect(weeks).toEqual([
    { startDate: '2027-01-04', adherentDayCount: 3, missedDayCount: 0, openDayCount: 0 },
    { startDate: '2027-01-11', adherentDayCount: 0, missedDayCount: 0, openDayCount: 5 },
  ]);
});

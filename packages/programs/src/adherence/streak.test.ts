import { expect, it } from 'vitest';
import {
  createTestDaySession,
  createTestHistory,
  createTestItem,
  createTestProgram,
  createTestScheduleActivation,
} from '../../test/historyFactories';
import { getMemberDate } from './memberDate';
import { listProgramDays } from './programDays';
import { calculateStreak } from './streak';

function getStreak(history, today) {
  return calculateStreak(listProgramDays(history, { startDate: history.signUpDate, endDate: today }, today));
}

it.each([
  ['counts from the last missed day', ['adherent', 'missed', 'adherent', 'adherent'], 2],
  ['skips a day with nothing due', ['adherent', 'nothingDue', 'adherent'], 2],
  ['skips an excused day', ['adherent', 'excused', 'adherent'], 2],
  ['is not broken by an unfinished today', ['adherent', 'open'], 1],
])('the streak %s', (_, statuses, expectedStreak) => {
  expect(calculateStreak(statuses.map((status) => ({ status })))).toBe(expectedStreak);
});

it('continues from a stored streak', () => {
  expect(calculateStreak([{ status: 'adherent' }], 11)).toBe(12);
});

it('neither loses nor doubles a day on a flight across time zones', () => {
  const sessions = [
    ['2027-01-04T21:00:00-10:00', 'Pacific/Honolulu'],
    ['2027-01-05T23:00:00-05:00', 'America/New_York'],
    ['2027-01-06T06:00:00-05:00', 'America/New_York'],
    ['2027-01-06T22:00:00-10:00', 'Pacific/Honolulu'],
  ].map(([instant, timeZone]) =>
    createTestDaySession(getMemberDate(createTestHistory(), Date.parse(instant), timeZone)),
  );

  expect(getStreak(createTestHistory({ sessions }), '2027-01-07')).toBe(3);
});

it('on 48/96 counts only shift days, across a daylight-saving change and a trade', () => {
  // The pattern's shifts are 7-8, 13-14 and 19-20 March. 19 March is traded for 17 March; clocks change on 14 March.
  const scheduleActivations = [
    createTestScheduleActivation('2027-03-07', {
      pattern: [1, 1, 0, 0, 0, 0],
      dayStartHour: 7,
      flippedDates: ['2027-03-17', '2027-03-19'],
    }),
  ];
  const programs = [createTestProgram({ items: [createTestItem({ shiftFilter: 'onShift' })] })];
  const sessions = [
    '2027-03-07T10:00:00-08:00',
    '2027-03-08T10:00:00-08:00',
    '2027-03-14T06:30:00-07:00',
    '2027-03-14T07:30:00-07:00',
    '2027-03-17T10:00:00-07:00',
    '2027-03-21T02:00:00-07:00',
  ].map((instant) =>
    createTestDaySession(getMemberDate({ scheduleActivations }, Date.parse(instant), 'America/Los_Angeles')),
  );

  expect(getStreak(createTestHistory({ programs, scheduleActivations, sessions }), '2027-03-24')).toBe(6);
});

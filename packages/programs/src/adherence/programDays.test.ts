import { describe, expect, it } from 'vitest';
import {
  createTestDaySession,
  createTestHistory,
  createTestItem,
  createTestProgram,
  createTestScheduleActivation,
} from '../../test/historyFactories';
import { getProgramDay } from './programDays';

const TODAY = '2027-01-14';
const WEDNESDAY = '2027-01-13';

function getWednesdayStatus({ item = {}, results = [], ...history }) {
  const programs = [createTestProgram({ items: [createTestItem(item)] })];
  const sessions = results.map((result) => createTestDaySession(WEDNESDAY, result));
  return getProgramDay(createTestHistory({ programs, sessions, ...history }), WEDNESDAY, TODAY).status;
}

describe('adherence of a day', () => {
  it.each([
    [7, 'missed'],
    [8, 'adherent'],
  ])('with %i of 10 reps is %s', (repsVerified, expectedStatus) => {
    expect(getWednesdayStatus({ results: [{ repsVerified }] })).toBe(expectedStatus);
  });

  it('adds up the results of several sessions', () => {
    expect(getWednesdayStatus({ results: [{ repsVerified: 6 }, { repsVerified: 4, repsPrescribed: 4 }] })).toBe(
      'adherent',
    );
  });

  it('judges a shortened result against the full prescription', () => {
    expect(getWednesdayStatus({ results: [{ repsVerified: 4, repsPrescribed: 4 }] })).toBe('missed');
  });

  it('judges each side separately', () => {
    const item = { exerciseId: 'splitSquat', side: 'each' };
    const leftResult = { exerciseId: 'splitSquat', side: 'left' };

    expect(getWednesdayStatus({ item, results: [leftResult, leftResult] })).toBe('missed');
  });

  it('does not let surplus reps of one stage replace another stage', () => {
    const item = { exerciseId: 'ninety90', side: 'left', reps: 2 };
    const result = { exerciseId: 'ninety90', side: 'left', repsVerified: 4, stageCounts: [2, 2, 0, 0] };

    expect(getWednesdayStatus({ item, results: [result, result] })).toBe('missed');
  });

  it('is open for an unfinished today', () => {
    expect(getProgramDay(createTestHistory(), TODAY, TODAY).status).toBe('open');
  });

  it('is excused inside an excused range', () => {
    expect(getWednesdayStatus({ excusedRanges: [{ startDate: WEDNESDAY, endDate: WEDNESDAY }] })).toBe('excused');
  });

  it.each([
    ['2027-01-07', null, 'excused'],
    ['2027-01-06', null, 'missed'],
    ['2027-01-11', '2027-01-13', 'excused'],
    ['2027-01-11', '2027-01-12', 'missed'],
    ['2027-01-14', null, 'missed'],
  ])('after pain on %s, reviewed on %s, is %s', (programDate, reviewedDate, expectedStatus) => {
    expect(getWednesdayStatus({ painReports: [{ programDate, reviewedDate }] })).toBe(expectedStatus);
  });
});

describe('nothing is due', () => {
  it('on another weekday', () => {
    expect(getWednesdayStatus({ item: { daysOfWeek: [0, 4] } })).toBe('nothingDue');
  });

  it('before sign-up', () => {
    expect(getWednesdayStatus({ signUpDate: TODAY })).toBe('nothingDue');
  });

  it('on a shift day for an off-shift item', () => {
    const scheduleActivations = [createTestScheduleActivation(WEDNESDAY)];

    expect(getWednesdayStatus({ item: { shiftFilter: 'offShift' }, scheduleActivations })).toBe('nothingDue');
  });

  it('for an exercise that the catalog lacks', () => {
    expect(getWednesdayStatus({ item: { exerciseId: 'ladderClimb' } })).toBe('nothingDue');
  });
});

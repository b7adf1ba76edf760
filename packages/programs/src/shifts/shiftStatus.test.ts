import { expect, it } from 'vitest';
import { listDates } from '../calendar';
import type { ShiftSchedule } from '../model';
import { flipShiftDate, isOnShift } from './shiftStatus';

const schedule: ShiftSchedule = {
  pattern: [1, 1, 0, 0, 0, 0],
  anchorDate: '2027-01-10',
  dayStartHour: 7,
  flippedDates: [],
};

it('repeats the pattern before and after the anchor date', () => {
  const dates = listDates({ startDate: '2027-01-03', endDate: '2027-01-18' });

  const shiftDates = dates.filter((date) => isOnShift(schedule, date));

  expect(shiftDates).toEqual(['2027-01-04', '2027-01-05', '2027-01-10', '2027-01-11', '2027-01-16', '2027-01-17']);
});

it.each([
  ['a traded shift', '2027-01-10', false],
  ['overtime', '2027-01-12', true],
])('inverts the pattern for %s', (_, date, expectedIsOnShift) => {
  expect(isOnShift(flipShiftDate(schedule, date), date)).toBe(expectedIsOnShift);
});

it('removes a trade when its date is flipped again', () => {
  expect(flipShiftDate(flipShiftDate(schedule, '2027-01-10'), '2027-01-10').flippedDates).toEqual([]);
});

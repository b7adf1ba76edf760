import { expect, it } from 'vitest';
import { formatCount, formatDaysOfWeek, getSessionOutcome } from '.';

it.each([
  [0, '0 rows'],
  [1, '1 row'],
  [20_000, '20,000 rows'],
])('formats the count %i as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'row')).toBe(expectedText);
});

it.each([
  [[], 'No days'],
  [[0, 3, 1], 'Mon, Wed, Sun'],
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
])('formats daysOfWeek %j as "%s"', (daysOfWeek, expectedText) => {
  expect(formatDaysOfWeek(daysOfWeek)).toBe(expectedText);
});

it.each([
  ['userStopped', null, 'userStopped'],
  ['userStopped', 'call', 'call'],
  ['pain', 'call', 'pain'],
] as const)('gives endReason %s with stopDetail %s the outcome %s', (endReason, stopDetail, expectedOutcome) => {
  expect(getSessionOutcome({ endReason, stopDetail })).toBe(expectedOutcome);
});

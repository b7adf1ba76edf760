import { expect, it } from 'vitest';
import { formatDate, formatDuration, formatTime } from './formatting';

it('formats a date with its weekday', () => {
  expect(formatDate('2027-01-14', 'weekdayMonthDay')).toBe('Thu, Jan 14');
});

it('formats an instant in the given time zone', () => {
  expect(formatTime('2027-01-15T00:18:00.000Z', 'Pacific/Honolulu')).toBe('14:18');
});

it.each([
  [0, '0:00'],
  [472, '7:52'],
  [600, '10:00'],
])('formats %i seconds as %s', (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});

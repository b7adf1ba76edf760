import { expect, it } from 'vitest';
import { getEpochMsInProgramDay, getProgramDate } from './programDate';

it('uses the date in the member’s time zone, not in UTC', () => {
  const epochMs = Date.parse('2027-01-15T05:00:00Z');

  expect(getProgramDate(epochMs, { timeZone: 'Pacific/Honolulu', dayStartHour: 0 })).toBe('2027-01-14');
});

it.each([
  ['2027-01-15T02:00:00-08:00', '2027-01-14'],
  ['2027-01-15T07:00:00-08:00', '2027-01-15'],
  ['2027-03-14T06:59:00-07:00', '2027-03-13'],
  ['2027-03-14T07:00:00-07:00', '2027-03-14'],
  ['2027-11-07T06:59:00-08:00', '2027-11-06'],
  ['2027-11-07T07:00:00-08:00', '2027-11-07'],
])('with dayStartHour 7, counts %s for %s', (instant, expectedDate) => {
  expect(getProgramDate(Date.parse(instant), { timeZone: 'America/Los_Angeles', dayStartHour: 7 })).toBe(expectedDate);
});

it('rejects an unknown time zone', () => {
  expect(() => getProgramDate(0, { timeZone: 'Mars/Olympus', dayStartHour: 0 })).toThrow('timeZone "Mars/Olympus"');
});

it('puts a time before dayStartHour on the next calendar date', () => {
  const epochMs = getEpochMsInProgramDay('2027-01-14', { hour: 5, minute: 30 }, { timeZone: 'UTC', dayStartHour: 7 });

  expect(new Date(epochMs).toISOString()).toBe('2027-01-15T05:30:00.000Z');
});

import { expect, it } from 'vitest';
import {
  createTestDaySession,
  createTestHistory,
  createTestItem,
  createTestProgram,
  createTestScheduleActivation,
} from '../../test/historyFactories';
import { planReminders } from './planReminders';

const THURSDAY = '2027-01-14';
const TIMES = { onShift: { hour: 14, minute: 0 }, offShift: { hour: 9, minute: 30 } };

function listReminderTimes({ times = TIMES, now = '2027-01-14T08:00Z', ...history }) {
  const reminders = planReminders(createTestHistory(history), times, Date.parse(now), 'UTC');
  return reminders.map(({ epochMs }) => new Date(epochMs).toISOString().slice(0, 16));
}

it('uses separate times for on-shift and off-shift days', () => {
  const reminderTimes = listReminderTimes({ scheduleActivations: [createTestScheduleActivation(THURSDAY)] });

  expect(reminderTimes.slice(0, 4)).toEqual([
    '2027-01-14T14:00',
    '2027-01-15T09:30',
    '2027-01-16T09:30',
    '2027-01-17T14:00',
  ]);
});

it.each([
  ['a rest day', { programs: [createTestProgram({ items: [createTestItem({ daysOfWeek: [5] })] })] }],
  ['a finished day', { sessions: [createTestDaySession(THURSDAY)] }],
  ['an excused day', { excusedRanges: [{ startDate: THURSDAY, endDate: THURSDAY }] }],
  ['a day whose time has passed', { now: '2027-01-14T09:31Z' }],
  [
    'a shift day without an on-shift time',
    { times: { ...TIMES, onShift: null }, scheduleActivations: [createTestScheduleActivation(THURSDAY)] },
  ],
])('skips %s', (_, options) => {
  expect(listReminderTimes(options)[0]).toBe('2027-01-15T09:30');
});

it('plans none for 7 days after an unreviewed pain report', () => {
  expect(listReminderTimes({ painReports: [{ programDate: THURSDAY, reviewedDate: null }] })[0]).toBe(
    '2027-01-21T09:30',
  );
});

it('begins on the activeFrom of a first program that is not yet activated', () => {
  const programs = [createTestProgram({ activeFrom: '2027-01-18' })];

  expect(listReminderTimes({ programs, programActivations: [] })[0]).toBe('2027-01-18T09:30');
});

it('skips the rest days of a version that starts tomorrow', () => {
  const items = [createTestItem({ daysOfWeek: [1] })];
  const programs = [createTestProgram(), createTestProgram({ version: 2, activeFrom: '2027-01-15', items })];

  expect(listReminderTimes({ programs }).slice(0, 2)).toEqual(['2027-01-14T09:30', '2027-01-18T09:30']);
});

import { getProgramOn, getScheduleOn } from '@fitness/programs';
import { expect, it } from 'vitest';
import { launchSeededApp } from '../../test/data/launchSeededApp';
import { createSampleProgram, createSampleSession } from '../../test/data/sampleRecords';
import { TEST_EPOCH_MS } from '../../test/fakes/testServices';
import type { MemberData } from './MemberData';

const HOUR_MS = 3_600_000;
const SCHEDULE = { pattern: [1, 0, 0], anchorDate: '2027-01-14', dayStartHour: 7, flippedDates: [] };

function getCurrentVersion(member: MemberData) {
  const today = member.getToday();
  return getProgramOn(member.getHistory({ startDate: today, endDate: today }), today)?.version;
}

function getStoredSchedule(member: MemberData, date: string) {
  return getScheduleOn(member.getHistory({ startDate: date, endDate: date }), date);
}

async function launchWithPublishedUpdate({ activeFrom = '2027-01-14', sessions = [] } = {}) {
  const app = await launchSeededApp({ programs: [createSampleProgram()], sessions });
  app.api.syncPage.programs = [createSampleProgram({ version: 2, activeFrom })];
  return app;
}

it.each([
  ['midnight', null, '2027-01-15T08:00:00.000Z'],
  ['the shift-change hour', SCHEDULE, '2027-01-15T15:00:00.000Z'],
])('notifies subscribers of the new day at %s', async (_, shiftSchedule, expectedTime) => {
  const { appData, member, services } = await launchSeededApp({ profile: { shiftSchedule } });
  const notifications = new Set();
  appData.subscribe(() =>
    notifications.add(`${new Date(services.clock.getEpochMs()).toISOString()} ${member.getToday()}`),
  );

  services.clock.advanceBy(20 * HOUR_MS);

  expect([...notifications]).toEqual([`${expectedTime} 2027-01-15`]);
});

it('activates a downloaded version and uploads its effective date in the same sync', async () => {
  const { member, api } = await launchWithPublishedUpdate();

  await member.syncNow();

  expect(api.listRequests('PATCH /me')).toMatchObject([
    { body: { programActivations: [{ version: 2, effectiveDate: '2027-01-14' }] } },
  ]);
});

it('activates a version only after the running session has ended', async () => {
  const { member } = await launchWithPublishedUpdate();
  const releaseHold = member.holdProgramActivation();
  await member.syncNow();
  const versionDuringSession = getCurrentVersion(member);

  releaseHold();

  expect([versionDuringSession, getCurrentVersion(member)]).toEqual([1, 2]);
});

it.each([
  ['its activeFrom is tomorrow', { activeFrom: '2027-01-15' }],
  ['today is already adherent', { sessions: [createSampleSession()] }],
])('activates a version tomorrow, even offline, when %s', async (_, options) => {
  const { member, services } = await launchWithPublishedUpdate(options);
  await member.syncNow();
  const versionToday = getCurrentVersion(member);

  services.connectivity.setValue(false);
  services.clock.advanceBy(24 * HOUR_MS);

  expect([versionToday, getCurrentVersion(member)]).toEqual([1, 2]);
});

it('applies a shift schedule that the clinician set from today, and not to earlier days', async () => {
  const { member, api } = await launchSeededApp();
  api.syncPage.profile.shiftSchedule = SCHEDULE;

  await member.syncNow();

  expect([getStoredSchedule(member, '2027-01-13'), getStoredSchedule(member, '2027-01-14')]).toEqual([null, SCHEDULE]);
});

it('notifies subscribers at midnight once the shift schedule is removed', async () => {
  const { appData, member, services } = await launchSeededApp({ profile: { shiftSchedule: SCHEDULE } });
  member.updatePreferences({ shiftSchedule: null });
  const notifiedDates = new Set();
  appData.subscribe(() => notifiedDates.add(member.getToday()));

  services.clock.advanceBy(10 * HOUR_MS);

  expect([...notifiedDates]).toEqual(['2027-01-15']);
});

it('activates a version today that was first activated while the clock was ahead', async () => {
  const { member, services } = await launchWithPublishedUpdate();
  services.clock.setEpochMs(Date.parse('2027-03-01T20:00:00Z'));
  await member.syncNow();

  services.clock.setEpochMs(TEST_EPOCH_MS);
  await member.syncNow();

  expect(getCurrentVersion(member)).toBe(2);
});

it('keeps the highest version in effect when a lower one has a later effectiveDate', async () => {
  const { member } = await launchSeededApp({
    programs: [createSampleProgram(), createSampleProgram({ version: 2 })],
    programActivations: [
      { version: 2, effectiveDate: '2027-01-05' },
      { version: 1, effectiveDate: '2027-01-10' },
    ],
  });

  const history = member.getHistory({ startDate: '2027-01-12', endDate: '2027-01-12' });

  expect(getProgramOn(history, '2027-01-12')?.version).toBe(2);
});

it('does not return to a shift schedule that was set while the clock was ahead', async () => {
  const { member, services } = await launchSeededApp();
  services.clock.setEpochMs(Date.parse('2027-03-01T20:00:00Z'));
  member.updatePreferences({ shiftSchedule: { ...SCHEDULE, pattern: [1, 0] } });

  services.clock.setEpochMs(TEST_EPOCH_MS);
  member.updatePreferences({ shiftSchedule: SCHEDULE });

  expect(getStoredSchedule(member, '2027-03-02')).toEqual(SCHEDULE);
});

it('does not apply the shift schedule to past days when the clock is reset', async () => {
  const { member, services } = await launchSeededApp();
  member.updatePreferences({ shiftSchedule: SCHEDULE });

  services.clock.setEpochMs(Date.parse('2000-01-01T20:00:00Z'));
  await member.syncNow();

  expect(getStoredSchedule(member, '2027-01-13')).toBeNull();
});

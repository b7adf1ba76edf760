import { getProgramOn, getScheduleOn } from '@fitness/programs';
import { expect, it } from 'vitest';
import { launchSeededApp } from '../../test/data/launchSeededApp';
import { createSampleProgram, createSampleSession } from '../../test/data/sampleRecords';
import type { MemberData } from './MemberData';

const HOUR_MS = 3_600_000;
const SCHEDULE = { pattern: [1, 0, 0], anchorDate: '2027-01-14', dayStartHour: 7, flippedDates: [] };

function getCurrentVersion(member: MemberData) {
  const today = member.getToday();
  return getProgramOn(member.getHistory({ startDate: today, endDate: today }), today)?.version;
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

  const history = member.getHistory({ startDate: '2027-01-13', endDate: '2027-01-14' });
  expect([getScheduleOn(history, '2027-01-13'), getScheduleOn(history, '2027-01-14')]).toEqual([null, SCHEDULE]);
});
